import {useQuery} from '@tanstack/react-query';
import type {UnreadTotals} from '@/shared/api/generated/api.schemas';
import {getUnreadTotals} from '@/shared/api/generated/chat';

export function useUnreadTotals(): UnreadTotals | undefined {
  return useQuery({
    queryKey: ['unreadTotals'],
    queryFn: ({signal}) => getUnreadTotals({signal}),
    meta: {dependsOn: ['conversations'], isPersisted: true},
  }).data;
}

export function useUnreadCount(): number {
  const totals = useUnreadTotals();
  return totals ? totals.driver + totals.customer + totals.staff : 0;
}
