import type {JobItem, NewBooking, QuoteRequest} from '@/shared/api/generated/api.schemas';
import {parseMoney} from '@/shared/lib/money';
import {parseDecimal} from '@/shared/lib/numbers';
import {getPaymentType, type BookingFormValues} from './formValues';

export function toJobItems(items: BookingFormValues['items']): JobItem[] {
  return items.map(item => ({
    description: item.description.trim(),
    qty: parseDecimal(item.qty) ?? 0,
    weightKg: parseDecimal(item.weightKg) ?? 0,
    volumeM3: parseDecimal(item.volumeM3) ?? 0,
  }));
}

export function toQuoteRequest(values: BookingFormValues): QuoteRequest {
  const {customerId, kind, useWarehouse, pickupAddress, dropoffAddress, items} = values;
  return {customerId, kind, useWarehouse, pickupAddress, dropoffAddress, items: toJobItems(items)};
}

/** `rate` is the quoted amount of a business booking, and null for any other. */
export function toBookingFields(values: BookingFormValues, rate: number | null): NewBooking {
  const paymentType = getPaymentType(values.paymentType, rate !== null);
  const amount = rate ?? parseMoney(values.amount);
  return {
    ...toQuoteRequest(values),
    contactName: values.contactName.trim() || null,
    contactPhone: values.contactPhone.trim() || null,
    notes: values.notes.trim() || null,
    jobType: values.jobType,
    shippingLabel: values.shippingLabel,
    paymentType,
    amount,
    codAmount: paymentType === 'cod' ? (parseMoney(values.codAmount) ?? amount) : null,
    deliveryDate: values.deliveryDate,
    windowStart: values.windowStart,
    windowEnd: values.windowEnd,
  };
}
