import {between, eq, sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import type {BookingStatus} from '../bookings/fieldSchemas.ts';
import {bookings} from '../bookings/tables.ts';
import type {DateRange} from './schemas.ts';

/** Every report selects by delivery date, so that it agrees with the calendar and the booking lists. */
export function isInRange({from, to}: DateRange): SQL {
  return between(bookings.deliveryDate, from, to);
}

export function countWhere(condition: SQLWrapper): SQL<number> {
  return sql`count(*) filter (where ${condition})`;
}

export function countStatus(status: BookingStatus): SQL<number> {
  return countWhere(eq(bookings.status, status));
}

export function sumWhere(value: SQLWrapper, condition: SQLWrapper): SQL<number> {
  return sql`coalesce(sum(${value}) filter (where ${condition}), 0)`;
}

/** Null when `denominator` is zero. */
export function calculateRatio(numerator: SQLWrapper, denominator: SQLWrapper): SQL<number | null> {
  return sql`(${numerator})::float8 / nullif(${denominator}, 0)`;
}
