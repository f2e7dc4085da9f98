import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import type {StaffUser} from '@/shared/api/generated/api.schemas';
import {updateStaffUser} from '@/shared/api/generated/staff';
import {showErrorToast, showToast} from '@/shared/ui/feedback/toastStore';
import {requestConfirmation} from '@/shared/ui/sheets/confirmationStore';
import {useStaffList} from './useStaffList';

interface AccountActivation {
  enableAccount: () => void;
  disableAccount: () => void;
}

export function useAccountActivation(user: StaffUser): AccountActivation {
  const {t} = useTranslation('company');
  const {refetch} = useStaffList();
  const {mutate} = useMutation({
    mutationFn: ({id, active, updatedAt}: StaffUser) => updateStaffUser(id, {active, updatedAt}),
    onSuccess: ({name, active}) =>
      showToast(t(active ? 'staff.accountEnabled' : 'staff.accountDisabled', {name})),
    onError(error) {
      showErrorToast(error);
      void refetch();
    },
    meta: {changes: ['staff']},
  });

  async function confirmDisabling(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('staff.disableTitle', {name: user.name}),
      message: t('staff.disableMessage'),
      confirmLabel: t('staff.disableConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate({...user, active: false});
    }
  }

  return {
    enableAccount: () => mutate({...user, active: true}),
    disableAccount: () => void confirmDisabling(),
  };
}
