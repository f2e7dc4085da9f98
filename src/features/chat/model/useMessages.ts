import {useInfiniteQuery, useQueryClient, type UseInfiniteQueryResult} from '@tanstack/react-query';
import {useEffect} from 'react';
import type {Message} from '@/shared/api/generated/api.schemas';
import {listMessages} from '@/shared/api/generated/chat';
import {dropOlderPages, getMessagesQueryKey, type MessagePages} from './messageCache';

export type MessagesQuery = UseInfiniteQueryResult<Message[]>;

function toOldestFirst({pages}: MessagePages): Message[] {
  return pages.flatMap(page => page.items).reverse();
}

/** Returns the loaded messages, oldest first. The next page holds older ones. */
export function useMessages(conversationId: string): MessagesQuery {
  const queryClient = useQueryClient();
  useEffect(() => () => dropOlderPages(queryClient, conversationId), [conversationId, queryClient]);
  return useInfiniteQuery({
    queryKey: getMessagesQueryKey(conversationId),
    queryFn: ({pageParam: cursor, signal}) => listMessages(conversationId, {cursor}, {signal}),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: toOldestFirst,
    // A socket event renews the cache's timestamp even if earlier events were missed.
    staleTime: 0,
    meta: {isPersisted: true},
  });
}
