import {and, eq, isNull} from 'drizzle-orm';
import {getFirstRow, type Queryable} from '../../db/database.ts';
import {commonErrors} from '../../http/commonErrors.ts';
import type {Member} from './membership.ts';
import {getParticipant} from './participants.ts';
import {conversations} from './tables.ts';

/** Returns the id of the participant's conversation with all staff, or with the staff member `peerId`. */
export async function findOrCreateConversation(
  database: Queryable,
  participant: Member,
  peerId: string | null = null,
): Promise<string> {
  await database
    .insert(conversations)
    .values({participantType: participant.type, participantId: participant.id, peerId})
    .onConflictDoNothing();
  const rows = await database
    .select({id: conversations.id})
    .from(conversations)
    .where(
      and(
        eq(conversations.participantType, participant.type),
        eq(conversations.participantId, participant.id),
        peerId ? eq(conversations.peerId, peerId) : isNull(conversations.peerId),
      ),
    );
  return getFirstRow(rows).id;
}

/** Returns the id of the conversation in which the staff member writes to `participant`. */
export async function openConversation(
  database: Queryable,
  staffId: string,
  participant: Member,
): Promise<string> {
  await getParticipant(database, participant);
  if (participant.type !== 'staff') {
    return findOrCreateConversation(database, participant);
  }
  if (participant.id === staffId) {
    throw commonErrors.create('invalid_value', 'participantId must not be the id of the caller', {
      field: 'participantId',
    });
  }
  return participant.id < staffId
    ? findOrCreateConversation(database, participant, staffId)
    : findOrCreateConversation(database, {type: 'staff', id: staffId}, participant.id);
}
