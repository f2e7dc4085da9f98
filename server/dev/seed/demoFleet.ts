import {and, eq, min} from 'drizzle-orm';
import type {Database} from '../../src/db/database.ts';
import {vehicles} from '../../src/features/vehicles/tables.ts';
import {createRandom} from './random.ts';

/** Indexes in rego order. The last three vehicles have no run today. */
const LATE_VEHICLE_INDEX = 1;
const OFFLINE_VEHICLE_INDEXES = [5, 10];

export interface DemoVehicle {
  id: string;
  driverId: string | null;
  isLate: boolean;
  isOffline: boolean;
  batteryPct: number;
}

/** Returns the seed's vehicles, and no vehicle that a user added, each with its part in the demo. */
export async function listDemoVehicles(database: Database): Promise<DemoVehicle[]> {
  // The seed inserts its vehicles first, in one statement.
  const seededAt = database.select({seededAt: min(vehicles.createdAt)}).from(vehicles);
  const rows = await database
    .select()
    .from(vehicles)
    .where(and(vehicles.active, eq(vehicles.createdAt, seededAt)))
    .orderBy(vehicles.rego);
  return rows.map(({id, driverId, rego}, index) => {
    const isOffline = OFFLINE_VEHICLE_INDEXES.includes(index);
    const batteryPct = isOffline ? 2 : createRandom(rego).getInteger(35, 98);
    return {id, driverId, isLate: index === LATE_VEHICLE_INDEX, isOffline, batteryPct};
  });
}
