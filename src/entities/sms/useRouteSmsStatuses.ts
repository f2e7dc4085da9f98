import {focusManager, useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useThrottledCallback} from 'use-debounce';
import type {SmsLog} from '@/shared/api/generated/api.schemas';
import {listRouteSms} from '@/shared/api/generated/sms';
import {useServerEvent} from '@/shared/realtime/useServerEvent';

const MIN_REFETCH_INTERVAL_MS = 400;

export function getSmsLogQueryKey(routeId: string): unknown[] {
  return ['smsLogs', routeId];
}

/** Returns the newest SMS of each stop by stop id, and follows its status live. */
export function useRouteSmsStatuses(routeId: string): Map<string, SmsLog> {
  const {data, refetch} = useQuery({
    queryKey: getSmsLogQueryKey(routeId),
    queryFn: ({signal}) => listRouteSms(routeId, {signal}),
    // Events are missed while no screen shows the route.
    staleTime: 0,
  });
  const scheduleRefetch = useThrottledCallback(() => void refetch(), MIN_REFETCH_INTERVAL_MS);

  useServerEvent('sms.changed', ({ids}) => {
    if (focusManager.isFocused() && (ids === null || ids.includes(routeId))) {
      scheduleRefetch();
    }
  });

  return useMemo(() => new Map(data?.items.map(sms => [sms.stopId, sms])), [data]);
}
