import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {DriverSummary} from '@/shared/api/generated/api.schemas';
import {listDrivers} from '@/shared/api/generated/drivers';

export const DRIVER_LIST_QUERY_KEY = ['drivers', 'list'] as const;

/** Queries every active driver, ordered by name. */
export function useDriverList(): UseQueryResult<DriverSummary[]> {
  return useQuery({
    queryKey: DRIVER_LIST_QUERY_KEY,
    queryFn: async ({signal}) => (await listDrivers({signal})).items,
    meta: {dependsOn: ['drivers', 'vehicles'], isPersisted: true},
  });
}
