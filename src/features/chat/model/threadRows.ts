import {isIncomingMessage} from '@/entities/message/messageRules';
import type {OutboxEntry} from '@/entities/outbox/outboxStore';
import type {Message, ParticipantType} from '@/shared/api/generated/api.schemas';
import {toBusinessDate} from '@/shared/lib/businessTime';

export interface RowAttachment {
  id: string;
  name: string;
  mimeType: string;
  byteCount: number;
  /** The path in the outbox. Null once the message is on the server. */
  path: string | null;
}

export interface MessageRow {
  type: 'message';
  /** The same before and after the server stores the message. */
  key: string;
  status: 'incoming' | 'pending' | 'rejected' | 'sent' | 'read';
  /** Null for the user's own message. */
  senderName: string | null;
  /** True for the first of a colleague's consecutive messages. */
  isSenderNameShown: boolean;
  text: string | null;
  attachment: RowAttachment | null;
  sentAt: string | null;
  outboxEntry: OutboxEntry | null;
}

export type ThreadRow = MessageRow | {type: 'date'; key: string; date: string};

interface Viewer {
  staffId: string;
  participantType: ParticipantType;
}

function toRowAttachment({
  attachmentId,
  attachmentName,
  attachmentByteCount,
  mime,
}: Message): RowAttachment | null {
  if (!attachmentId || !attachmentName || !mime) {
    return null;
  }
  return {
    id: attachmentId,
    name: attachmentName,
    mimeType: mime,
    byteCount: attachmentByteCount ?? 0,
    path: null,
  };
}

function toStoredRow(
  message: Message,
  isContinuation: boolean,
  {staffId, participantType}: Viewer,
): MessageRow {
  const isOwn = message.senderId === staffId;
  const isIncoming = isIncomingMessage(message, participantType, {type: 'staff', id: staffId});
  const deliveryStatus = message.readAt ? 'read' : 'sent';
  return {
    type: 'message',
    key: isOwn ? message.clientId : message.id,
    status: isIncoming ? 'incoming' : deliveryStatus,
    senderName: isOwn ? null : message.senderName,
    isSenderNameShown: !isOwn && !isIncoming && !isContinuation,
    text: message.text,
    attachment: toRowAttachment(message),
    sentAt: message.sentAt,
    outboxEntry: null,
  };
}

function toOutboxRow(entry: OutboxEntry): MessageRow {
  return {
    type: 'message',
    key: entry.clientId,
    status: entry.rejectionCode ? 'rejected' : 'pending',
    senderName: null,
    isSenderNameShown: false,
    text: entry.text,
    attachment: entry.attachment && {...entry.attachment, id: entry.clientId},
    sentAt: null,
    outboxEntry: entry,
  };
}

/** Returns a row for each of `messages`, which are oldest first, and one before each Sydney date. */
export function buildHistoryRows(messages: Message[], viewer: Viewer): ThreadRow[] {
  const rows: ThreadRow[] = [];
  let previous = {date: '', senderId: ''};
  for (const message of messages) {
    const date = toBusinessDate(message.sentAt);
    const isNewDate = date > previous.date;
    if (isNewDate) {
      rows.push({type: 'date', key: `date-${message.id}`, date});
    }
    rows.push(toStoredRow(message, !isNewDate && message.senderId === previous.senderId, viewer));
    previous = {date, senderId: message.senderId};
  }
  return rows;
}

/** Leaves out an entry that the history already holds, which happens when its acknowledgement is lost. */
export function appendOutboxRows(historyRows: ThreadRow[], entries: OutboxEntry[]): ThreadRow[] {
  const historyKeys = new Set(historyRows.map(row => row.key));
  return [...historyRows, ...entries.map(toOutboxRow).filter(row => !historyKeys.has(row.key))];
}
