import {z} from 'zod';
import {createTextSchema, dateSchema, idSchema, instantInputSchema} from '../../http/schemas.ts';
import {bookingStatusSchema, failedReasonSchema} from './fieldSchemas.ts';

const MAX_BULK_SIZE = 200;

export const bulkSelectionSchema = z
  .object({bookingIds: z.array(idSchema).min(1).max(MAX_BULK_SIZE)})
  .meta({id: 'BulkSelection'});

export const bulkAssignSchema = bulkSelectionSchema
  .extend({driverId: idSchema, overrideCapacity: z.boolean().nullish()})
  .meta({id: 'BulkAssignInput'});

export const bulkStatusSchema = bulkSelectionSchema
  .extend({
    status: bookingStatusSchema,
    failedReason: failedReasonSchema.nullish(),
    failedNote: createTextSchema(500).nullish(),
    deliveredAt: instantInputSchema.nullish().meta({description: 'Defaults to now'}),
  })
  .meta({id: 'BulkStatusInput'});

export const bulkRescheduleSchema = bulkSelectionSchema
  .extend({deliveryDate: dateSchema})
  .meta({id: 'BulkRescheduleInput'});

const skipReasonSchema = z
  .enum([
    'not_found',
    'already_pending',
    'already_assigned',
    'already_in_transit',
    'already_delivered',
    'already_failed',
    'already_cancelled',
    'no_driver',
    'not_in_transit',
    'same_driver',
    'same_date',
  ])
  .meta({id: 'SkipReason'});

export const bulkResultSchema = z
  .object({
    updatedIds: z.array(z.string()),
    skipped: z.array(
      z.object({id: z.string(), reason: skipReasonSchema}).meta({id: 'SkippedBooking'}),
    ),
    removedFromRouteIds: z.array(z.string()),
  })
  .meta({id: 'BulkResult'});

export type BulkSelection = z.output<typeof bulkSelectionSchema>;
export type BulkAssignInput = z.output<typeof bulkAssignSchema>;
export type BulkStatusInput = z.output<typeof bulkStatusSchema>;
export type BulkRescheduleInput = z.output<typeof bulkRescheduleSchema>;
export type SkipReason = z.output<typeof skipReasonSchema>;
export type BulkResult = z.output<typeof bulkResultSchema>;
/** The result of a change before the bookings' routes are synchronised. */
export type ChangeResult = Omit<BulkResult, 'removedFromRouteIds'>;
