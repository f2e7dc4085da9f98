import {useQueryClient} from '@tanstack/react-query';
import {useDebouncedCallback} from 'use-debounce';
import {invalidateResources} from '@/shared/api/queryClient';
import {useServerEvent} from '@/shared/realtime/useServerEvent';
import {applyNewMessage, applyReadReceipt} from './messageCache';

const DEBOUNCE_MS = 100;
const MAX_DELAY_MS = 1000;

/** Applies chat events to the cached threads, and refetches the inbox once per burst. */
export function useChatEvents(): void {
  const queryClient = useQueryClient();
  const refetchInbox = useDebouncedCallback(
    () => invalidateResources(queryClient, ['conversations']),
    DEBOUNCE_MS,
    {maxWait: MAX_DELAY_MS},
  );

  useServerEvent('message.new', ({message}) => {
    applyNewMessage(queryClient, message);
    refetchInbox();
  });
  useServerEvent('message.read', event => {
    applyReadReceipt(queryClient, event);
    refetchInbox();
  });
}
