import {and, count, sql, type SQL} from 'drizzle-orm';
import type {Database} from '../../db/database.ts';
import {toPage} from '../../http/pagination.ts';
import type {StatusCounts} from './fieldSchemas.ts';
import {buildFilterCondition} from './filterCondition.ts';
import {getBookings} from './getBooking.ts';
import {buildCursorCondition, buildListOrder, getSortKey} from './listOrder.ts';
import type {BookingListQuery, BookingPage} from './listSchemas.ts';
import {searchBookings} from './searchBookings.ts';
import {bookings} from './tables.ts';

function buildIdCondition(ids: string[] | undefined): SQL | undefined {
  return ids && sql`${bookings.id} = any(${sql.param(ids)})`;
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

export async function listBookings(
  database: Database,
  query: BookingListQuery,
): Promise<BookingPage> {
  const matches = query.q ? await searchBookings(database, {...query, q: query.q}) : undefined;
  const order = buildListOrder(bookings, query);
  const pageIds = database
    .select({id: bookings.id})
    .from(bookings)
    .where(
      and(
        buildFilterCondition(query),
        buildCursorCondition(bookings, query),
        buildIdCondition(matches?.pageIds),
      ),
    )
    .orderBy(...order)
    .limit(query.limit + 1);
  const countCondition = and(
    buildFilterCondition({...query, status: undefined}),
    buildIdCondition(matches?.countedIds),
  );

  const [rows, statusCounts] = await Promise.all([
    getBookings(database, pageIds, order),
    countByStatus(database, countCondition),
  ]);
  return {...toPage(rows, query.limit, getSortKey), statusCounts};
}
