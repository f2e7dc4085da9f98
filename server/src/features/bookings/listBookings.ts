import {and, count, type SQL} from 'drizzle-orm';
import type {Database} from '../../db/database.ts';
import {isAnyOf} from '../../db/isAnyOf.ts';
import {toPage, type Page} from '../../http/pagination.ts';
import type {StatusCounts} from './fieldSchemas.ts';
import {buildFilterCondition} from './filterCondition.ts';
import {getBookings} from './getBooking.ts';
import {buildCursorCondition, buildListOrder, getSortKey} from './listOrder.ts';
import type {BookingListQuery, BookingPage} from './listSchemas.ts';
import type {Booking} from './schemas.ts';
import {searchBookings} from './searchBookings.ts';
import {bookings} from './tables.ts';

function buildIdCondition(ids: string[] | undefined): SQL | undefined {
  return ids && isAnyOf(bookings.id, ids);
}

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

async function getPage(
  database: Database,
  query: BookingListQuery,
  matchIds: string[] | undefined,
): Promise<Page<Booking>> {
  const {id, deliveryDate, windowStart, ref} = bookings;
  const rows = await database
    .select({id, deliveryDate, windowStart, ref})
    .from(bookings)
    .where(
      and(
        buildFilterCondition(query),
        buildCursorCondition(bookings, query),
        buildIdCondition(matchIds),
      ),
    )
    .orderBy(...buildListOrder(bookings, query))
    .limit(query.limit + 1);
  const {items, nextCursor} = toPage(rows, query.limit, getSortKey);
  const bookingIds = items.map(item => item.id);
  return {items: await getBookings(database, bookingIds), nextCursor};
}

export async function listBookings(
  database: Database,
  query: BookingListQuery,
): Promise<BookingPage> {
  const matches = query.q ? await searchBookings(database, {...query, q: query.q}) : undefined;
  const countCondition = and(
    buildFilterCondition({...query, status: undefined}),
    buildIdCondition(matches?.countedIds),
  );
  const [page, statusCounts] = await Promise.all([
    getPage(database, query, matches?.pageIds),
    countByStatus(database, countCondition),
  ]);
  return {...page, statusCounts};
}
