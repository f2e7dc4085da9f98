import {Linking} from 'react-native';
import {i18n} from '../i18n/i18n';
import {showToast} from '../ui/feedback/toastStore';
import {formatPhone} from './phone';

/** Opens the dialer with the E.164 number `phone`, or shows the number on a device that cannot call. */
export function openDialer(phone: string): void {
  Linking.openURL(`tel:${phone}`).catch(() => {
    showToast(i18n.t('cannotCall', {phone: formatPhone(phone)}), {isError: true});
  });
}
