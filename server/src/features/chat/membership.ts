import {and, eq, isNull, or, type SQL} from 'drizzle-orm';
import type {Transaction} from '../../db/database.ts';
import {requireRecord} from '../../http/commonErrors.ts';
import {isStaffRole, STAFF_ROLES, type Principal} from '../../http/principal.ts';
import type {Audience} from '../../realtime/publishEvent.ts';
import {participantTypeSchema, type ParticipantType} from './schemas.ts';
import {conversations, type ConversationRow} from './tables.ts';

export const MEMBER_ROLES = [...STAFF_ROLES, 'driver', 'customer'] as const;

export interface Member {
  type: ParticipantType;
  id: string;
}

export function toMember({role, id}: Principal): Member {
  return {type: isStaffRole(role) ? 'staff' : participantTypeSchema.parse(role), id};
}

/** Matches the conversations that `member` can read and write. */
export function hasMember(member: Member): SQL | undefined {
  const isParticipant = eq(conversations.participantId, member.id);
  if (member.type !== 'staff') {
    return and(isParticipant, eq(conversations.participantType, member.type));
  }
  return or(isNull(conversations.peerId), isParticipant, eq(conversations.peerId, member.id));
}

export function getAudiences({
  participantType,
  participantId,
  peerId,
}: ConversationRow): Audience[] {
  return [`${participantType}:${participantId}`, peerId ? `staff:${peerId}` : 'staff'];
}

/** Serialises the writes to one conversation. Throws 404 unless `member` belongs to it. */
export async function lockConversation(
  transaction: Transaction,
  member: Member,
  conversationId: string,
): Promise<ConversationRow> {
  const [conversation] = await transaction
    .select()
    .from(conversations)
    .where(and(eq(conversations.id, conversationId), hasMember(member)))
    .for('update');
  return requireRecord(conversation, 'Conversation', conversationId);
}
