import {z} from 'zod';
import {dateSchema} from '../../http/schemas.ts';
import {bulkStatusSchema} from '../bookings/bulkSchemas.ts';
import {bookingSchema} from '../bookings/schemas.ts';
import {routeSchema} from '../routes/schemas.ts';

export const dayQuerySchema = z.object({
  date: dateSchema.optional().meta({description: 'Defaults to today'}),
});

export const driverBookingSchema = bookingSchema
  .omit({amount: true, feedbackRating: true, allowedStatuses: true, createdBy: true})
  .extend({customer: z.object({name: z.string(), phone: z.string()})})
  .meta({id: 'DriverBooking', description: 'A booking without its price or account details'});

export const driverRouteSchema = routeSchema.omit({totalAmount: true}).meta({id: 'DriverRoute'});

export const driverStatusInputSchema = bulkStatusSchema
  .omit({bookingIds: true})
  .extend({status: z.enum(['in_transit', 'delivered', 'failed'])})
  .meta({id: 'DriverStatusInput'});

export type DriverStatusInput = z.output<typeof driverStatusInputSchema>;
