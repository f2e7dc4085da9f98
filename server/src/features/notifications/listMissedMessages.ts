import {and, desc, eq, gt, inArray, ne} from 'drizzle-orm';
import type {Database} from '../../db/database.ts';
import {selectMessages} from '../chat/messageQueries.ts';
import type {Message} from '../chat/schemas.ts';
import {conversations, messages, unreadCounts} from '../chat/tables.ts';

const MAX_CONVERSATION_COUNT = 10;

/** Returns the staff member's newest unread message in each conversation, if it was sent after `since`. */
export async function listMissedMessages(
  database: Database,
  staffId: string,
  since: Date,
): Promise<Message[]> {
  const lastIncoming = database
    .select({id: messages.id, sentAt: messages.sentAt})
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, conversations.id),
        eq(messages.senderType, conversations.participantType),
        ne(messages.senderId, staffId),
      ),
    )
    .orderBy(desc(messages.sequence))
    .limit(1)
    .as('last_incoming');
  const missedIds = database
    .select({id: lastIncoming.id})
    .from(unreadCounts)
    .innerJoin(conversations, eq(conversations.id, unreadCounts.conversationId))
    .innerJoinLateral(lastIncoming, gt(lastIncoming.sentAt, since))
    .where(and(eq(unreadCounts.staffId, staffId), gt(conversations.lastMessageAt, since)))
    .orderBy(desc(conversations.lastMessageAt))
    .limit(MAX_CONVERSATION_COUNT);
  const missedMessages = await selectMessages(
    database,
    inArray(messages.id, missedIds),
    MAX_CONVERSATION_COUNT,
  );
  return missedMessages.toSorted((a, b) => a.sentAt.getTime() - b.sentAt.getTime());
}
