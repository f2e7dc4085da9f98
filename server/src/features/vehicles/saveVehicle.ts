import {randomUUID} from 'node:crypto';
import {and, eq, gte, inArray} from 'drizzle-orm';
import {getViolatedConstraint, type Transaction} from '../../db/database.ts';
import {lockAssignments} from '../../db/lockAssignments.ts';
import type {Dependencies} from '../../dependencies.ts';
import {assertUnchanged} from '../../http/commonErrors.ts';
import {toBusinessDate} from '../../lib/businessTime.ts';
import {UNFINISHED_STATUSES} from '../bookings/fieldSchemas.ts';
import {bookings} from '../bookings/tables.ts';
import {drivers} from '../drivers/tables.ts';
import {routes} from '../routes/tables.ts';
import {vehicleErrors} from './errors.ts';
import {getVehicle} from './listVehicles.ts';
import {lockActiveVehicle} from './lockActiveVehicle.ts';
import type {NewVehicle, Vehicle, VehicleUpdate} from './schemas.ts';
import {vehicles} from './tables.ts';

function rethrowAsFieldError(error: unknown): never {
  const constraint = getViolatedConstraint(error);
  if (constraint === 'vehicles_rego_unique') {
    throw vehicleErrors.create('rego_in_use', 'rego belongs to another vehicle', {field: 'rego'});
  }
  if (constraint === 'vehicles_driver_unique') {
    throw vehicleErrors.create('driver_has_vehicle', 'driverId is set on another vehicle', {
      field: 'driverId',
    });
  }
  throw error;
}

async function assertDriverIsActive(transaction: Transaction, driverId: string): Promise<void> {
  if ((await transaction.$count(drivers, and(eq(drivers.id, driverId), drivers.active))) === 0) {
    throw vehicleErrors.create(
      'vehicle_driver_removed',
      `Driver ${driverId} is unknown or removed`,
      {
        field: 'driverId',
      },
    );
  }
}

/** Sets `vehicleId` on the driver's unfinished bookings, and on their routes from today on. */
async function moveDriverWork(
  transaction: Transaction,
  driverId: string,
  vehicleId: string | null,
  now: Date,
): Promise<void> {
  await transaction
    .update(bookings)
    .set({vehicleId})
    .where(and(eq(bookings.driverId, driverId), inArray(bookings.status, UNFINISHED_STATUSES)));
  await transaction
    .update(routes)
    .set({vehicleId})
    .where(and(eq(routes.driverId, driverId), gte(routes.date, toBusinessDate(now))));
}

/** Creates a vehicle. A retry with the same `id` returns the existing one. */
export async function createVehicle(
  dependencies: Dependencies,
  input: NewVehicle,
): Promise<Vehicle> {
  const id = input.id ?? randomUUID();
  await dependencies.database.transaction(async transaction => {
    await lockAssignments(transaction);
    if ((await transaction.$count(vehicles, eq(vehicles.id, id))) > 0) {
      return;
    }
    if (input.driverId) {
      await assertDriverIsActive(transaction, input.driverId);
    }
    await transaction
      .insert(vehicles)
      .values({...input, id})
      .catch(rethrowAsFieldError);
    if (input.driverId) {
      await moveDriverWork(transaction, input.driverId, id, dependencies.clock.now());
    }
  });
  return getVehicle(dependencies, id);
}

export async function updateVehicle(
  dependencies: Dependencies,
  id: string,
  {updatedAt, ...changes}: VehicleUpdate,
): Promise<Vehicle> {
  const now = dependencies.clock.now();
  await dependencies.database.transaction(async transaction => {
    await lockAssignments(transaction);
    const vehicle = await lockActiveVehicle(transaction, id);
    assertUnchanged(vehicle, updatedAt);

    const {driverId = vehicle.driverId} = changes;
    const isDriverChanged = driverId !== vehicle.driverId;
    if (isDriverChanged && vehicle.driverId) {
      await moveDriverWork(transaction, vehicle.driverId, null, now);
    }
    if (isDriverChanged && driverId) {
      await assertDriverIsActive(transaction, driverId);
      await moveDriverWork(transaction, driverId, id, now);
    }
    await transaction
      .update(vehicles)
      .set({...changes, driverId})
      .where(eq(vehicles.id, id))
      .catch(rethrowAsFieldError);
  });
  return getVehicle(dependencies, id);
}
