import {sumBy} from 'es-toolkit';
import {BookingStatus, type Booking, type StatusCounts} from '@/shared/api/generated/api.schemas';
import {i18n} from '@/shared/i18n/i18n';
import {formatVolume, formatWeight} from '@/shared/lib/numbers';
import {joinParts} from '@/shared/lib/text';

export function getBookingIds(bookings: Booking[]): string[] {
  return bookings.map(booking => booking.id);
}

/** Names one booking by its reference, and several by their number. */
export function formatSubject(bookings: Booking[]): string {
  return i18n.t('bookings:subject', {count: bookings.length, ref: bookings[0]?.ref ?? ''});
}

export function formatTotalSize(bookings: Booking[]): string {
  return joinParts(
    formatVolume(sumBy(bookings, booking => booking.totalVolumeM3)),
    formatWeight(sumBy(bookings, booking => booking.totalWeightKg)),
  );
}

export function sumStatusCounts(
  counts: StatusCounts,
  statuses: BookingStatus[] = Object.values(BookingStatus),
): number {
  return sumBy(statuses, status => counts[status]);
}
