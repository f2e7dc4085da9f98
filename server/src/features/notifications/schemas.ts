import {z} from 'zod';
import {createTextSchema, idSchema, instantInputSchema} from '../../http/schemas.ts';
import {failedReasonSchema} from '../bookings/fieldSchemas.ts';
import {messageSchema} from '../chat/schemas.ts';

export const DEVICE_PLATFORMS = ['ios', 'android'] as const;

export const deviceTokenSchema = z
  .object({
    token: createTextSchema(200).min(1).meta({description: 'The installation id'}),
    platform: z.enum(DEVICE_PLATFORMS).meta({id: 'DevicePlatform'}),
  })
  .meta({id: 'DeviceToken'});

export const bookingFailedEventSchema = z
  .object({
    type: z.literal('booking.failed'),
    bookingId: idSchema,
    ref: z.string(),
    customerName: z.string(),
    failedReason: failedReasonSchema,
    actorId: idSchema.nullable(),
  })
  .meta({id: 'BookingFailedEvent', description: 'Published by a database trigger'});

export const syncMessagesEventSchema = z
  .object({type: z.literal('message.sync'), since: instantInputSchema.in.nullish()})
  .meta({id: 'SyncMessagesEvent', description: 'Answered by message.missed'});

export const missedMessagesEventSchema = z
  .object({
    type: z.literal('message.missed'),
    messages: z.array(messageSchema),
    syncedAt: z.date().meta({description: 'The value of since for the next message.sync'}),
  })
  .meta({id: 'MissedMessagesEvent'});
