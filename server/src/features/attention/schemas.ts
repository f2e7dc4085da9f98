import {z} from 'zod';
import {failedReasonSchema} from '../bookings/fieldSchemas.ts';

const driverSchema = z
  .object({id: z.string(), name: z.string(), phone: z.string()})
  .meta({id: 'AttentionDriver'});

const attentionBookingSchema = z
  .object({
    id: z.string(),
    ref: z.string(),
    customerName: z.string(),
    addressText: z.string().meta({description: 'The primary stop'}),
    windowStart: z.string(),
    windowEnd: z.string(),
    driver: driverSchema.nullable(),
    routeId: z.string().nullable(),
    eta: z.date().nullable().meta({description: 'Live or else planned. Null if unknown or past'}),
    lateMinutes: z.int().meta({description: 'From windowEnd to eta, or to now without one'}),
    failedReason: failedReasonSchema.nullable(),
  })
  .meta({id: 'AttentionBooking'});

const offlineVehicleSchema = z
  .object({
    id: z.string(),
    rego: z.string(),
    driver: driverSchema.nullable(),
    lastPingAt: z.date().nullable(),
    bookingCount: z.int().meta({description: 'Unfinished today'}),
  })
  .meta({id: 'AttentionVehicle'});

const bookingGroupSchema = z
  .object({count: z.int(), items: z.array(attentionBookingSchema)})
  .meta({id: 'AttentionBookingGroup'});

export const attentionSchema = z
  .object({
    late: bookingGroupSchema,
    unassigned: bookingGroupSchema,
    failed: bookingGroupSchema,
    offline: z.object({count: z.int(), items: z.array(offlineVehicleSchema)}),
  })
  .meta({id: 'Attention'});

export const attentionQuerySchema = z.object({
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(200)
    .default(200)
    .meta({description: 'Items per group'}),
});

export type Attention = z.output<typeof attentionSchema>;
