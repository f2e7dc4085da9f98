import {useIsFocused} from '@react-navigation/native';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {DispatchSummary} from '@/shared/api/generated/api.schemas';
import {getDispatchSummary} from '@/shared/api/generated/dispatch';

export function useDispatchSummary(date: string): UseQueryResult<DispatchSummary> {
  return useQuery({
    queryKey: ['dispatchSummary', date],
    // Without an abort signal, the summary reaches the offline cache even if the user leaves the tab first.
    queryFn: () => getDispatchSummary({date}),
    subscribed: useIsFocused(),
    meta: {dependsOn: ['bookings', 'drivers', 'vehicles'], isPersisted: true},
  });
}
