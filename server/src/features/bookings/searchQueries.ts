import {and, eq, gte, lte, sql, type SQL} from 'drizzle-orm';
import {omit} from 'es-toolkit';
import type {Queryable} from '../../db/database.ts';
import {buildFilterCondition, buildIfSet} from './filterCondition.ts';
import {buildCursorCondition, buildListOrder, type ListEntry} from './listOrder.ts';
import type {BookingListQuery} from './listSchemas.ts';
import {buildReferenceCondition} from './searchCondition.ts';
import {bookings, bookingSearch, buildMonthStart} from './tables.ts';

export type SearchQuery = BookingListQuery & {q: string; date: undefined};

const SCANNED_ROW_COUNT = 4000;
/** The length of `RB-` and one digit, as in `booking_search_ref_start_index`. */
const REF_START_LENGTH = 4;

function buildRangeCondition(query: SearchQuery): SQL | undefined {
  return and(
    buildIfSet(query.from, date => gte(bookingSearch.deliveryDate, date)),
    buildIfSet(query.to, date => lte(bookingSearch.deliveryDate, date)),
    buildCursorCondition(bookingSearch, query),
  );
}

/** Applies the filters that only `bookings` has. */
export function buildBookingCondition(query: SearchQuery): SQL | undefined {
  const condition = buildFilterCondition(omit(query, ['from', 'to']));
  return (
    condition &&
    sql`exists (select from ${bookings} where ${bookings.id} = ${bookingSearch.bookingId} and ${condition})`
  );
}

/** Matches the month that is `monthOffset` months before that of `date`. */
export function buildMonthCondition(date: string, monthOffset: number): SQL {
  return eq(
    buildMonthStart(bookingSearch.deliveryDate),
    sql`${buildMonthStart(date)} - make_interval(months => ${monthOffset})`,
  );
}

function buildOrder(query: SearchQuery): SQL {
  return sql.join(buildListOrder(bookingSearch, query), sql`, `);
}

/** Returns the first `query.limit + 1` rows of `source` that meet `condition`, in list order. */
function selectEntries(
  database: Queryable,
  query: SearchQuery,
  source: SQL,
  condition?: SQL,
): Promise<ListEntry[]> {
  return database
    .select({
      id: sql<string>`booking_id`,
      deliveryDate: sql<string>`delivery_date`,
      windowStart: sql`window_start`.mapWith(bookingSearch.windowStart),
      ref: sql<string>`ref`,
    })
    .from(source)
    .where(condition)
    .orderBy(buildOrder(query))
    .limit(query.limit + 1);
}

/** Tests the next SCANNED_ROW_COUNT rows in list order. */
export function scanMatches(
  database: Queryable,
  query: SearchQuery,
  condition: SQL | undefined,
): Promise<ListEntry[]> {
  const nextRows = sql`(
    select * from ${bookingSearch}
    where ${buildRangeCondition(query) ?? sql`true`}
    order by ${buildOrder(query)}
    limit ${SCANNED_ROW_COUNT}
  ) as ${bookingSearch}`;
  return selectEntries(database, query, nextRows, and(condition, buildBookingCondition(query)));
}

/** Returns the date at which `scanMatches` stops, or null if it runs out of rows. */
export async function getLastScannedDate(
  database: Queryable,
  query: SearchQuery,
): Promise<string | null> {
  const [row] = await database
    .select({date: bookingSearch.deliveryDate})
    .from(bookingSearch)
    .where(buildRangeCondition(query))
    .orderBy(buildOrder(query))
    .offset(SCANNED_ROW_COUNT - 1)
    .limit(1);
  return row?.date ?? null;
}

/** Reads every match of `condition` from its index. OFFSET 0 keeps the planner from scanning in list order instead. */
export function lookUpMatches(
  database: Queryable,
  query: SearchQuery,
  condition: SQL | undefined,
): Promise<ListEntry[]> {
  const matchingRows = sql`(
    select booking_id, delivery_date, window_start, ref
    from ${bookingSearch}
    where ${and(condition, buildRangeCondition(query), buildBookingCondition(query))}
    offset 0
  ) as ${bookingSearch}`;
  return selectEntries(database, query, matchingRows);
}

/** A one-digit prefix matches a tenth of all bookings, so it has an index of its own, in list order. */
export function findReferenceMatches(
  database: Queryable,
  query: SearchQuery,
  prefix: string,
): Promise<ListEntry[]> {
  if (prefix.length > REF_START_LENGTH) {
    return lookUpMatches(database, query, buildReferenceCondition(prefix));
  }
  const hasPrefix = eq(sql`left(${bookingSearch.ref}, ${REF_START_LENGTH})`, prefix);
  const condition = and(hasPrefix, buildRangeCondition(query), buildBookingCondition(query));
  return selectEntries(database, query, sql`${bookingSearch}`, condition);
}
