import {and, eq, gte, lte, type SQL} from 'drizzle-orm';
import type {Queryable} from '../../db/database.ts';
import {buildFilterCondition, buildIfSet} from './filterCondition.ts';
import {buildCursorCondition, buildListOrder} from './listOrder.ts';
import {MAX_COUNTED_MATCHES, type BookingListQuery} from './listSchemas.ts';
import {buildSearchCondition} from './searchCondition.ts';
import {bookings, bookingSearch} from './tables.ts';

const SCANNED_ROW_COUNT = 20_000;

type SearchQuery = BookingListQuery & {q: string};

interface SearchMatches {
  /** Includes every booking of the requested page, and the one after it. */
  pageIds: string[];
  countedIds: string[];
}

function buildRangeCondition(query: SearchQuery): SQL | undefined {
  return and(
    buildIfSet(query.date ?? query.from, date => gte(bookingSearch.deliveryDate, date)),
    buildIfSet(query.date ?? query.to, date => lte(bookingSearch.deliveryDate, date)),
    buildCursorCondition(bookingSearch, query),
  );
}

/** `scan` reads the next SCANNED_ROW_COUNT rows in list order. `index` looks up every match. */
async function selectMatchIds(
  database: Queryable,
  query: SearchQuery,
  strategy: 'scan' | 'index',
): Promise<string[]> {
  const isScan = strategy === 'scan';
  const textCondition = isScan
    ? undefined
    : buildSearchCondition(bookingSearch.searchText, query.q);
  const orderedRows = database
    .select()
    .from(bookingSearch)
    .where(and(buildRangeCondition(query), textCondition))
    .orderBy(...buildListOrder(bookingSearch, query));
  const candidates = (isScan ? orderedRows.limit(SCANNED_ROW_COUNT) : orderedRows).as('candidates');

  const matches = database
    .select({id: bookings.id})
    .from(candidates)
    .innerJoin(bookings, eq(bookings.id, candidates.bookingId))
    .where(
      and(
        isScan ? buildSearchCondition(candidates.searchText, query.q) : undefined,
        buildFilterCondition(query),
      ),
    )
    .orderBy(...buildListOrder(candidates, query));
  const rows = await (query.date ? matches : matches.limit(MAX_COUNTED_MATCHES));
  return rows.map(row => row.id);
}

/**
 * The trigram index is unordered, so it costs time in proportion to all matches. A common term
 * fills its page from a short ordered scan instead, and only a rare term goes to the index.
 */
async function findMatchIds(database: Queryable, query: SearchQuery): Promise<string[]> {
  const ids = await selectMatchIds(database, query, 'scan');
  return ids.length > query.limit ? ids : selectMatchIds(database, query, 'index');
}

export async function searchBookings(
  database: Queryable,
  query: SearchQuery,
): Promise<SearchMatches> {
  const pageIds = await findMatchIds(database, query);
  if (!query.status && !query.cursor) {
    return {pageIds, countedIds: pageIds};
  }
  const countedIds = await findMatchIds(database, {...query, status: undefined, cursor: undefined});
  return {pageIds, countedIds};
}
