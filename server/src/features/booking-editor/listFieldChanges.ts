import type {Queryable} from '../../db/database.ts';
import type {BookingEventDetail} from '../bookings/eventSchemas.ts';
import type {JobItem} from '../bookings/fieldSchemas.ts';
import {getCustomer} from '../customers/getCustomer.ts';
import type {BookingValues} from './buildBookingValues.ts';

export type FieldChange = NonNullable<BookingEventDetail['changes']>[number];

function describeItem({qty, description, weightKg, volumeM3}: JobItem): string {
  return `${qty} × ${description} (${weightKg} kg, ${volumeM3} m³)`;
}

function toTimelineValues(values: BookingValues): Record<string, FieldChange['to']> {
  return {
    kind: values.kind,
    pickupAddress: values.pickupAddress.text,
    dropoffAddress: values.dropoffAddress.text,
    contactName: values.contactName,
    contactPhone: values.contactPhone,
    notes: values.notes,
    jobType: values.jobType,
    items: values.items.map(describeItem).join(', '),
    shippingLabel: values.shippingLabel,
    window: `${values.windowStart}–${values.windowEnd}`,
    paymentType: values.paymentType,
    codAmount: values.codAmount,
    amount: values.amount,
  };
}

/** Returns the changes for an `edited` event. A change of date has its own event. */
export async function listFieldChanges(
  database: Queryable,
  before: BookingValues,
  after: BookingValues,
): Promise<FieldChange[]> {
  const previousValues = toTimelineValues(before);
  const changes = Object.entries(toTimelineValues(after))
    .map(([field, to]) => ({field, from: previousValues[field] ?? null, to}))
    .filter(({from, to}) => from !== to);
  if (before.customerId === after.customerId) {
    return changes;
  }
  const from = (await getCustomer(database, before.customerId)).name;
  const to = (await getCustomer(database, after.customerId)).name;
  return [{field: 'customer', from, to}, ...changes];
}
