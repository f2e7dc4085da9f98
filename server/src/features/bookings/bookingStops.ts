import type {Address} from '../../http/schemas.ts';
import type {JobType} from './fieldSchemas.ts';
import type {BookingRow} from './tables.ts';

/** Time spent at a stop. */
export const SERVICE_MINUTES: Record<JobType, number> = {
  parcel: 5,
  pallet: 15,
  furniture: 20,
  removal: 60,
};

/** The primary stop is a delivery's drop-off or a collection's pickup. The window belongs to it. */
export function getPrimaryStopKind(booking: Pick<BookingRow, 'kind'>): 'pickup' | 'dropoff' {
  return booking.kind === 'delivery' ? 'dropoff' : 'pickup';
}

export function getPrimaryAddress(
  booking: Pick<BookingRow, 'kind' | 'pickupAddress' | 'dropoffAddress'>,
): Address {
  return booking[`${getPrimaryStopKind(booking)}Address`];
}
