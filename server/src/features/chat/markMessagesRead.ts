import {and, eq, gt, isNull, lte, ne} from 'drizzle-orm';
import type {Dependencies} from '../../dependencies.ts';
import {publishChatEvent} from './chatDelivery.ts';
import type {MessageReadEvent} from './eventSchemas.ts';
import {getAudiences, lockConversation, type Member} from './membership.ts';
import {messages} from './tables.ts';
import {reduceUnreadCount} from './unreadCounts.ts';

/** Marks the other side's messages as read, up to `maxSequence` or else the last message. */
export function markMessagesRead(
  {database, clock}: Pick<Dependencies, 'database' | 'clock'>,
  reader: Member,
  conversationId: string,
  maxSequence?: number | null,
): Promise<void> {
  return database.transaction(async transaction => {
    const conversation = await lockConversation(transaction, reader, conversationId);
    const {participantType, lastSequence} = conversation;
    const sequence = Math.min(maxSequence ?? lastSequence, lastSequence);
    const readAt = clock.now();
    const isIncoming = and(
      eq(messages.conversationId, conversationId),
      participantType === 'staff'
        ? ne(messages.senderId, reader.id)
        : ne(messages.senderType, reader.type),
    );

    const {rowCount: firstReadCount} = await transaction
      .update(messages)
      .set({readAt})
      .where(and(isIncoming, lte(messages.sequence, sequence), isNull(messages.readAt)));
    const remainingCount = await transaction.$count(
      messages,
      and(isIncoming, gt(messages.sequence, sequence)),
    );
    const hasUnreadCountChanged =
      reader.type === 'staff' &&
      (await reduceUnreadCount(transaction, reader.id, conversationId, remainingCount));

    const event: MessageReadEvent = {
      type: 'message.read',
      conversationId,
      participantType,
      readerType: reader.type,
      readerId: reader.id,
      sequence,
      readAt: readAt.toISOString(),
    };
    if (firstReadCount) {
      await publishChatEvent(transaction, getAudiences(conversation), event);
    } else if (hasUnreadCountChanged) {
      await publishChatEvent(transaction, [`staff:${reader.id}`], event);
    }
  });
}
