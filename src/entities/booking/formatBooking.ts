import type {Address, Booking} from '@/shared/api/generated/api.schemas';
import {i18n} from '@/shared/i18n/i18n';
import {isInCurrentYear} from '@/shared/lib/businessTime';
import {formatDate} from '@/shared/lib/formatDate';
import {formatVolume, formatWeight} from '@/shared/lib/numbers';
import {joinParts} from '@/shared/lib/text';

/** Returns a delivery's drop-off or a collection's pickup. */
export function getPrimaryAddress(booking: Booking): Address {
  return booking.kind === 'delivery' ? booking.dropoffAddress : booking.pickupAddress;
}

/** Formats as Tue 12 Jan, or as 12 Jan 2026 in another year. */
export function formatBookingDate(date: string): string {
  return formatDate(date, isInCurrentYear(date) ? 'short' : 'dayMonthYear');
}

/** Formats as 2.4 m³ · 96 kg. A zero means that the measurement was not entered. */
export function formatSize(volumeM3: number, weightKg: number): string {
  const size = joinParts(
    volumeM3 > 0 && formatVolume(volumeM3),
    weightKg > 0 && formatWeight(weightKg),
  );
  return size || i18n.t('bookingTerms:noSize');
}

/** Formats Mia Thompson as Mia T. */
export function formatShortName(name: string): string {
  return name.replace(/\s(?:.*\s)?(\S)\S*$/u, ' $1.');
}
