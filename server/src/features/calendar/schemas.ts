import {z} from 'zod';
import {statusCountsSchema} from '../bookings/fieldSchemas.ts';

export const monthSchema = z
  .string()
  .regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'Expected YYYY-MM from 2000 to 2099');

export const dayCountsSchema = z
  .object({
    date: z.iso.date(),
    bookingCount: z.int(),
    deliveryCount: z.int(),
    collectionCount: z.int(),
    statusCounts: statusCountsSchema,
  })
  .meta({id: 'DayCounts'});

export type DayCounts = z.output<typeof dayCountsSchema>;
