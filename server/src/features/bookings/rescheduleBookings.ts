import type {Transaction} from '../../db/database.ts';
import {partitionBookings, updateEligibleBookings} from './bulkChange.ts';
import type {BulkRescheduleInput, ChangeResult} from './bulkSchemas.ts';
import type {ChangeContext} from './insertBookingEvents.ts';

/** Moves pending and assigned bookings to `deliveryDate`. Each keeps its driver. */
export async function rescheduleBookings(
  transaction: Transaction,
  context: ChangeContext,
  {bookingIds, deliveryDate}: BulkRescheduleInput,
): Promise<ChangeResult> {
  const partition = await partitionBookings(transaction, bookingIds, booking => {
    if (booking.status !== 'pending' && booking.status !== 'assigned') {
      return `already_${booking.status}`;
    }
    return booking.deliveryDate === deliveryDate ? 'same_date' : null;
  });
  return updateEligibleBookings(transaction, context, partition, {
    values: {deliveryDate},
    buildEvent: booking => ({
      type: 'rescheduled',
      detail: {fromDate: booking.deliveryDate, toDate: deliveryDate},
    }),
  });
}
