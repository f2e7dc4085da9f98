import {eq, sql, type SQL} from 'drizzle-orm';
import type {Dependencies} from '../../dependencies.ts';
import {requireRecord} from '../../http/commonErrors.ts';
import {isOnline} from '../../lib/presence.ts';
import {driverPresence, drivers} from '../drivers/tables.ts';
import {toVehicleState} from '../tracking/toVehicleState.ts';
import type {Vehicle} from './schemas.ts';
import {vehicleRatings, vehicles, vehicleStates} from './tables.ts';

const meanRating = sql<number | null>`
  round(${vehicleRatings.ratingSum}::numeric / nullif(${vehicleRatings.ratingCount}, 0), 2)::float8`;

async function selectVehicles({database, clock}: Dependencies, condition: SQL): Promise<Vehicle[]> {
  const rows = await database
    .select({
      vehicle: vehicles,
      state: vehicleStates,
      driver: {id: drivers.id, name: drivers.name},
      driverLastSeen: driverPresence.lastSeen,
      rating: meanRating,
    })
    .from(vehicles)
    .leftJoin(vehicleStates, eq(vehicleStates.vehicleId, vehicles.id))
    .leftJoin(vehicleRatings, eq(vehicleRatings.vehicleId, vehicles.id))
    .leftJoin(drivers, eq(drivers.id, vehicles.driverId))
    .leftJoin(driverPresence, eq(driverPresence.driverId, vehicles.driverId))
    .where(condition)
    .orderBy(vehicles.rego);

  const now = clock.now();
  return rows.map(({vehicle, state, driver, driverLastSeen, rating}) => ({
    ...vehicle,
    ...toVehicleState(state, now),
    driver: driver && {...driver, online: isOnline(driverLastSeen, now)},
    rating,
  }));
}

export function listVehicles(dependencies: Dependencies): Promise<Vehicle[]> {
  return selectVehicles(dependencies, eq(vehicles.active, true));
}

/** Also returns a retired vehicle, which past bookings still name. */
export async function getVehicle(dependencies: Dependencies, id: string): Promise<Vehicle> {
  const [vehicle] = await selectVehicles(dependencies, eq(vehicles.id, id));
  return requireRecord(vehicle, 'Vehicle', id);
}
