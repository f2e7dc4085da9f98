import {useMutation, useQueryClient, type UseMutationResult} from '@tanstack/react-query';
import {sendWithCapacityCheck} from '@/entities/capacity/sendWithCapacityCheck';
import type {RouteInput, Route} from '@/shared/api/generated/api.schemas';
import {createRoute} from '@/shared/api/generated/routes';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {getRouteQueryKey} from './useRoute';

/** `onCreated` is not called if the user declines a capacity warning or has left the screen. */
export function useCreateRoute(
  onCreated: (route: Route) => void,
): UseMutationResult<Route | null, Error, RouteInput> {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: input =>
      sendWithCapacityCheck(overrideCapacity => createRoute({...input, overrideCapacity})),
    onSuccess(route) {
      if (route) {
        queryClient.setQueryData(getRouteQueryKey(route.id), route);
      }
      if (route && navigation.isFocused()) {
        onCreated(route);
      }
    },
    meta: {changes: ['routes', 'bookings']},
  });
}
