import KeyRound from 'lucide-react-native/icons/key-round';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StaffUser} from '@/shared/api/generated/api.schemas';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {useCurrentUser} from '@/shared/session/useCurrentUser';
import {MenuSheet, type MenuAction} from '@/shared/ui/sheets/MenuSheet';
import {Sheet, type SheetProps} from '@/shared/ui/sheets/Sheet';
import {useAccountActivation} from '../model/useAccountActivation';
import {PasswordResetForm} from './PasswordResetForm';

interface StaffMenuSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  user: StaffUser;
}

export function StaffMenuSheet({user, ...sheetProps}: StaffMenuSheetProps): ReactElement {
  const {t} = useTranslation('company');
  const navigation = useAppNavigation();
  const resetSheet = useDisclosure();
  const {enableAccount, disableAccount} = useAccountActivation(user);
  const isOwnAccount = useCurrentUser().id === user.id;
  const isActiveColleague = user.active && !isOwnAccount;

  const actions: (MenuAction | false)[] = [
    {icon: Pencil, label: t('staff.edit'), onPress: () => navigation.navigate('StaffForm', {user})},
    isActiveColleague && {
      icon: MessageCircle,
      label: t('staff.message'),
      onPress: () =>
        navigation.navigate('Thread', {participantType: 'staff', participantId: user.id}),
    },
    isOwnAccount && {
      icon: KeyRound,
      label: t('staff.changeOwnPassword'),
      onPress: () => navigation.navigate('ChangePassword'),
    },
    !isOwnAccount && {icon: KeyRound, label: t('staff.resetPassword'), onPress: resetSheet.open},
    isActiveColleague && {
      icon: UserRoundX,
      label: t('staff.disable'),
      isDestructive: true,
      onPress: disableAccount,
    },
    !user.active && {icon: UserRoundCheck, label: t('staff.enable'), onPress: enableAccount},
  ];

  return (
    <>
      <MenuSheet
        {...sheetProps}
        icon={UserRound}
        title={user.name}
        subtitle={user.email}
        actions={actions}
      />
      <Sheet
        isVisible={resetSheet.isOpen}
        onClose={resetSheet.close}
        icon={KeyRound}
        title={t('staff.resetPassword')}
        subtitle={user.name}>
        <PasswordResetForm user={user} onSaved={resetSheet.close} />
      </Sheet>
    </>
  );
}
