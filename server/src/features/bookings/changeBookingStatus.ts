import type {Transaction} from '../../db/database.ts';
import {partitionBookings, updateEligibleBookings} from './bulkChange.ts';
import type {BulkStatusInput, ChangeResult} from './bulkSchemas.ts';
import {bookingErrors} from './errors.ts';
import type {BookingEventDetail} from './eventSchemas.ts';
import type {ChangeContext} from './insertBookingEvents.ts';
import {getTransitionSkipReason} from './statusTransitions.ts';
import type {BookingRow} from './tables.ts';
import {unassignBookings} from './unassignBookings.ts';

interface Outcome {
  values?: Partial<Pick<BookingRow, 'deliveredAt' | 'failedReason' | 'failedNote'>>;
  detail?: BookingEventDetail;
}

/** Validates and returns what a delivered or failed booking stores beside its status. */
function getOutcome(
  {status, deliveredAt, failedReason, failedNote}: BulkStatusInput,
  now: Date,
): Outcome {
  if (status === 'delivered') {
    if (deliveredAt && deliveredAt > now) {
      throw bookingErrors.create(
        'delivered_at_in_future',
        `deliveredAt ${deliveredAt.toISOString()} is after ${now.toISOString()}`,
        {field: 'deliveredAt'},
      );
    }
    return {
      values: {deliveredAt: deliveredAt ?? now},
      detail: {deliveredAt: deliveredAt?.toISOString()},
    };
  }
  if (status === 'failed') {
    if (!failedReason) {
      throw bookingErrors.create('failed_reason_required', 'status failed requires failedReason', {
        field: 'failedReason',
      });
    }
    const failure = {failedReason, failedNote: failedNote || undefined};
    return {values: failure, detail: failure};
  }
  return {};
}

/**
 * Moves the bookings to `input.status` where the transition is allowed.
 * The caller holds the assignment lock and synchronises routes.
 */
export async function changeBookingStatus(
  transaction: Transaction,
  context: ChangeContext,
  input: BulkStatusInput,
): Promise<ChangeResult> {
  const {bookingIds, status} = input;
  if (status === 'pending') {
    return unassignBookings(transaction, context, {bookingIds});
  }
  const outcome = getOutcome(input, context.at);
  const partition = await partitionBookings(transaction, bookingIds, booking =>
    getTransitionSkipReason(booking.status, status),
  );
  return updateEligibleBookings(transaction, context, partition, {
    values: {status, ...outcome.values},
    buildEvent: () => ({type: 'status', detail: {status, ...outcome.detail}}),
  });
}
