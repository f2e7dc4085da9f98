import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {DayCounts} from '@/shared/api/generated/api.schemas';
import {getCalendarMonth} from '@/shared/api/generated/calendar';

export function useCalendarMonth(month: string): UseQueryResult<DayCounts[]> {
  return useQuery({
    queryKey: ['calendar', month],
    queryFn: async ({signal}) => (await getCalendarMonth({month}, {signal})).items,
    meta: {dependsOn: ['bookings'], isPersisted: true},
  });
}
