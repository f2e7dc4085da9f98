import {lt} from 'drizzle-orm';
import type {Queryable} from '../../db/database.ts';
import {driverPresence} from '../drivers/tables.ts';

export async function recordHeartbeat(
  database: Queryable,
  driverId: string,
  lastSeen: Date,
): Promise<void> {
  await database
    .insert(driverPresence)
    .values({driverId, lastSeen})
    .onConflictDoUpdate({
      target: driverPresence.driverId,
      set: {lastSeen},
      setWhere: lt(driverPresence.lastSeen, lastSeen),
    });
}
