import {z} from 'zod';
import {
  addressSchema,
  centsSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantInputSchema,
  phoneSchema,
  timeSchema,
} from '../../http/schemas.ts';
import {
  bookingKindSchema,
  jobItemSchema,
  jobTypeSchema,
  paymentTypeSchema,
} from '../bookings/fieldSchemas.ts';
import {bookingSchema} from '../bookings/schemas.ts';

const MAX_ITEM_COUNT = 50;

/** The fields that the distance and the business rate depend on. */
const pricedFieldsSchema = z.object({
  customerId: idSchema,
  kind: bookingKindSchema,
  useWarehouse: z.boolean().nullish().meta({
    description: "Makes the depot a delivery's pickup or a collection's drop-off, whatever is sent",
  }),
  pickupAddress: addressSchema.nullish(),
  dropoffAddress: addressSchema.nullish(),
  items: z.array(jobItemSchema).min(1).max(MAX_ITEM_COUNT),
});

const bookingFieldsSchema = pricedFieldsSchema.extend({
  jobType: jobTypeSchema,
  shippingLabel: z.boolean().nullish(),
  paymentType: paymentTypeSchema,
  amount: centsSchema.nullish().meta({description: 'Ignored for a business, otherwise required'}),
  codAmount: centsSchema.nullish().meta({description: 'Required for COD, otherwise ignored'}),
  deliveryDate: dateSchema,
  windowStart: timeSchema,
  windowEnd: timeSchema,
  notes: createTextSchema(1000).nullish(),
  contactName: createTextSchema(120).nullish(),
  contactPhone: phoneSchema.nullish(),
});

export const newBookingSchema = bookingFieldsSchema
  .extend({id: idSchema.nullish()})
  .meta({id: 'NewBooking'});

export const bookingChangesSchema = bookingFieldsSchema
  .partial()
  .extend({updatedAt: instantInputSchema})
  .meta({id: 'BookingChanges'});

export const editedBookingSchema = bookingSchema
  .extend({wasRemovedFromRoute: z.boolean()})
  .meta({id: 'EditedBooking'});

export const quoteRequestSchema = pricedFieldsSchema
  .extend({bookingId: idSchema.nullish().meta({description: 'The booking that is being edited'})})
  .meta({id: 'QuoteRequest'});

const rateBreakdownSchema = z
  .object({
    rateCardName: z.string(),
    baseFee: z.int(),
    distanceKm: z.number(),
    perKm: z.int(),
    distanceCharge: z.int(),
    itemCount: z.int(),
    perItem: z.int(),
    itemCharge: z.int(),
    minCharge: z.int(),
    minChargeTopUp: z.int(),
    rounding: z.int(),
    total: z.int(),
  })
  .meta({id: 'RateBreakdown', description: 'The fee, charges, top-up and rounding sum to total'});

export const quoteSchema = z
  .object({
    distanceKm: z.number().nullable(),
    amount: z.int().nullable().meta({description: 'Null if the amount is entered manually'}),
    breakdown: rateBreakdownSchema.nullable().meta({
      description: 'Null for a manual amount, or a kept amount that the rate card no longer gives',
    }),
  })
  .meta({id: 'Quote'});

export type PricedFields = z.output<typeof pricedFieldsSchema>;
export type BookingFields = z.output<typeof bookingFieldsSchema>;
export type NewBooking = z.output<typeof newBookingSchema>;
export type BookingChanges = z.output<typeof bookingChangesSchema>;
export type EditedBooking = z.output<typeof editedBookingSchema>;
export type RateBreakdown = z.output<typeof rateBreakdownSchema>;
export type Quote = z.output<typeof quoteSchema>;
