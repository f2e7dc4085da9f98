import {array, boolean, mixed, object, string, type MixedSchema, type ObjectSchema} from 'yup';
import type {Address, BookingKind, JobType, PaymentType} from '@/shared/api/generated/api.schemas';
import {
  createMoneyRule,
  createNumberRule,
  createPhoneRule,
  createTextRule,
  requireValue,
} from '@/shared/forms/fieldRules';
import {i18n} from '@/shared/i18n/i18n';
import {getWarehouseEnd, type BookingFormValues} from './formValues';
import {isValidWindow} from './timeWindow';

export const MAX_ITEM_COUNT = 50;

function createAddressRule(end: 'pickup' | 'dropoff'): MixedSchema<Address | null> {
  return mixed<Address>()
    .defined()
    .nullable()
    .test('address', i18n.t('bookingForm:address.required'), (address, {parent}) => {
      const {kind, useWarehouse} = parent as BookingFormValues;
      return address !== null || (useWarehouse && getWarehouseEnd(kind) === end);
    });
}

/** Needs `isBusiness` in its context. A hidden field is not validated. */
export const bookingFormSchema: ObjectSchema<BookingFormValues> = object({
  kind: string<BookingKind>().defined(),
  customerId: string().required(i18n.t('bookingForm:customer.required')),
  useWarehouse: boolean().defined(),
  pickupAddress: createAddressRule('pickup'),
  dropoffAddress: createAddressRule('dropoff'),
  pickupSearchText: string().defined(),
  dropoffSearchText: string().defined(),
  contactName: createTextRule(),
  contactPhone: createPhoneRule(),
  notes: createTextRule(1000),
  jobType: string<JobType>().defined(),
  items: array(
    object({
      description: requireValue(createTextRule(), i18n.t('bookingForm:items.descriptionRequired')),
      qty: requireValue(createNumberRule({min: 1, max: 999, isInteger: true})),
      weightKg: createNumberRule({min: 0, max: 10_000}),
      volumeM3: createNumberRule({min: 0, max: 200}),
    }),
  ).defined(),
  shippingLabel: boolean().defined(),
  paymentType: string<PaymentType>().defined().nullable(),
  amount: string()
    .defined()
    .when('$isBusiness', {
      is: false,
      then: () => requireValue(createMoneyRule(), i18n.t('bookingForm:payment.priceRequired')),
    }),
  codAmount: string().defined().when('paymentType', {is: 'cod', then: createMoneyRule}),
  deliveryDate: string().defined(),
  windowStart: string().defined(),
  windowEnd: string()
    .defined()
    .test('window', i18n.t('errors:window_too_short'), (windowEnd, {parent}) =>
      isValidWindow((parent as BookingFormValues).windowStart, windowEnd),
    ),
});
