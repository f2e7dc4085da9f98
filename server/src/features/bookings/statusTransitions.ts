import type {SkipReason} from './bulkSchemas.ts';
import type {BookingStatus} from './fieldSchemas.ts';

export const ALLOWED_STATUSES: Record<BookingStatus, BookingStatus[]> = {
  pending: ['assigned', 'cancelled'],
  assigned: ['pending', 'in_transit', 'cancelled'],
  in_transit: ['delivered', 'failed', 'cancelled'],
  delivered: [],
  failed: [],
  cancelled: [],
};

export function isFinalStatus(status: BookingStatus): boolean {
  return ALLOWED_STATUSES[status].length === 0;
}

/** Returns why a status change alone cannot move a booking to `nextStatus`, or null if it can. */
export function getTransitionSkipReason(
  status: BookingStatus,
  nextStatus: BookingStatus,
): SkipReason | null {
  if (status === nextStatus) {
    return `already_${status}`;
  }
  if (status === 'pending' && nextStatus !== 'cancelled') {
    return 'no_driver';
  }
  if (ALLOWED_STATUSES[status].includes(nextStatus)) {
    return null;
  }
  return status === 'assigned' ? 'not_in_transit' : `already_${status}`;
}
