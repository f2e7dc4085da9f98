import {useMemo} from 'react';
import {useConversationOutbox} from '@/entities/outbox/outboxStore';
import type {Conversation} from '@/shared/api/generated/api.schemas';
import {useCurrentUser} from '@/shared/session/useCurrentUser';
import {appendOutboxRows, buildHistoryRows, type MessageRow} from './threadRows';
import {useMessages, type MessagesQuery} from './useMessages';
import {useReadReceipts} from './useReadReceipts';

export function useThread({id, participantType}: Conversation): {
  query: MessagesQuery;
  rows: MessageRow[];
} {
  const staffId = useCurrentUser().id;
  const query = useMessages(id);
  const messages = query.data;
  const outboxEntries = useConversationOutbox(id);
  useReadReceipts(id, messages?.at(-1)?.sequence);

  const historyRows = useMemo(
    () => buildHistoryRows(messages ?? [], {staffId, participantType}),
    [messages, participantType, staffId],
  );
  const rows = useMemo(
    () => appendOutboxRows(historyRows, outboxEntries),
    [historyRows, outboxEntries],
  );
  return {query, rows};
}
