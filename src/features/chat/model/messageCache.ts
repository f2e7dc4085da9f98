import {focusManager, type InfiniteData, type QueryClient} from '@tanstack/react-query';
import {isIncomingMessage} from '@/entities/message/messageRules';
import type {Message, MessageList, MessageReadEvent} from '@/shared/api/generated/api.schemas';

/** Newest first, within and across pages. */
export type MessagePages = InfiniteData<MessageList>;

export function getMessagesQueryKey(conversationId: string): string[] {
  return ['messages', conversationId];
}

function refetchMessages(queryClient: QueryClient, conversationId: string): void {
  void queryClient.invalidateQueries({
    queryKey: getMessagesQueryKey(conversationId),
    refetchType: focusManager.isFocused() ? 'active' : 'none',
  });
}

function updatePages(
  queryClient: QueryClient,
  conversationId: string,
  updateItems: (items: Message[], pageIndex: number) => Message[],
): void {
  const queryKey = getMessagesQueryKey(conversationId);
  queryClient.setQueryData<MessagePages>(
    queryKey,
    data =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({...page, items: updateItems(page.items, index)})),
      },
  );
  // A response that is in flight can predate this update, and would overwrite it.
  if (queryClient.isFetching({queryKey}) > 0) {
    void queryClient
      .cancelQueries({queryKey})
      .then(() => refetchMessages(queryClient, conversationId));
  }
}

export function applyNewMessage(queryClient: QueryClient, message: Message): void {
  const {conversationId, sequence} = message;
  const data = queryClient.getQueryData<MessagePages>(getMessagesQueryKey(conversationId));
  const newestSequence = data?.pages[0]?.items[0]?.sequence ?? 0;
  if (sequence > newestSequence) {
    updatePages(queryClient, conversationId, (items, pageIndex) =>
      pageIndex === 0 ? [message, ...items] : items,
    );
  }
  const hasGap = sequence > newestSequence + 1;
  if (!data || hasGap) {
    refetchMessages(queryClient, conversationId);
  }
}

export function applyReadReceipt(queryClient: QueryClient, event: MessageReadEvent): void {
  const reader = {type: event.readerType, id: event.readerId};
  const isNewlyRead = (message: Message): boolean =>
    message.readAt === null &&
    message.sequence <= event.sequence &&
    isIncomingMessage(message, event.participantType, reader);
  updatePages(queryClient, event.conversationId, items =>
    items.map(message => (isNewlyRead(message) ? {...message, readAt: event.readAt} : message)),
  );
}

/** Keeps the next opening of a long thread to one request. */
export function dropOlderPages(queryClient: QueryClient, conversationId: string): void {
  const queryKey = getMessagesQueryKey(conversationId);
  queryClient.setQueryData<MessagePages>(
    queryKey,
    data => data && {pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1)},
    {updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt},
  );
}
