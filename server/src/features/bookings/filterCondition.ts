import {and, eq, gte, inArray, lte, sql, type SQL} from 'drizzle-orm';
import {routeStops} from '../routes/tables.ts';
import type {BookingFilters} from './listSchemas.ts';
import {bookingEvents, bookings} from './tables.ts';

const hasStop = sql`exists (select from ${routeStops} where ${routeStops.bookingId} = ${bookings.id})`;

export function buildIfSet<Value>(
  value: Value | undefined,
  build: (value: Value) => SQL,
): SQL | undefined {
  return value === undefined ? undefined : build(value);
}

function buildEventCondition({actorId, eventType, date}: BookingFilters): SQL | undefined {
  const condition = and(
    buildIfSet(actorId, id => eq(bookingEvents.actorId, id)),
    buildIfSet(eventType, type => eq(bookingEvents.type, type)),
  );
  // A day has fewer events than an actor has, and OFFSET 0 makes the planner start from the day.
  const offset = date ? sql`offset 0` : sql``;
  return (
    condition &&
    sql`exists (select from ${bookingEvents} where ${bookingEvents.bookingId} = ${bookings.id} and ${condition} ${offset})`
  );
}

/** Returns the condition on `bookings` for every filter except `q`. */
export function buildFilterCondition(filters: BookingFilters): SQL | undefined {
  return and(
    buildIfSet(filters.date, date => eq(bookings.deliveryDate, date)),
    buildIfSet(filters.from, date => gte(bookings.deliveryDate, date)),
    buildIfSet(filters.to, date => lte(bookings.deliveryDate, date)),
    buildIfSet(filters.status, statuses => inArray(bookings.status, statuses)),
    buildIfSet(filters.driverId, ids => inArray(bookings.driverId, ids)),
    buildIfSet(filters.vehicleId, ids => inArray(bookings.vehicleId, ids)),
    buildIfSet(filters.paymentType, types => inArray(bookings.paymentType, types)),
    buildIfSet(filters.jobType, types => inArray(bookings.jobType, types)),
    buildIfSet(filters.kind, kind => eq(bookings.kind, kind)),
    buildIfSet(filters.customerId, id => eq(bookings.customerId, id)),
    buildIfSet(filters.failedReason, reason => eq(bookings.failedReason, reason)),
    buildIfSet(filters.timeliness, timeliness => eq(bookings.timeliness, timeliness)),
    buildIfSet(filters.feedbackRating, rating => eq(bookings.feedbackRating, rating)),
    buildIfSet(filters.isUnrouted, isUnrouted => (isUnrouted ? sql`not ${hasStop}` : hasStop)),
    buildEventCondition(filters),
  );
}
