import {and, count, gte, lt} from 'drizzle-orm';
import {range, sumBy} from 'es-toolkit';
import type {Queryable} from '../../db/database.ts';
import {addDays} from '../../lib/businessTime.ts';
import {bookings} from '../bookings/tables.ts';
import type {DayCounts} from './schemas.ts';

/** Counts the bookings of every status on each of `dayCount` days from `firstDate`. */
export async function listDayCounts(
  database: Queryable,
  firstDate: string,
  dayCount: number,
): Promise<DayCounts[]> {
  const groups = await database
    .select({
      date: bookings.deliveryDate,
      status: bookings.status,
      kind: bookings.kind,
      bookingCount: count(),
    })
    .from(bookings)
    .where(
      and(
        gte(bookings.deliveryDate, firstDate),
        lt(bookings.deliveryDate, addDays(firstDate, dayCount)),
      ),
    )
    .groupBy(bookings.deliveryDate, bookings.status, bookings.kind);

  return range(dayCount).map(offset => {
    const date = addDays(firstDate, offset);
    const dayGroups = groups.filter(group => group.date === date);
    const day = {
      date,
      bookingCount: sumBy(dayGroups, group => group.bookingCount),
      deliveryCount: 0,
      collectionCount: 0,
      statusCounts: {pending: 0, assigned: 0, in_transit: 0, delivered: 0, failed: 0, cancelled: 0},
    };
    for (const {status, kind, bookingCount} of dayGroups) {
      day.statusCounts[status] += bookingCount;
      day[`${kind}Count`] += bookingCount;
    }
    return day;
  });
}
