import {useQuery, useQueryClient, type QueryClient} from '@tanstack/react-query';
import type {Conversation} from '@/shared/api/generated/api.schemas';
import {getConversation, openConversation} from '@/shared/api/generated/chat';
import type {ThreadParams} from '@/shared/navigation/params/chatParams';
import {getListedConversations} from './useConversationList';

const QUERY_NAME = 'conversation';

interface ConversationQuery {
  data: Conversation | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

function findCachedConversation(
  queryClient: QueryClient,
  params: ThreadParams,
): Conversation | undefined {
  const openedConversations = queryClient
    .getQueriesData<Conversation>({queryKey: [QUERY_NAME]})
    .flatMap(([, data]) => data ?? []);
  return [...getListedConversations(queryClient), ...openedConversations].find(conversation =>
    'conversationId' in params
      ? conversation.id === params.conversationId
      : conversation.participantId === params.participantId,
  );
}

/** Until the server answers, and offline, any cached copy of the conversation is used. */
export function useConversation(params: ThreadParams): ConversationQuery {
  const queryClient = useQueryClient();
  const {data, error, refetch} = useQuery({
    queryKey: [QUERY_NAME, params],
    queryFn: ({signal}) =>
      'conversationId' in params
        ? getConversation(params.conversationId, {signal})
        : openConversation(params, {signal}),
    meta: {dependsOn: ['drivers', 'customers', 'staff'], isPersisted: true},
  });
  return {data: data ?? findCachedConversation(queryClient, params), error, refetch};
}
