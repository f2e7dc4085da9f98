import {and, desc, eq, isNotNull, sql, type SQL} from 'drizzle-orm';
import {z} from 'zod';
import {decodeCursor} from '../../http/pagination.ts';
import {idSchema, instantInputSchema} from '../../http/schemas.ts';
import {hasMember} from './membership.ts';
import type {ParticipantQuery} from './schemas.ts';
import {conversations, participants} from './tables.ts';

const sortKeySchema = z.tuple([instantInputSchema, idSchema]);

export const INBOX_ORDER = [desc(conversations.lastMessageAt), desc(conversations.id)];

/** Joins `participants` on the member that the staff member talks to. */
export function isCounterpart(staffId: string): SQL | undefined {
  return and(
    eq(
      participants.id,
      sql`coalesce(nullif(${conversations.peerId}, ${staffId}), ${conversations.participantId})`,
    ),
    eq(participants.type, conversations.participantType),
  );
}

/** Matches the conversations in the staff member's inbox that follow `cursor`. */
export function buildInboxCondition(
  staffId: string,
  {participantType, cursor}: ParticipantQuery,
): SQL | undefined {
  return and(
    hasMember({type: 'staff', id: staffId}),
    isNotNull(conversations.lastMessageAt),
    participantType && eq(conversations.participantType, participantType),
    cursor
      ? sql`(${conversations.lastMessageAt}, ${conversations.id}) < ${decodeCursor(cursor, sortKeySchema)}`
      : undefined,
  );
}
