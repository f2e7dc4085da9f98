import Bell from 'lucide-react-native/icons/bell';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '@/shared/services/useServices';
import {showErrorToast} from '@/shared/ui/feedback/toastStore';
import {SwitchRow} from '@/shared/ui/inputs/SwitchRow';
import {requestConfirmation} from '@/shared/ui/sheets/confirmationStore';
import {
  setNotificationsEnabled,
  useAreNotificationsOn,
  useNotificationStore,
} from './notificationStore';

export function NotificationSwitchRow(): ReactElement {
  const {t} = useTranslation('notifications');
  const services = useServices();
  const isOn = useAreNotificationsOn();
  const isBlocked = useNotificationStore(state => state.isPermitted === false);

  async function changePreference(isEnabled: boolean): Promise<void> {
    await setNotificationsEnabled(services, isEnabled);
    if (!isEnabled || useNotificationStore.getState().isPermitted) {
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: t('permission.title'),
      message: t('permission.message'),
      confirmLabel: t('permission.openSettings'),
    });
    if (isConfirmed) {
      await services.pushGateway.openPermissionSettings();
    }
  }

  return (
    <SwitchRow
      icon={Bell}
      title={t('switch.title')}
      subtitle={t(isBlocked ? 'switch.blocked' : 'switch.subtitle')}
      value={isOn}
      onChange={isEnabled => void changePreference(isEnabled).catch(showErrorToast)}
    />
  );
}
