import Phone from 'lucide-react-native/icons/phone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {openDialer} from '@/shared/lib/openDialer';
import {IconButton} from '@/shared/ui/buttons/IconButton';

export function CallButton({name, phone}: {name: string; phone: string}): ReactElement {
  const {t} = useTranslation('bookings');
  return (
    <IconButton
      variant="tonal"
      icon={Phone}
      label={t('detail.call', {name})}
      onPress={() => openDialer(phone)}
    />
  );
}
