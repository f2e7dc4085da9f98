import {and, eq, gt, inArray, ne, sql} from 'drizzle-orm';
import type {Transaction} from '../../db/database.ts';
import {staffUsers} from '../staff/tables.ts';
import type {Member} from './membership.ts';
import {unreadCounts, type ConversationRow} from './tables.ts';

/** Counts a new message for the staff on the other side. A colleague's reply to a driver or customer is not unread. */
export async function incrementUnreadCounts(
  transaction: Transaction,
  {id, participantType, participantId, peerId}: ConversationRow,
  sender: Member,
): Promise<void> {
  if (sender.type === 'staff' && !peerId) {
    return;
  }
  const recipients = transaction
    .select({
      staffId: staffUsers.id,
      conversationId: sql`${id}::uuid`.as('conversation_id'),
      participantType: sql`${participantType}::participant_type`.as('participant_type'),
      messageCount: sql`1`.as('message_count'),
    })
    .from(staffUsers)
    .where(
      and(
        staffUsers.active,
        ne(staffUsers.id, sender.id),
        peerId ? inArray(staffUsers.id, [participantId, peerId]) : undefined,
      ),
    );
  await transaction
    .insert(unreadCounts)
    .select(recipients)
    .onConflictDoUpdate({
      target: [unreadCounts.staffId, unreadCounts.conversationId],
      set: {messageCount: sql`${unreadCounts.messageCount} + 1`},
    });
}

/** Lowers the staff member's count to at most `maxCount`. Returns true if it changed. */
export async function reduceUnreadCount(
  transaction: Transaction,
  staffId: string,
  conversationId: string,
  maxCount: number,
): Promise<boolean> {
  const exceedsMaxCount = and(
    eq(unreadCounts.staffId, staffId),
    eq(unreadCounts.conversationId, conversationId),
    gt(unreadCounts.messageCount, maxCount),
  );
  const {rowCount} =
    maxCount === 0
      ? await transaction.delete(unreadCounts).where(exceedsMaxCount)
      : await transaction.update(unreadCounts).set({messageCount: maxCount}).where(exceedsMaxCount);
  return rowCount === 1;
}
