import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {deleteRoute} from '@/shared/api/generated/routes';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {showErrorToast, showToast} from '@/shared/ui/feedback/toastStore';
import {requestConfirmation} from '@/shared/ui/sheets/confirmationStore';

/** Returns a function that asks for confirmation, deletes the route and leaves its screen. */
export function useDeleteRoute(routeId: string): () => Promise<void> {
  const {t} = useTranslation('routes');
  const navigation = useAppNavigation();
  const {mutate} = useMutation({
    mutationFn: () => deleteRoute(routeId),
    onSuccess: () => showToast(t('deletion.done')),
    onError: showErrorToast,
    meta: {changes: ['routes', 'bookings']},
  });

  return async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate(undefined, {onSuccess: () => navigation.goBack()});
    }
  };
}
