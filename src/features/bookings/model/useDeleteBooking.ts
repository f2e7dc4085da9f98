import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import type {Booking} from '@/shared/api/generated/api.schemas';
import {deleteBooking} from '@/shared/api/generated/bookings';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {showErrorToast, showToast} from '@/shared/ui/feedback/toastStore';
import {requestConfirmation} from '@/shared/ui/sheets/confirmationStore';

/** Returns a function that asks for confirmation, deletes the booking and leaves its screen. */
export function useDeleteBooking({id, ref, route}: Booking): () => Promise<void> {
  const {t} = useTranslation('bookings');
  const navigation = useAppNavigation();
  const mutation = useMutation({
    mutationFn: () => deleteBooking(id),
    onSuccess: () => showToast(t(route ? 'detail.deletedFromRoute' : 'detail.deleted', {ref})),
    onError: showErrorToast,
    meta: {changes: ['bookings', 'routes']},
  });

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t('detail.deleteTitle', {ref}),
      message: t('detail.deleteMessage'),
      confirmLabel: t('detail.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutation.mutate(undefined, {onSuccess: () => navigation.goBack()});
    }
  };
}
