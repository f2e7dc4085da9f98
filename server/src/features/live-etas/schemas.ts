import {z} from 'zod';
import {timeSchema} from '../../http/schemas.ts';

export const bookingLateEventSchema = z
  .object({
    type: z.literal('booking.late'),
    bookingId: z.string(),
    ref: z.string(),
    customerName: z.string(),
    eta: z.date(),
    windowEnd: timeSchema,
  })
  .meta({id: 'BookingLateEvent', description: 'A live ETA has moved past the end of the window'});

export type BookingLateEvent = z.output<typeof bookingLateEventSchema>;
