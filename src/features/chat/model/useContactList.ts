import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type {
  ChatContact,
  ChatContactList,
  ListChatContactsParams,
} from '@/shared/api/generated/api.schemas';
import {listChatContacts} from '@/shared/api/generated/chat';

function flattenPages({pages}: InfiniteData<ChatContactList>): ChatContact[] {
  return pages.flatMap(page => page.items);
}

export function useContactList({
  participantType,
  q,
}: ListChatContactsParams): UseInfiniteQueryResult<ChatContact[]> {
  return useInfiniteQuery({
    queryKey: ['chatContacts', {participantType, q}],
    queryFn: ({pageParam: cursor, signal}) =>
      listChatContacts({participantType, q, cursor}, {signal}),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
    placeholderData: q ? keepPreviousData : undefined,
    meta: {dependsOn: ['drivers', 'customers', 'staff']},
  });
}
