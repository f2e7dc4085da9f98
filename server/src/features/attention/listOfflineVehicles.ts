import {and, count, desc, eq, inArray, isNull, lt, or} from 'drizzle-orm';
import type {Database} from '../../db/database.ts';
import {toBusinessDate} from '../../lib/businessTime.ts';
import {getOnlineThreshold} from '../../lib/presence.ts';
import {bookings} from '../bookings/tables.ts';
import {drivers} from '../drivers/tables.ts';
import {vehicles, vehicleStates} from '../vehicles/tables.ts';
import type {Attention} from './schemas.ts';

/** Returns the offline vehicles that have unfinished bookings today, most bookings first. */
export async function listOfflineVehicles(
  database: Database,
  now: Date,
  limit: number,
): Promise<Attention['offline']> {
  const rows = await database
    .select({
      id: vehicles.id,
      rego: vehicles.rego,
      driver: {id: drivers.id, name: drivers.name, phone: drivers.phone},
      lastPingAt: vehicleStates.lastPingAt,
      bookingCount: count(),
    })
    .from(bookings)
    .innerJoin(vehicles, eq(vehicles.id, bookings.vehicleId))
    .leftJoin(vehicleStates, eq(vehicleStates.vehicleId, vehicles.id))
    .leftJoin(drivers, eq(drivers.id, vehicles.driverId))
    .where(
      and(
        eq(bookings.deliveryDate, toBusinessDate(now)),
        inArray(bookings.status, ['assigned', 'in_transit']),
        or(isNull(vehicleStates.lastPingAt), lt(vehicleStates.lastPingAt, getOnlineThreshold(now))),
      ),
    )
    .groupBy(vehicles.id, drivers.id, vehicleStates.vehicleId)
    .orderBy(desc(count()), vehicles.rego);
  return {count: rows.length, items: rows.slice(0, limit)};
}
