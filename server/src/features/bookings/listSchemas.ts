import {z} from 'zod';
import {createListSchema, pageQuerySchema} from '../../http/pagination.ts';
import {createRepeatedSchema, dateSchema, idSchema, searchTextSchema} from '../../http/schemas.ts';
import {bookingEventTypeSchema} from './eventSchemas.ts';
import {
  bookingKindSchema,
  bookingStatusSchema,
  failedReasonSchema,
  jobTypeSchema,
  paymentTypeSchema,
  statusCountsSchema,
  timelinessSchema,
} from './fieldSchemas.ts';
import {bookingSchema} from './schemas.ts';

const bookingFiltersSchema = z
  .object({
    date: dateSchema,
    from: dateSchema,
    to: dateSchema,
    q: searchTextSchema.meta({description: 'Reference, name, phone number or address'}),
    status: createRepeatedSchema(bookingStatusSchema),
    driverId: createRepeatedSchema(idSchema),
    vehicleId: createRepeatedSchema(idSchema),
    paymentType: createRepeatedSchema(paymentTypeSchema),
    jobType: createRepeatedSchema(jobTypeSchema),
    kind: bookingKindSchema,
    customerId: idSchema,
    failedReason: failedReasonSchema,
    timeliness: timelinessSchema,
    feedbackRating: z.coerce.number().int().min(1).max(5),
    isUnrouted: z.stringbool().meta({type: 'boolean'}),
    actorId: idSchema.meta({description: 'Only bookings with a timeline event by this actor'}),
    eventType: bookingEventTypeSchema.meta({description: 'The type of that event'}),
  })
  .partial();

export const bookingListQuerySchema = bookingFiltersSchema.extend(pageQuerySchema.shape);

export const bookingPageSchema = createListSchema(bookingSchema)
  .extend({statusCounts: statusCountsSchema.optional()})
  .meta({
    id: 'BookingPage',
    description:
      'statusCounts follows every filter except status. A search without a date has it only if its matches of all statuses fit one page.',
  });

export type BookingFilters = z.output<typeof bookingFiltersSchema>;
export type BookingListQuery = z.output<typeof bookingListQuerySchema>;
export type BookingPage = z.output<typeof bookingPageSchema>;
