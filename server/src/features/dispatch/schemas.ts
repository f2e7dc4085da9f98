import {z} from 'zod';
import {dateSchema} from '../../http/schemas.ts';
import {statusCountsSchema} from '../bookings/fieldSchemas.ts';
import {dayCountsSchema} from '../calendar/schemas.ts';

export const dispatchSummarySchema = z
  .object({
    date: dateSchema,
    bookingCount: z.int(),
    completedCount: z.int(),
    statusCounts: statusCountsSchema,
    driverCount: z.int(),
    onlineDriverCount: z.int(),
    activeVehicleCount: z.int(),
    offlineVehicleCount: z.int(),
    earnings: z
      .int()
      .optional()
      .meta({description: 'Cents, of delivered bookings. Administrators only'}),
    lastSevenDays: z.array(dayCountsSchema),
  })
  .meta({id: 'DispatchSummary'});

export type DispatchSummary = z.output<typeof dispatchSummarySchema>;
