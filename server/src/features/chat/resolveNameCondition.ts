import {and, eq, ne, or, type SQL} from 'drizzle-orm';
import type {Queryable} from '../../db/database.ts';
import {isAnyOf} from '../../db/isAnyOf.ts';
import {matchesName} from './participants.ts';
import {conversations, participants} from './tables.ts';

const MAX_RARE_NAME_MATCHES = 2000;

/**
 * Matches the conversations whose other member's name contains `text`, in a query that joins that
 * member. A rare name is looked up by id. A common one fills a page from the most recent conversations.
 */
export async function resolveNameCondition(
  database: Queryable,
  staffId: string,
  text: string,
): Promise<SQL | undefined> {
  const matches = await database
    .select({id: participants.id})
    .from(participants)
    .where(and(matchesName(text), ne(participants.id, staffId)))
    .limit(MAX_RARE_NAME_MATCHES + 1);
  if (matches.length > MAX_RARE_NAME_MATCHES) {
    return matchesName(text);
  }
  const ids = matches.map(match => match.id);
  return or(
    isAnyOf(conversations.participantId, ids),
    and(eq(conversations.participantType, 'staff'), isAnyOf(conversations.peerId, ids)),
  );
}
