import {and, gte, like, lte, sql, type AnyColumn, type SQL} from 'drizzle-orm';
import {omit} from 'es-toolkit';
import type {Queryable} from '../../db/database.ts';
import {buildFilterCondition, buildIfSet} from './filterCondition.ts';
import {buildCursorCondition, buildListOrder} from './listOrder.ts';
import {MAX_COUNTED_MATCHES, type BookingListQuery} from './listSchemas.ts';
import {buildSearchCondition, parseReferencePrefix} from './searchCondition.ts';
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

/** Applies the filters that only `bookings` has. */
function buildBookingCondition(bookingId: AnyColumn, query: SearchQuery): SQL | undefined {
  const condition = buildFilterCondition(omit(query, ['date', 'from', 'to']));
  return (
    condition &&
    sql`exists (select from ${bookings} where ${bookings.id} = ${bookingId} and ${condition})`
  );
}

/** Looks for matches among the next SCANNED_ROW_COUNT rows in list order. */
async function scanMatchIds(database: Queryable, query: SearchQuery): Promise<string[]> {
  const candidates = database
    .select()
    .from(bookingSearch)
    .where(buildRangeCondition(query))
    .orderBy(...buildListOrder(bookingSearch, query))
    .limit(SCANNED_ROW_COUNT)
    .as('candidates');
  const matches = database
    .select({id: candidates.bookingId})
    .from(candidates)
    .where(
      and(
        buildSearchCondition(candidates.searchText, query.q),
        buildBookingCondition(candidates.bookingId, query),
      ),
    )
    .orderBy(...buildListOrder(candidates, query));
  const rows = await (query.date ? matches : matches.limit(MAX_COUNTED_MATCHES));
  return rows.map(row => row.id);
}

/** Looks up every match of `condition`. OFFSET 0 keeps the planner from scanning in list order instead. */
async function lookUpMatchIds(
  database: Queryable,
  query: SearchQuery,
  condition: SQL,
): Promise<string[]> {
  const bookingCondition = buildBookingCondition(bookingSearch.bookingId, query);
  const {rows} = await database.execute<{id: string}>(sql`
    select booking_id as id
    from (
      select booking_id, delivery_date, window_start, ref
      from ${bookingSearch}
      where ${and(condition, buildRangeCondition(query), bookingCondition)}
      offset 0
    ) as ${bookingSearch}
    order by ${sql.join(buildListOrder(bookingSearch, query), sql`, `)}
    limit ${query.date ? null : MAX_COUNTED_MATCHES}`);
  return rows.map(row => row.id);
}

/**
 * The trigram index is unordered, so it costs time in proportion to all matches. A common term
 * fills its page from a short ordered scan instead, and only a rare term goes to the index.
 */
async function findMatchIds(database: Queryable, query: SearchQuery): Promise<string[]> {
  const referencePrefix = parseReferencePrefix(query.q);
  if (referencePrefix !== null) {
    return lookUpMatchIds(database, query, like(bookingSearch.ref, `${referencePrefix}%`));
  }
  const ids = await scanMatchIds(database, query);
  if (ids.length > query.limit) {
    return ids;
  }
  return lookUpMatchIds(database, query, buildSearchCondition(bookingSearch.searchText, query.q));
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
