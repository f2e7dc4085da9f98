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
  /** The same before and after the server stores the message. */
  key: string;
  /**
   * Set on the first message of a Sydney date. A separator is not a row of its own, because the list
   * keeps its scroll position by the key of its first visible row, which must survive a new page.
   */
  separatorDate: string | null;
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
  previous: Message | undefined,
  {staffId, participantType}: Viewer,
): MessageRow {
  const isOwn = message.senderId === staffId;
  const isIncoming = isIncomingMessage(message, participantType, {type: 'staff', id: staffId});
  const date = toBusinessDate(message.sentAt);
  const isNewDate = previous ? date > toBusinessDate(previous.sentAt) : message.sequence === 1;
  const isContinuation = !isNewDate && message.senderId === previous?.senderId;
  const deliveryStatus = message.readAt ? 'read' : 'sent';
  return {
    key: isOwn ? message.clientId : message.id,
    separatorDate: isNewDate ? date : null,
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
    key: entry.clientId,
    separatorDate: null,
    status: entry.rejectionCode ? 'rejected' : 'pending',
    senderName: null,
    isSenderNameShown: false,
    text: entry.text,
    attachment: entry.attachment && {...entry.attachment, id: entry.clientId},
    sentAt: null,
    outboxEntry: entry,
  };
}

/** `messages` are oldest first. */
export function buildHistoryRows(messages: Message[], viewer: Viewer): MessageRow[] {
  return messages.map((message, index) => toStoredRow(message, messages[index - 1], viewer));
}

/** Leaves out an entry that the history already holds, which happens when its acknowledgement is lost. */
export function appendOutboxRows(historyRows: MessageRow[], entries: OutboxEntry[]): MessageRow[] {
  const historyKeys = new Set(historyRows.map(row => row.key));
  return [...historyRows, ...entries.map(toOutboxRow).filter(row => !historyKeys.has(row.key))];
}
