import {and, eq, inArray} from 'drizzle-orm';
import {uniq} from 'es-toolkit';
import type {Queryable} from '../../db/database.ts';
import {requireRecord} from '../../http/commonErrors.ts';
import {drivers} from '../drivers/tables.ts';
import {routeErrors} from './errors.ts';
import {loadStopBookings} from './loadRoutes.ts';
import {
  getStopBookings,
  isBookingFinished,
  type PlannedStop,
  type RoutePlan,
  type StopBooking,
} from './routePlan.ts';
import {findInvertedPairs} from './stopOrder.ts';
import {routeStops} from './tables.ts';

export const MAX_BOOKING_COUNT = 200;
export const MAX_STOP_COUNT = 400;

type Crew = Pick<RoutePlan, 'driverId' | 'jockeyId'>;

export function assertValidStops(stops: PlannedStop[]): void {
  if (stops.length > MAX_STOP_COUNT || getStopBookings(stops).length > MAX_BOOKING_COUNT) {
    throw routeErrors.create(
      'route_too_large',
      `A route has at most ${MAX_BOOKING_COUNT} bookings and ${MAX_STOP_COUNT} stops`,
    );
  }
  const [invertedPair] = findInvertedPairs(stops);
  if (invertedPair) {
    const {ref} = invertedPair.booking;
    throw routeErrors.create('pickup_after_dropoff', `The drop-off of ${ref} precedes its pickup`, {
      extensions: {subject: ref},
    });
  }
}

/** Checks only the members that differ from `currentCrew`, since a past route keeps a removed driver. */
export async function assertValidCrew(
  database: Queryable,
  crew: Crew,
  currentCrew?: Crew,
): Promise<void> {
  if (crew.jockeyId !== null && crew.jockeyId === crew.driverId) {
    throw routeErrors.create('jockey_is_driver', 'jockeyId equals driverId', {field: 'jockeyId'});
  }
  for (const field of ['driverId', 'jockeyId'] as const) {
    const id = crew[field];
    if (id === null || id === currentCrew?.[field]) {
      continue;
    }
    if ((await database.$count(drivers, and(eq(drivers.id, id), eq(drivers.active, true)))) === 0) {
      throw routeErrors.create(
        'crew_member_unavailable',
        `${field} ${id} is not an active driver`,
        {
          field,
        },
      );
    }
  }
}

function assertRoutable(booking: StopBooking, date: string, isRouted: boolean): void {
  const {ref, status, deliveryDate} = booking;
  const context = {extensions: {subject: ref}};
  if (isBookingFinished(booking)) {
    throw routeErrors.create('booking_not_routable', `${ref} is ${status}`, context);
  }
  if (isRouted) {
    throw routeErrors.create('booking_already_routed', `${ref} is already on a route`, context);
  }
  if (deliveryDate !== date) {
    const detail = `${ref} has deliveryDate ${deliveryDate}, but the route's date is ${date}`;
    throw routeErrors.create('booking_on_other_date', detail, context);
  }
}

/** Returns the bookings, or throws an error that names the first one that cannot join a route on `date`. */
export async function loadRoutableBookings(
  database: Queryable,
  bookingIds: string[],
  date: string,
): Promise<StopBooking[]> {
  const bookingsById = await loadStopBookings(database, bookingIds);
  const existingStops = await database
    .select({bookingId: routeStops.bookingId})
    .from(routeStops)
    .where(inArray(routeStops.bookingId, bookingIds));
  const routedIds = new Set(existingStops.map(stop => stop.bookingId));
  return uniq(bookingIds).map(id => {
    const booking = requireRecord(bookingsById.get(id), 'Booking', id);
    assertRoutable(booking, date, routedIds.has(id));
    return booking;
  });
}
