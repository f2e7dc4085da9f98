import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Conversation} from '@/shared/api/generated/api.schemas';
import {openDialer} from '@/shared/lib/openDialer';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {IconButton} from '@/shared/ui/buttons/IconButton';

export function ThreadActions({conversation}: {conversation: Conversation}): ReactElement {
  const {t} = useTranslation('chat');
  const navigation = useAppNavigation();
  const {participantType, participantId, name, phone} = conversation;

  function openProfile(): void {
    if (participantType === 'driver') {
      navigation.navigate('DriverProfile', {driverId: participantId});
    } else {
      navigation.navigate('CustomerProfile', {customerId: participantId});
    }
  }

  return (
    <>
      {participantType !== 'staff' && (
        <IconButton icon={User} label={t('thread.viewProfile')} onPress={openProfile} />
      )}
      {phone ? (
        <IconButton
          icon={Phone}
          label={t('thread.call', {name})}
          onPress={() => openDialer(phone)}
        />
      ) : null}
    </>
  );
}
