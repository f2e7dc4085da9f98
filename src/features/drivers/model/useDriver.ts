import {skipToken, useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {Driver} from '@/shared/api/generated/api.schemas';
import {getDriver} from '@/shared/api/generated/drivers';

export function getDriverQueryKey(driverId: string | undefined): unknown[] {
  return ['drivers', 'detail', driverId];
}

/** The result holds tax and payment details, so it is never persisted. */
export function useDriver(driverId: string | undefined): UseQueryResult<Driver> {
  return useQuery({
    queryKey: getDriverQueryKey(driverId),
    queryFn: driverId ? ({signal}) => getDriver(driverId, {signal}) : skipToken,
    meta: {dependsOn: ['drivers', 'vehicles'], isPersisted: false},
  });
}
