import type {Transaction} from '../../db/database.ts';
import {partitionBookings, updateEligibleBookings} from './bulkChange.ts';
import type {BulkSelection, ChangeResult} from './bulkSchemas.ts';
import type {ChangeContext} from './insertBookingEvents.ts';
import {getTransitionSkipReason} from './statusTransitions.ts';

/** Returns assigned bookings to pending. The caller holds the assignment lock and synchronises routes. */
export async function unassignBookings(
  transaction: Transaction,
  context: ChangeContext,
  {bookingIds}: BulkSelection,
): Promise<ChangeResult> {
  const partition = await partitionBookings(transaction, bookingIds, booking =>
    getTransitionSkipReason(booking.status, 'pending'),
  );
  return updateEligibleBookings(transaction, context, partition, {
    values: {status: 'pending', driverId: null, vehicleId: null},
    buildEvent: ({driverId, driverName}) => ({
      type: 'unassigned',
      detail: {driverId: driverId ?? undefined, driverName: driverName ?? undefined},
    }),
  });
}
