import {and, eq} from 'drizzle-orm';
import type {Queryable} from '../../db/database.ts';
import {driverPresence, drivers} from '../drivers/tables.ts';
import {vehicles} from '../vehicles/tables.ts';
import type {VehicleLimits} from './capacitySchemas.ts';

export interface AssignableDriver {
  id: string;
  name: string;
  lastSeen: Date | null;
  vehicle: VehicleLimits | null;
}

/** Returns the active drivers by name, or only the one with `driverId`. */
export function listAssignableDrivers(
  database: Queryable,
  driverId?: string,
): Promise<AssignableDriver[]> {
  return database
    .select({
      id: drivers.id,
      name: drivers.name,
      lastSeen: driverPresence.lastSeen,
      vehicle: {
        id: vehicles.id,
        rego: vehicles.rego,
        capacityM3: vehicles.capacityM3,
        maxWeightKg: vehicles.maxWeightKg,
        maxStops: vehicles.maxStops,
      },
    })
    .from(drivers)
    .leftJoin(vehicles, and(eq(vehicles.driverId, drivers.id), eq(vehicles.active, true)))
    .leftJoin(driverPresence, eq(driverPresence.driverId, drivers.id))
    .where(and(eq(drivers.active, true), driverId ? eq(drivers.id, driverId) : undefined))
    .orderBy(drivers.name);
}
