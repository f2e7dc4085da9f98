import {z} from 'zod';
import {createTextSchema, idSchema} from '../../http/schemas.ts';

const MAX_STOP_COUNT = 500;
const MAX_BODY_LENGTH = 480;

export const SMS_STATUSES = ['queued', 'sent', 'failed'] as const;
export const SMS_FAILURE_REASONS = [
  'not_mobile',
  'not_configured',
  'carrier_unavailable',
  'rejected',
  'unconfirmed',
] as const;

const failureReasonSchema = z.enum(SMS_FAILURE_REASONS).meta({id: 'SmsFailureReason'});
const skipReasonSchema = z
  .enum(['no_customer', 'same_booking', 'stop_finished'])
  .meta({id: 'SmsSkipReason'});

export const smsDraftSchema = z
  .object({
    stopIds: z.array(idSchema).min(1).max(MAX_STOP_COUNT),
    body: createTextSchema(MAX_BODY_LENGTH).min(1).meta({
      description: 'Can contain {name}, {reference}, {window}, {eta}, {date} and {company}',
    }),
  })
  .meta({id: 'SmsDraft'});

export const smsBatchSchema = smsDraftSchema
  .extend({
    id: idSchema.optional().meta({description: 'A retry with the same id sends nothing twice'}),
  })
  .meta({id: 'SmsBatch'});

const smsMessageSchema = z
  .object({
    bookingId: z.string(),
    recipientName: z.string(),
    to: z.string(),
    body: z.string(),
    segmentCount: z.int(),
    failureReason: failureReasonSchema.nullable(),
  })
  .meta({id: 'SmsMessage'});

export const smsPreviewSchema = z
  .object({
    stopId: z.string(),
    message: smsMessageSchema.nullable(),
    skipReason: skipReasonSchema.nullable(),
  })
  .meta({id: 'SmsPreview'});

export const smsResultSchema = z
  .object({
    stopId: z.string(),
    status: z.enum([...SMS_STATUSES, 'skipped']),
    failureReason: failureReasonSchema.nullable(),
    skipReason: skipReasonSchema.nullable(),
  })
  .meta({id: 'SmsResult'});

export const smsLogSchema = z
  .object({
    id: z.string(),
    routeId: z.string(),
    stopId: z.string(),
    bookingId: z.string(),
    to: z.string(),
    body: z.string(),
    status: z.enum(SMS_STATUSES),
    failureReason: failureReasonSchema.nullable(),
    providerId: z
      .string()
      .nullable()
      .meta({description: 'The carrier’s id of each segment, comma-separated'}),
    createdAt: z.date(),
  })
  .meta({id: 'SmsLog'});

export const smsChangedEventSchema = z
  .object({
    type: z.literal('sms.changed'),
    ids: z
      .array(z.string())
      .nullable()
      .meta({description: 'Route ids. Null if there are more than 100'}),
  })
  .meta({id: 'SmsChangedEvent'});

export type SmsFailureReason = z.output<typeof failureReasonSchema>;
export type SmsSkipReason = z.output<typeof skipReasonSchema>;
export type SmsDraft = z.output<typeof smsDraftSchema>;
export type SmsBatch = z.output<typeof smsBatchSchema>;
export type SmsMessage = z.output<typeof smsMessageSchema>;
export type SmsPreview = z.output<typeof smsPreviewSchema>;
export type SmsResult = z.output<typeof smsResultSchema>;
