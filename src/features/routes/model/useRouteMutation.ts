import {useMutation, useQueryClient, type UseMutationResult} from '@tanstack/react-query';
import {getRouteQueryKey} from '@/entities/route/useRoute';
import type {Route} from '@/shared/api/generated/api.schemas';
import {getRoute} from '@/shared/api/generated/routes';

/** Receives the route's latest known version. Resolves to null if the user cancels the edit. */
export type RouteRequest = (updatedAt: string) => Promise<Route | null>;

/** Sends the edits of one route in turn, each with the version that the previous one returned. */
export function useRouteMutation(
  routeId: string,
): UseMutationResult<Route | null, Error, RouteRequest> {
  const queryClient = useQueryClient();
  const queryKey = getRouteQueryKey(routeId);
  return useMutation({
    scope: {id: routeId},
    async mutationFn(sendRequest) {
      const {updatedAt} = queryClient.getQueryData<Route>(queryKey) ?? (await getRoute(routeId));
      const savedRoute = await sendRequest(updatedAt);
      if (savedRoute) {
        queryClient.setQueryData(queryKey, savedRoute);
      }
      return savedRoute;
    },
    meta: {changes: ['routes', 'bookings']},
  });
}
