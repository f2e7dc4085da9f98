import {z} from 'zod';
import {bookingStatusSchema, failedReasonSchema} from './fieldSchemas.ts';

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
    overrideCapacity: z.boolean(),
    // status
    status: bookingStatusSchema,
    failedReason: failedReasonSchema,
    failedNote: z.string(),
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

export type BookingEventDetail = z.output<typeof bookingEventDetailSchema>;
