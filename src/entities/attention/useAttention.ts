import {useIsFocused} from '@react-navigation/native';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {Attention} from '@/shared/api/generated/api.schemas';
import {getAttention} from '@/shared/api/generated/attention';
import {useToday} from '@/shared/lib/useToday';

/** No event announces that a window has ended. */
const REFETCH_INTERVAL_MS = 60_000;

/** Today's problems: the size of each group, and its first `limit` items. */
export function useAttention(limit: number): UseQueryResult<Attention> {
  return useQuery({
    queryKey: ['attention', useToday(), limit],
    queryFn: ({signal}) => getAttention({limit}, {signal}),
    refetchInterval: REFETCH_INTERVAL_MS,
    subscribed: useIsFocused(),
    meta: {dependsOn: ['bookings', 'routes', 'vehicles'], isPersisted: true},
  });
}
