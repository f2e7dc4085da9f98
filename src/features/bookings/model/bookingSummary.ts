import {sumBy} from 'es-toolkit';
import {formatSize} from '@/entities/booking/formatBooking';
import type {Booking} from '@/shared/api/generated/api.schemas';
import {i18n} from '@/shared/i18n/i18n';

export function getBookingIds(bookings: Booking[]): string[] {
  return bookings.map(booking => booking.id);
}

/** Names one booking by its reference, and several by their number. */
export function formatSubject(bookings: Booking[]): string {
  return i18n.t('bookings:subject', {count: bookings.length, ref: bookings[0]?.ref ?? ''});
}

export function formatTotalSize(bookings: Booking[]): string {
  return formatSize(
    sumBy(bookings, booking => booking.totalVolumeM3),
    sumBy(bookings, booking => booking.totalWeightKg),
  );
}
