import type {Dependencies} from '../../dependencies.ts';
import type {BookingRow} from '../bookings/tables.ts';
import {assertValidWindow} from './assertValidWindow.ts';
import {quoteBooking} from './quoteBooking.ts';
import {requireField} from './requireField.ts';
import type {BookingFields} from './schemas.ts';

export type BookingValues = Pick<BookingRow, keyof BookingFields | 'distanceKm'>;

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
