import {and, eq, ne, or, sql, type SQL} from 'drizzle-orm';
import type {Queryable} from '../../db/database.ts';
import {isAnyOf} from '../../db/isAnyOf.ts';
import {buildInboxCondition, INBOX_ORDER, isCounterpart} from './inbox.ts';
import {matchesName} from './participants.ts';
import type {ParticipantQuery} from './schemas.ts';
import {conversations, participants} from './tables.ts';

const MAX_RARE_NAME_MATCHES = 2000;

type SearchQuery = ParticipantQuery & {q: string};

function listParticipantIds(
  database: Queryable,
  staffId: string,
  {q, participantType}: SearchQuery,
): Promise<{id: string}[]> {
  return database
    .select({id: participants.id})
    .from(participants)
    .where(
      and(
        matchesName(q),
        ne(participants.id, staffId),
        participantType && eq(participants.type, participantType),
      ),
    )
    .limit(MAX_RARE_NAME_MATCHES + 1);
}

/** OFFSET 0 makes the planner look up each id, instead of scanning the inbox in order. */
function buildRareNameSource(participantIds: string[]): SQL {
  const isParticipant = or(
    isAnyOf(conversations.participantId, participantIds),
    and(eq(conversations.participantType, 'staff'), isAnyOf(conversations.peerId, participantIds)),
  );
  return sql`(select * from ${conversations} where ${isParticipant} offset 0) as ${conversations}`;
}

/** A common name fills a page from the most recent conversations. */
function buildCommonNameSource(staffId: string, text: string): SQL {
  return sql`${conversations} join ${participants} on ${and(isCounterpart(staffId), matchesName(text))}`;
}

/** Returns the ids of the next `query.limit + 1` conversations whose other member's name contains `query.q`. */
export async function searchConversations(
  database: Queryable,
  staffId: string,
  query: SearchQuery,
): Promise<string[]> {
  const matches = await listParticipantIds(database, staffId, query);
  const source =
    matches.length > MAX_RARE_NAME_MATCHES
      ? buildCommonNameSource(staffId, query.q)
      : buildRareNameSource(matches.map(match => match.id));
  const rows = await database
    .select({id: sql<string>`conversations.id`})
    .from(source)
    .where(buildInboxCondition(staffId, query))
    .orderBy(...INBOX_ORDER)
    .limit(query.limit + 1);
  return rows.map(row => row.id);
}
