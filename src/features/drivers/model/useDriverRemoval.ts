import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {getProblemExtensions, hasErrorCode} from '@/shared/api/ApiError';
import type {DriverSummary, DriverWork} from '@/shared/api/generated/api.schemas';
import {removeDriver} from '@/shared/api/generated/drivers';
import {useDisclosure, type Disclosure} from '@/shared/lib/useDisclosure';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {showErrorToast, showToast} from '@/shared/ui/feedback/toastStore';
import {requestConfirmation} from '@/shared/ui/sheets/confirmationStore';

interface DriverRemoval {
  isRemoving: boolean;
  /** The work that blocked the last attempt. */
  blockingWork: DriverWork | null;
  blockedSheet: Disclosure;
  requestRemoval: () => void;
}

export function useDriverRemoval({id, name}: DriverSummary): DriverRemoval {
  const {t} = useTranslation('drivers');
  const navigation = useAppNavigation();
  const blockedSheet = useDisclosure();
  const mutation = useMutation({
    mutationFn: () => removeDriver(id),
    onSuccess: () => showToast(t('removal.done', {name})),
    onError: error =>
      hasErrorCode(error, 'driver_has_work') ? blockedSheet.open() : showErrorToast(error),
    meta: {changes: ['drivers', 'vehicles', 'conversations']},
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('removal.title', {name}),
      message: t('removal.message'),
      confirmLabel: t('removal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutation.mutate(undefined, {onSuccess: () => navigation.goBack()});
    }
  }

  return {
    isRemoving: mutation.isPending,
    blockingWork: getProblemExtensions<DriverWork>(mutation.error, 'driver_has_work'),
    blockedSheet,
    requestRemoval: () => void confirmRemoval(),
  };
}
