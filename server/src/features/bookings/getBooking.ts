import {desc, eq, getTableColumns, inArray, sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import type {Queryable} from '../../db/database.ts';
import {requireRecord} from '../../http/commonErrors.ts';
import {customers} from '../customers/tables.ts';
import {drivers} from '../drivers/tables.ts';
import {routeStops} from '../routes/tables.ts';
import {vehicles} from '../vehicles/tables.ts';
import type {Booking} from './schemas.ts';
import {ALLOWED_STATUSES} from './statusTransitions.ts';
import {bookings} from './tables.ts';
import {bookingTimeliness} from './timeliness.ts';

/** Returns the bookings with `bookingIds`, which is a list or a subquery, and their related records. */
export async function getBookings(
  database: Queryable,
  bookingIds: string[] | SQLWrapper,
  order: SQL[] = [],
): Promise<Booking[]> {
  const isPrimaryStop = sql`(${routeStops.kind} = 'dropoff') = (${bookings.kind} = 'delivery')`;
  const stop = database
    .select()
    .from(routeStops)
    .where(eq(routeStops.bookingId, bookings.id))
    .orderBy(desc(isPrimaryStop))
    .limit(1)
    .as('stop');

  const rows = await database
    .select({
      ...getTableColumns(bookings),
      timeliness: bookingTimeliness,
      customer: getTableColumns(customers),
      driver: {id: drivers.id, name: drivers.name, phone: drivers.phone, active: drivers.active},
      vehicle: {id: vehicles.id, rego: vehicles.rego},
      route: {id: stop.routeId, stopSeq: stop.seq, eta: stop.eta, liveEta: stop.liveEta},
      stopCount: database.$count(routeStops, eq(routeStops.routeId, stop.routeId)),
    })
    .from(bookings)
    .innerJoin(customers, eq(customers.id, bookings.customerId))
    .leftJoin(drivers, eq(drivers.id, bookings.driverId))
    .leftJoin(vehicles, eq(vehicles.id, bookings.vehicleId))
    .leftJoinLateral(stop, sql`true`)
    .where(inArray(bookings.id, bookingIds))
    .orderBy(...order);

  return rows.map(({route, stopCount, ...row}) => ({
    ...row,
    route: route && {...route, stopCount},
    allowedStatuses: ALLOWED_STATUSES[row.status],
  }));
}

export async function getBooking(database: Queryable, bookingId: string): Promise<Booking> {
  const [booking] = await getBookings(database, [bookingId]);
  return requireRecord(booking, 'Booking', bookingId);
}
