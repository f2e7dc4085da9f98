import {and, eq} from 'drizzle-orm';
import type {Transaction} from '../../db/database.ts';
import {requireRecord} from '../../http/commonErrors.ts';
import {vehicles} from './tables.ts';

/** Returns the vehicle under a row lock, or throws 404 if it is unknown or retired. */
export async function lockActiveVehicle(
  transaction: Transaction,
  id: string,
): Promise<typeof vehicles.$inferSelect> {
  const [vehicle] = await transaction
    .select()
    .from(vehicles)
    .where(and(eq(vehicles.id, id), vehicles.active))
    .for('no key update');
  return requireRecord(vehicle, 'Vehicle', id);
}
