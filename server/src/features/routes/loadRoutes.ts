import {eq, getTableColumns} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {groupBy, pick} from 'es-toolkit';
import type {Queryable} from '../../db/database.ts';
import {isAnyOf} from '../../db/isAnyOf.ts';
import {requireRecord} from '../../http/commonErrors.ts';
import {bookings} from '../bookings/tables.ts';
import {customers} from '../customers/tables.ts';
import {drivers} from '../drivers/tables.ts';
import {vehicles} from '../vehicles/tables.ts';
import {STOP_BOOKING_FIELDS, type StopBooking} from './routePlan.ts';
import type {Route} from './schemas.ts';
import {routes, routeStops} from './tables.ts';

const jockeys = alias(drivers, 'jockeys');
const bookingColumns = pick(getTableColumns(bookings), STOP_BOOKING_FIELDS);
const customerColumns = {customerName: customers.name, customerPhone: customers.phone};

export type StoredStop = typeof routeStops.$inferSelect & {booking: StopBooking | null};

export type StoredRoute = typeof routes.$inferSelect &
  Pick<Route, 'driver' | 'jockey' | 'vehicle'> & {stops: StoredStop[]};

/** Returns the bookings among `bookingIds` that exist, by id. */
export async function loadStopBookings(
  database: Queryable,
  bookingIds: string[],
): Promise<Map<string, StopBooking>> {
  const rows = await database
    .select({...bookingColumns, ...customerColumns})
    .from(bookings)
    .innerJoin(customers, eq(customers.id, bookings.customerId))
    .where(isAnyOf(bookings.id, bookingIds));
  return new Map(rows.map(row => [row.id, row]));
}

/** The two stops of a booking share one `booking` object. */
async function loadStops(database: Queryable, routeIds: string[]): Promise<StoredStop[]> {
  const rows = await database
    .select({stop: routeStops, booking: bookingColumns, customer: customerColumns})
    .from(routeStops)
    .leftJoin(bookings, eq(bookings.id, routeStops.bookingId))
    .leftJoin(customers, eq(customers.id, bookings.customerId))
    .where(isAnyOf(routeStops.routeId, routeIds))
    .orderBy(routeStops.seq);
  const bookingsById = new Map(
    rows.map(({stop, booking, customer}) => [
      stop.bookingId,
      booking && customer && {...booking, ...customer},
    ]),
  );
  return rows.map(({stop}) => ({...stop, booking: bookingsById.get(stop.bookingId) ?? null}));
}

/** Returns the routes in order of start time. The query count does not depend on `routeIds`. */
export async function loadRoutes(database: Queryable, routeIds: string[]): Promise<StoredRoute[]> {
  if (routeIds.length === 0) {
    return [];
  }
  const rows = await database
    .select({
      route: routes,
      driver: {id: drivers.id, name: drivers.name},
      jockey: {id: jockeys.id, name: jockeys.name},
      vehicle: {id: vehicles.id, rego: vehicles.rego},
    })
    .from(routes)
    .leftJoin(drivers, eq(drivers.id, routes.driverId))
    .leftJoin(jockeys, eq(jockeys.id, routes.jockeyId))
    .leftJoin(vehicles, eq(vehicles.id, routes.vehicleId))
    .where(isAnyOf(routes.id, routeIds))
    .orderBy(routes.startTime, routes.id);
  const stopsByRouteId = groupBy(await loadStops(database, routeIds), stop => stop.routeId);
  return rows.map(({route, ...crew}) => ({
    ...route,
    ...crew,
    stops: stopsByRouteId[route.id] ?? [],
  }));
}

/** Throws 404 if the route does not exist. */
export async function loadRoute(database: Queryable, routeId: string): Promise<StoredRoute> {
  const [route] = await loadRoutes(database, [routeId]);
  return requireRecord(route, 'Route', routeId);
}
