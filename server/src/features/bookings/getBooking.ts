import {desc, eq, getTableColumns, sql} from 'drizzle-orm';
import type {Queryable} from '../../db/database.ts';
import {memoizeByDatabase} from '../../db/memoizeByDatabase.ts';
import {requireRecord} from '../../http/commonErrors.ts';
import {customers} from '../customers/tables.ts';
import {drivers} from '../drivers/tables.ts';
import {routeStops} from '../routes/tables.ts';
import {vehicles} from '../vehicles/tables.ts';
import type {Booking} from './schemas.ts';
import {ALLOWED_STATUSES} from './statusTransitions.ts';
import {bookings} from './tables.ts';

/** Prepared, because building and planning this statement takes longer than running it. */
const getBookingStatement = memoizeByDatabase((database: Queryable) => {
  const isPrimaryStop = sql`(${routeStops.kind} = 'dropoff') = (${bookings.kind} = 'delivery')`;
  const stop = database
    .select()
    .from(routeStops)
    .where(eq(routeStops.bookingId, bookings.id))
    .orderBy(desc(isPrimaryStop))
    .limit(1)
    .as('stop');

  return database
    .select({
      ...getTableColumns(bookings),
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
    .where(sql`${bookings.id} = any(${sql.placeholder('bookingIds')})`)
    .orderBy(sql`array_position(${sql.placeholder('bookingIds')}, ${bookings.id})`)
    .prepare('get_bookings');
});

/** Returns the bookings with their related records, in the order of `bookingIds`. */
export async function getBookings(database: Queryable, bookingIds: string[]): Promise<Booking[]> {
  const rows = await getBookingStatement(database).execute({bookingIds});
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
