import {z} from 'zod';
import {bookingStatusSchema, failedReasonSchema} from './fieldSchemas.ts';

export const BOOKING_EVENT_TYPES = [
  'created',
  'edited',
  'assigned',
  'unassigned',
  'status',
  'rescheduled',
  'sms',
] as const;

export const bookingEventTypeSchema = z.enum(BOOKING_EVENT_TYPES).meta({id: 'BookingEventType'});

const changedValueSchema = z.union([z.string(), z.number(), z.boolean(), z.null()]);

export const bookingEventDetailSchema = z
  .object({
    // edited
    changes: z.array(
      z
        .object({field: z.string(), from: changedValueSchema, to: changedValueSchema})
        .meta({id: 'FieldChange'}),
    ),
    // assigned, unassigned
    driverId: z.string(),
    driverName: z.string(),
    previousDriverName: z.string(),
    overrideCapacity: z.boolean(),
    // status
    status: bookingStatusSchema,
    failedReason: failedReasonSchema,
    failedNote: z.string(),
    deliveredAt: z.string().meta({description: 'Present if the time was entered'}),
    // rescheduled
    fromDate: z.string(),
    toDate: z.string(),
    // sms
    smsStatus: z.enum(['sent', 'failed']),
    to: z.string(),
    body: z.string(),
  })
  .partial()
  .meta({
    id: 'BookingEventDetail',
    description: 'The type of the event decides which properties are present',
  });

export const bookingEventSchema = z
  .object({
    id: z.int(),
    bookingId: z.string(),
    at: z.date(),
    actorId: z.string().nullable(),
    actorName: z.string().nullable(),
    type: bookingEventTypeSchema,
    detail: bookingEventDetailSchema,
  })
  .meta({id: 'BookingEvent'});

export type BookingEvent = z.output<typeof bookingEventSchema>;
export type BookingEventDetail = z.output<typeof bookingEventDetailSchema>;
