import {sql} from 'drizzle-orm';
import type {Transaction} from '../../db/database.ts';
import {partitionBookings, updateEligibleBookings} from './bulkChange.ts';
import type {BulkAssignInput, ChangeResult} from './bulkSchemas.ts';
import {checkCapacity} from './checkCapacity.ts';
import {bookingErrors} from './errors.ts';
import type {ChangeContext} from './insertBookingEvents.ts';
import {listAssignableDrivers} from './listAssignableDrivers.ts';
import {isFinalStatus} from './statusTransitions.ts';
import {bookings} from './tables.ts';

/**
 * Gives the unfinished bookings to a driver and that driver's vehicle, after checking its capacity.
 * The caller holds the assignment lock and synchronises routes.
 */
export async function assignBookings(
  transaction: Transaction,
  context: ChangeContext,
  {bookingIds, driverId, overrideCapacity}: BulkAssignInput,
): Promise<ChangeResult> {
  const [driver] = await listAssignableDrivers(transaction, driverId);
  if (!driver) {
    throw bookingErrors.create(
      'driver_unavailable',
      `driverId ${driverId} is not an active driver`,
      {
        field: 'driverId',
      },
    );
  }
  const vehicleId = driver.vehicle?.id ?? null;

  const partition = await partitionBookings(transaction, bookingIds, booking => {
    if (isFinalStatus(booking.status)) {
      return `already_${booking.status}`;
    }
    return booking.driverId === driverId && booking.vehicleId === vehicleId ? 'same_driver' : null;
  });
  const overloads = await checkCapacity(transaction, {
    driverId,
    dates: partition.eligible.map(booking => booking.deliveryDate),
    addedBookingIds: partition.eligible.map(booking => booking.id),
    overrideCapacity,
  });

  return updateEligibleBookings(transaction, context, partition, {
    values: {
      driverId,
      vehicleId,
      status: sql`case ${bookings.status} when 'pending' then 'assigned' else ${bookings.status} end`,
    },
    buildEvent: ({deliveryDate, driverId: previousDriverId, driverName: previousDriverName}) => ({
      type: 'assigned',
      detail: {
        driverId,
        driverName: driver.name,
        ...(previousDriverName !== null && previousDriverId !== driverId && {previousDriverName}),
        ...(overloads.some(load => load.date === deliveryDate) && {overrideCapacity: true}),
      },
    }),
  });
}
