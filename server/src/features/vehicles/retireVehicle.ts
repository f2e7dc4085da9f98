import {and, eq, gte, inArray} from 'drizzle-orm';
import {lockAssignments} from '../../db/lockAssignments.ts';
import type {Dependencies} from '../../dependencies.ts';
import {toBusinessDate} from '../../lib/businessTime.ts';
import {UNFINISHED_STATUSES} from '../bookings/fieldSchemas.ts';
import {bookings} from '../bookings/tables.ts';
import {routes} from '../routes/tables.ts';
import {vehicleErrors} from './errors.ts';
import {lockActiveVehicle} from './lockActiveVehicle.ts';
import {vehicles, vehicleStates} from './tables.ts';

/** Frees the driver and the rego, and keeps the history. A trigger revokes the tracker token. */
export async function retireVehicle({database, clock}: Dependencies, id: string): Promise<void> {
  await database.transaction(async transaction => {
    await lockAssignments(transaction);
    await lockActiveVehicle(transaction, id);
    const bookingCount = await transaction.$count(
      bookings,
      and(eq(bookings.vehicleId, id), inArray(bookings.status, UNFINISHED_STATUSES)),
    );
    if (bookingCount > 0) {
      throw vehicleErrors.create(
        'vehicle_has_bookings',
        `Vehicle ${id} has ${bookingCount} unfinished bookings`,
      );
    }
    await transaction
      .update(vehicles)
      .set({active: false, driverId: null})
      .where(eq(vehicles.id, id));
    await transaction.delete(vehicleStates).where(eq(vehicleStates.vehicleId, id));
    await transaction
      .update(routes)
      .set({vehicleId: null})
      .where(and(eq(routes.vehicleId, id), gte(routes.date, toBusinessDate(clock.now()))));
  });
}
