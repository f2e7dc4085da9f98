import {z} from 'zod';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  phoneSchema,
  timeSchema,
} from '../../http/schemas.ts';
import {bookingStatusSchema} from '../bookings/fieldSchemas.ts';

export const websiteKeyStatusSchema = z
  .object({issuedAt: z.date().nullable().meta({description: 'Null while there is no key'})})
  .meta({id: 'WebsiteKeyStatus'});

export const customerIdentitySchema = z
  .union(
    [
      z.object({customerId: idSchema}),
      z.object({bookingRef: createTextSchema(40).toUpperCase(), phone: phoneSchema}),
    ],
    'Send customerId, or bookingRef with a valid phone',
  )
  .meta({id: 'CustomerIdentity'});

export const customerTokenSchema = z
  .object({token: z.string(), expiresAt: z.date(), conversationId: idSchema})
  .meta({id: 'CustomerToken'});

export const websiteBookingSchema = z
  .object({
    id: idSchema,
    ref: z.string(),
    status: bookingStatusSchema,
    deliveryDate: dateSchema,
    windowStart: timeSchema,
    windowEnd: timeSchema,
    feedbackRating: z.int().nullable(),
  })
  .meta({id: 'WebsiteBooking'});

export const ratingInputSchema = z.object({feedbackRating: z.int().min(1).max(5)});

export type WebsiteKeyStatus = z.output<typeof websiteKeyStatusSchema>;
export type CustomerIdentity = z.output<typeof customerIdentitySchema>;
export type CustomerToken = z.output<typeof customerTokenSchema>;
