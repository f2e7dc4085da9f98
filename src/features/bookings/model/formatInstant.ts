import {formatBookingDate} from '@/entities/booking/formatBooking';
import {toBusinessDate, toBusinessTime} from '@/shared/lib/businessTime';

/** Formats as 16:20 on `impliedDate`, and as Mon 11 Jan, 16:20 on any other day. */
export function formatInstant(instant: string, impliedDate: string): string {
  const date = toBusinessDate(instant);
  const time = toBusinessTime(instant);
  return date === impliedDate ? time : `${formatBookingDate(date)}, ${time}`;
}
