import type {Dependencies} from '../../dependencies.ts';
import {toMinuteOfDay} from '../../lib/businessTime.ts';
import type {BookingRow} from '../bookings/tables.ts';
import {bookingEditorErrors} from './errors.ts';
import {quoteBooking} from './quoteBooking.ts';
import {requireField} from './requireField.ts';
import type {BookingFields} from './schemas.ts';

const MIN_WINDOW_MINUTES = 30;

export type BookingValues = Pick<BookingRow, keyof BookingFields | 'distanceKm'>;

function assertValidWindow({windowStart, windowEnd}: BookingFields): void {
  if (toMinuteOfDay(windowEnd) - toMinuteOfDay(windowStart) < MIN_WINDOW_MINUTES) {
    throw bookingEditorErrors.create(
      'window_too_short',
      `windowEnd ${windowEnd} must be at least ${MIN_WINDOW_MINUTES} minutes after windowStart ${windowStart}`,
      {field: 'windowEnd'},
    );
  }
}

/** Checks the rules that span several fields, and returns the priced column values. */
export async function buildBookingValues(
  dependencies: Dependencies,
  fields: BookingFields,
  savedBooking?: BookingRow,
): Promise<BookingValues> {
  assertValidWindow(fields);
  const codAmount = fields.paymentType === 'cod' ? requireField(fields, 'codAmount') : null;
  const {ends, distanceKm, amount} = await quoteBooking(dependencies, fields, savedBooking);
  return {
    ...ends,
    distanceKm,
    customerId: fields.customerId,
    jobType: fields.jobType,
    items: fields.items,
    shippingLabel: fields.shippingLabel ?? false,
    paymentType: fields.paymentType,
    amount: amount ?? requireField(fields, 'amount'),
    codAmount,
    deliveryDate: fields.deliveryDate,
    windowStart: fields.windowStart,
    windowEnd: fields.windowEnd,
    notes: fields.notes || null,
    contactName: fields.contactName || null,
    contactPhone: fields.contactPhone ?? null,
  };
}
