import {useIsFocused} from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {uniqBy} from 'es-toolkit';
import type {
  Conversation,
  ConversationList,
  ListConversationsParams,
} from '@/shared/api/generated/api.schemas';
import {listConversations} from '@/shared/api/generated/chat';

const QUERY_NAME = 'conversationList';

/** A conversation that moves between two page requests is in both pages. */
function flattenPages({pages}: InfiniteData<ConversationList>): Conversation[] {
  return uniqBy(
    pages.flatMap(page => page.items),
    conversation => conversation.id,
  );
}

export function getListedConversations(queryClient: QueryClient): Conversation[] {
  return queryClient
    .getQueriesData<InfiniteData<ConversationList>>({queryKey: [QUERY_NAME]})
    .flatMap(([, data]) => (data ? flattenPages(data) : []));
}

export function useConversationList({
  participantType,
  q,
}: ListConversationsParams): UseInfiniteQueryResult<Conversation[]> {
  return useInfiniteQuery({
    queryKey: [QUERY_NAME, {participantType, q}],
    queryFn: ({pageParam: cursor, signal}) =>
      listConversations({participantType, q, cursor}, {signal}),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
    placeholderData: q ? keepPreviousData : undefined,
    subscribed: useIsFocused(),
    meta: {dependsOn: ['conversations', 'drivers', 'customers', 'staff'], isPersisted: !q},
  });
}
