import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {noop} from 'es-toolkit';
import {useEffect} from 'react';
import type {DayPlan} from '@/shared/api/generated/api.schemas';
import {cancelDayPlan, getDayPlan} from '@/shared/api/generated/day-plans';

const POLL_INTERVAL_MS = 400;

/** Follows the plan until it finishes, and cancels it when the caller unmounts. */
export function useDayPlan(planId: string): UseQueryResult<DayPlan> {
  // If the request is lost, the server deletes the plan after a day.
  useEffect(() => () => void cancelDayPlan(planId).catch(noop), [planId]);

  return useQuery({
    queryKey: ['dayPlan', planId],
    queryFn: ({signal}) => getDayPlan(planId, {signal}),
    refetchInterval: query => query.state.data?.status === 'running' && POLL_INTERVAL_MS,
    gcTime: 0,
  });
}
