import {and, count, type SQL} from 'drizzle-orm';
import type {Database} from '../../db/database.ts';
import {isAnyOf} from '../../db/isAnyOf.ts';
import {toPage, type Page} from '../../http/pagination.ts';
import type {StatusCounts} from './fieldSchemas.ts';
import {buildFilterCondition} from './filterCondition.ts';
import {getBookings} from './getBooking.ts';
import {buildCursorCondition, buildListOrder, getSortKey, type ListEntry} from './listOrder.ts';
import type {BookingListQuery, BookingPage} from './listSchemas.ts';
import type {Booking} from './schemas.ts';
import {searchBookings} from './searchBookings.ts';
import {buildDaySearchCondition} from './searchCondition.ts';
import type {SearchQuery} from './searchQueries.ts';
import {bookings} from './tables.ts';

async function countByStatus(database: Database, condition?: SQL): Promise<StatusCounts> {
  const rows = await database
    .select({status: bookings.status, bookingCount: count()})
    .from(bookings)
    .where(condition)
    .groupBy(bookings.status);
  const counts = {pending: 0, assigned: 0, in_transit: 0, delivered: 0, failed: 0, cancelled: 0};
  for (const {status, bookingCount} of rows) {
    counts[status] = bookingCount;
  }
  return counts;
}

async function loadPage(
  database: Database,
  entries: ListEntry[],
  limit: number,
): Promise<Page<Booking>> {
  const {items, nextCursor} = toPage(entries, limit, getSortKey);
  const bookingIds = items.map(item => item.id);
  return {items: await getBookings(database, bookingIds), nextCursor};
}

async function getPage(
  database: Database,
  query: BookingListQuery,
  condition: SQL | undefined,
): Promise<Page<Booking>> {
  const {id, deliveryDate, windowStart, ref} = bookings;
  const entries = await database
    .select({id, deliveryDate, windowStart, ref})
    .from(bookings)
    .where(and(buildFilterCondition(query), buildCursorCondition(bookings, query), condition))
    .orderBy(...buildListOrder(bookings, query))
    .limit(query.limit + 1);
  return loadPage(database, entries, query.limit);
}

/** A search stops when its page is full, so only the matches that fit one page can be counted. */
async function countMatches(
  database: Database,
  query: SearchQuery,
  pageMatches: ListEntry[],
): Promise<StatusCounts | undefined> {
  if (query.cursor || pageMatches.length > query.limit) {
    return undefined;
  }
  const matches = query.status
    ? await searchBookings(database, {...query, status: undefined})
    : pageMatches;
  const bookingIds = matches.map(match => match.id);
  return matches.length <= query.limit
    ? countByStatus(database, isAnyOf(bookings.id, bookingIds))
    : undefined;
}

async function listMatches(database: Database, query: SearchQuery): Promise<BookingPage> {
  const matches = await searchBookings(database, query);
  const [page, statusCounts] = await Promise.all([
    loadPage(database, matches, query.limit),
    countMatches(database, query, matches),
  ]);
  return {...page, statusCounts};
}

export async function listBookings(
  database: Database,
  query: BookingListQuery,
): Promise<BookingPage> {
  const {q, date} = query;
  if (q && date === undefined) {
    return listMatches(database, {...query, q, date});
  }
  const searchCondition = q && date ? buildDaySearchCondition(q, date) : undefined;
  const [page, statusCounts] = await Promise.all([
    getPage(database, query, searchCondition),
    countByStatus(
      database,
      and(buildFilterCondition({...query, status: undefined}), searchCondition),
    ),
  ]);
  return {...page, statusCounts};
}
