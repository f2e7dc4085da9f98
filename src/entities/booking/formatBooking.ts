import type {Address, Booking} from '@/shared/api/generated/api.schemas';
import {getToday, parseDate} from '@/shared/lib/businessTime';
import {formatDate} from '@/shared/lib/formatDate';

/** Returns a delivery's drop-off or a collection's pickup. */
export function getPrimaryAddress(booking: Booking): Address {
  return booking.kind === 'delivery' ? booking.dropoffAddress : booking.pickupAddress;
}

/** Formats as Tue 12 Jan, or as 12 Jan 2026 in another year. */
export function formatBookingDate(date: string): string {
  const isCurrentYear = parseDate(date).year() === parseDate(getToday()).year();
  return formatDate(date, isCurrentYear ? 'short' : 'dayMonthYear');
}

/** Formats Mia Thompson as Mia T. */
export function formatShortName(name: string): string {
  return name.replace(/\s(?:.*\s)?(\S)\S*$/u, ' $1.');
}
