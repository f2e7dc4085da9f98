import {z} from 'zod';
import {addressSchema} from '../../http/schemas.ts';
import {
  bookingKindSchema,
  bookingStatusSchema,
  failedReasonSchema,
  jobItemSchema,
  jobTypeSchema,
  paymentTypeSchema,
  timelinessSchema,
} from './fieldSchemas.ts';

const bookingCustomerSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    phone: z.string(),
    email: z.string().nullable(),
    isBusiness: z.boolean(),
    rateCardId: z.string().nullable(),
  })
  .meta({id: 'BookingCustomer'});

const bookingDriverSchema = z
  .object({id: z.string(), name: z.string(), phone: z.string(), active: z.boolean()})
  .meta({id: 'BookingDriver'});

const bookingVehicleSchema = z
  .object({id: z.string(), rego: z.string()})
  .meta({id: 'BookingVehicle'});

const bookingRouteSchema = z
  .object({
    id: z.string(),
    stopSeq: z.int().meta({description: "Position of the booking's primary stop, from 1"}),
    stopCount: z.int(),
    eta: z.date().nullable(),
    liveEta: z.date().nullable(),
  })
  .meta({id: 'BookingRoute'});

export const bookingSchema = z
  .object({
    id: z.string(),
    ref: z.string().meta({example: 'RB-10482'}),
    kind: bookingKindSchema,
    customerId: z.string(),
    customer: bookingCustomerSchema,
    contactName: z.string().nullable(),
    contactPhone: z.string().nullable(),
    pickupAddress: addressSchema,
    dropoffAddress: addressSchema,
    useWarehouse: z.boolean(),
    distanceKm: z.number().nullable(),
    jobType: jobTypeSchema,
    items: z.array(jobItemSchema),
    totalVolumeM3: z.number(),
    totalWeightKg: z.number(),
    shippingLabel: z.boolean(),
    notes: z.string().nullable(),
    paymentType: paymentTypeSchema,
    codAmount: z.int().nullable(),
    amount: z.int(),
    status: bookingStatusSchema,
    allowedStatuses: z.array(bookingStatusSchema),
    failedReason: failedReasonSchema.nullable(),
    failedNote: z.string().nullable(),
    driverId: z.string().nullable(),
    driver: bookingDriverSchema.nullable(),
    vehicleId: z.string().nullable(),
    vehicle: bookingVehicleSchema.nullable(),
    route: bookingRouteSchema.nullable(),
    deliveryDate: z.string(),
    windowStart: z.string(),
    windowEnd: z.string(),
    deliveredAt: z.date().nullable(),
    timeliness: timelinessSchema.nullable(),
    feedbackRating: z.int().nullable(),
    createdBy: z.string().nullable(),
    createdAt: z.date(),
    updatedAt: z.date(),
  })
  .meta({id: 'Booking'});

export type Booking = z.output<typeof bookingSchema>;
