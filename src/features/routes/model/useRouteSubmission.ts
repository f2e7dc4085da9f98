import {useQueryClient} from '@tanstack/react-query';
import {getRouteQueryKey} from '@/entities/route/useRoute';
import {useDiscardGuard} from '@/shared/forms/useDiscardGuard';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {showToast} from '@/shared/ui/feedback/toastStore';
import {useRouteMutation, type RouteRequest} from './useRouteMutation';

interface RouteSubmission {
  error: Error | null;
  isSaving: boolean;
  submitEdit: (sendRequest: RouteRequest, successMessage: string) => void;
  reloadRoute: () => Promise<void>;
}

/** Saves the edit of a form screen and returns to the editor. A failure keeps the form open. */
export function useRouteSubmission(routeId: string, hasChanges: boolean): RouteSubmission {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const {allowLeaving} = useDiscardGuard(hasChanges);
  const {mutate, reset, error, isPending} = useRouteMutation(routeId);

  function submitEdit(sendRequest: RouteRequest, successMessage: string): void {
    mutate(sendRequest, {
      onSuccess(savedRoute) {
        if (savedRoute) {
          allowLeaving();
          navigation.goBack();
          showToast(successMessage);
        }
      },
    });
  }

  async function reloadRoute(): Promise<void> {
    await queryClient.refetchQueries({queryKey: getRouteQueryKey(routeId)});
    reset();
  }

  return {error, isSaving: isPending, submitEdit, reloadRoute};
}
