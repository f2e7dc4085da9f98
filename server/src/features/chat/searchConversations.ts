import {and, eq, ne, or, sql, type SQL} from 'drizzle-orm';
import type {Queryable} from '../../db/database.ts';
import {isAnyOf} from '../../db/isAnyOf.ts';
import {buildInboxCondition, INBOX_ORDER, isCounterpart} from './inbox.ts';
import {matchesName} from './participants.ts';
import {PARTICIPANT_TYPES, type ParticipantQuery, type ParticipantType} from './schemas.ts';
import {conversations, participants} from './tables.ts';

const MAX_RARE_NAME_MATCHES = 2000;

type SearchQuery = ParticipantQuery & {q: string};
type TypeQuery = SearchQuery & {participantType: ParticipantType};

function listParticipantIds(
  database: Queryable,
  staffId: string,
  {q, participantType}: TypeQuery,
): Promise<{id: string}[]> {
  return database
    .select({id: participants.id})
    .from(participants)
    .where(
      and(matchesName(q), ne(participants.id, staffId), eq(participants.type, participantType)),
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

async function searchParticipantType(
  database: Queryable,
  staffId: string,
  query: TypeQuery,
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

/**
 * Returns the ids of the next `query.limit + 1` conversations of each participant type whose other
 * member's name contains `query.q`. A query of one type reads only that type's table.
 */
export async function searchConversations(
  database: Queryable,
  staffId: string,
  query: SearchQuery,
): Promise<string[]> {
  const types = query.participantType ? [query.participantType] : PARTICIPANT_TYPES;
  const idLists = await Promise.all(
    types.map(participantType =>
      searchParticipantType(database, staffId, {...query, participantType}),
    ),
  );
  return idLists.flat();
}
