import {useIsFocused} from '@react-navigation/native';
import {useQuery, type QueryKey, type UseQueryResult} from '@tanstack/react-query';
import type {Route} from '@/shared/api/generated/api.schemas';
import {getRoute} from '@/shared/api/generated/routes';

export function getRouteQueryKey(routeId: string): QueryKey {
  return ['routes', 'detail', routeId];
}

export function useRoute(routeId: string): UseQueryResult<Route> {
  return useQuery({
    queryKey: getRouteQueryKey(routeId),
    queryFn: ({signal}) => getRoute(routeId, {signal}),
    subscribed: useIsFocused(),
    meta: {dependsOn: ['routes', 'bookings', 'customers'], isPersisted: true},
  });
}
