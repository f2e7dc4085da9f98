import {and, eq, sql, sum, type SQL} from 'drizzle-orm';
import type {Queryable} from '../../db/database.ts';
import {isAnyOf} from '../../db/isAnyOf.ts';
import type {Dependencies} from '../../dependencies.ts';
import {requireRecord} from '../../http/commonErrors.ts';
import {toPage, type Page} from '../../http/pagination.ts';
import {attachments} from '../attachments/tables.ts';
import {vehicles} from '../vehicles/tables.ts';
import {buildInboxCondition, INBOX_ORDER, isCounterpart} from './inbox.ts';
import {hasMember} from './membership.ts';
import {contactColumns, isParticipantOnline} from './participants.ts';
import type {Conversation, ParticipantQuery, UnreadTotals} from './schemas.ts';
import {searchConversations} from './searchConversations.ts';
import {conversations, messages, participants, unreadCounts} from './tables.ts';

/** Returns conversations as the staff member sees them, most recent first. */
async function selectConversations(
  {database, clock}: Dependencies,
  staffId: string,
  condition: SQL | undefined,
  limit: number,
): Promise<Conversation[]> {
  const rows = await database
    .select({
      id: conversations.id,
      ...contactColumns,
      online: isParticipantOnline(clock.now()),
      lastMessageAt: conversations.lastMessageAt,
      unread: sql<number>`coalesce(${unreadCounts.messageCount}, 0)`,
      message: {
        senderType: messages.senderType,
        senderId: messages.senderId,
        senderName: messages.senderName,
        text: messages.text,
      },
      attachmentName: attachments.name,
      mime: attachments.mime,
    })
    .from(conversations)
    .innerJoin(participants, isCounterpart(staffId))
    .leftJoin(vehicles, and(eq(vehicles.driverId, participants.id), vehicles.active))
    .leftJoin(
      unreadCounts,
      and(eq(unreadCounts.conversationId, conversations.id), eq(unreadCounts.staffId, staffId)),
    )
    .leftJoin(
      messages,
      and(
        eq(messages.conversationId, conversations.id),
        eq(messages.sequence, conversations.lastSequence),
      ),
    )
    .leftJoin(attachments, eq(attachments.id, messages.attachmentId))
    .where(condition)
    .orderBy(...INBOX_ORDER)
    .limit(limit);
  return rows.map(({message, attachmentName, mime, ...conversation}) => ({
    ...conversation,
    lastMessage: message && {...message, attachmentName, mime},
  }));
}

export async function getConversation(
  dependencies: Dependencies,
  staffId: string,
  id: string,
): Promise<Conversation> {
  const [conversation] = await selectConversations(
    dependencies,
    staffId,
    and(eq(conversations.id, id), hasMember({type: 'staff', id: staffId})),
    1,
  );
  return requireRecord(conversation, 'Conversation', id);
}

export async function listConversations(
  dependencies: Dependencies,
  staffId: string,
  query: ParticipantQuery,
): Promise<Page<Conversation>> {
  const {q, limit} = query;
  const condition = q
    ? isAnyOf(
        conversations.id,
        await searchConversations(dependencies.database, staffId, {...query, q}),
      )
    : buildInboxCondition(staffId, query);
  const rows = await selectConversations(dependencies, staffId, condition, limit + 1);
  return toPage(rows, limit, conversation => [conversation.lastMessageAt, conversation.id]);
}

export async function getUnreadTotals(database: Queryable, staffId: string): Promise<UnreadTotals> {
  const rows = await database
    .select({
      type: unreadCounts.participantType,
      total: sum(unreadCounts.messageCount).mapWith(Number),
    })
    .from(unreadCounts)
    .where(eq(unreadCounts.staffId, staffId))
    .groupBy(unreadCounts.participantType);
  return {
    driver: 0,
    staff: 0,
    customer: 0,
    ...Object.fromEntries(rows.map(row => [row.type, row.total])),
  };
}
