import {useIsFocused} from '@react-navigation/native';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type {RouteList} from '@/shared/api/generated/api.schemas';
import {listRoutes} from '@/shared/api/generated/routes';

export type DayRoutes = Omit<RouteList, 'nextCursor'>;

function mergePages({pages}: InfiniteData<RouteList>): DayRoutes {
  const {unroutedCount = 0, freeVehicleCount = 0} = pages[0] ?? {};
  return {items: pages.flatMap(page => page.items), unroutedCount, freeVehicleCount};
}

export function useRouteList(date: string): UseInfiniteQueryResult<DayRoutes> {
  return useInfiniteQuery({
    queryKey: ['routes', 'list', date],
    queryFn: ({pageParam, signal}) => listRoutes({date, cursor: pageParam}, {signal}),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: mergePages,
    subscribed: useIsFocused(),
    meta: {dependsOn: ['routes', 'bookings', 'vehicles'], isPersisted: true},
  });
}
