import {sumBy} from 'es-toolkit';
import {BookingStatus, type StatusCounts} from '@/shared/api/generated/api.schemas';
import type {Tone} from '@/shared/theme/palettes';

export const STATUS_TONES: Record<BookingStatus, Tone> = {
  pending: 'warning',
  assigned: 'information',
  in_transit: 'transit',
  delivered: 'success',
  failed: 'danger',
  cancelled: 'neutral',
};

export const UNFINISHED_STATUSES: BookingStatus[] = ['pending', 'assigned', 'in_transit'];

export function isFinalStatus(status: BookingStatus): boolean {
  return !UNFINISHED_STATUSES.includes(status);
}

export function sumStatusCounts(
  counts: StatusCounts,
  statuses: BookingStatus[] = Object.values(BookingStatus),
): number {
  return sumBy(statuses, status => counts[status]);
}
