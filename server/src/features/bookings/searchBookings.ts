import {and, eq} from 'drizzle-orm';
import type {Queryable} from '../../db/database.ts';
import {buildFilterCondition} from './filterCondition.ts';
import {buildCursorCondition, buildListOrder} from './listOrder.ts';
import type {BookingListQuery} from './listSchemas.ts';
import {buildSearchCondition} from './searchCondition.ts';
import {bookings, bookingSearch} from './tables.ts';

const SCANNED_ROW_COUNT = 20_000;
const MAX_COUNTED_MATCHES = 500;

type SearchQuery = BookingListQuery & {q: string};

interface SearchMatches {
  /** Includes every booking of the requested page, and the one after it. */
  pageIds: string[];
  countedIds: string[];
}

/** Reads the next SCANNED_ROW_COUNT rows in list order, and stops at `query.limit` matches. */
async function scanForMatches(database: Queryable, query: SearchQuery): Promise<string[]> {
  const scanned = database
    .select()
    .from(bookingSearch)
    .where(buildCursorCondition(bookingSearch, query))
    .orderBy(...buildListOrder(bookingSearch, query))
    .limit(SCANNED_ROW_COUNT)
    .as('scanned');
  const rows = await database
    .select({id: bookings.id})
    .from(scanned)
    .innerJoin(bookings, eq(bookings.id, scanned.bookingId))
    .where(and(buildSearchCondition(scanned.searchText, query.q), buildFilterCondition(query)))
    .orderBy(...buildListOrder(scanned, query))
    .limit(query.limit);
  return rows.map(row => row.id);
}

async function findAllMatches(database: Queryable, query: SearchQuery): Promise<string[]> {
  const rows = await database
    .select({id: bookings.id})
    .from(bookingSearch)
    .innerJoin(bookings, eq(bookings.id, bookingSearch.bookingId))
    .where(
      and(buildSearchCondition(bookingSearch.searchText, query.q), buildFilterCondition(query)),
    );
  return rows.map(row => row.id);
}

/**
 * The trigram index is unordered, so it costs time in proportion to all matches. A common term
 * fills its page from a short ordered scan instead, and only a rare term goes to the index.
 */
export async function searchBookings(
  database: Queryable,
  query: SearchQuery,
): Promise<SearchMatches> {
  const countQuery = {...query, status: undefined, cursor: undefined, limit: MAX_COUNTED_MATCHES};
  if (query.date === undefined) {
    const pageIds = await scanForMatches(database, {...query, limit: query.limit + 1});
    if (pageIds.length > query.limit) {
      return {pageIds, countedIds: await scanForMatches(database, countQuery)};
    }
  }
  const ids = await findAllMatches(database, countQuery);
  return {pageIds: ids, countedIds: ids};
}
