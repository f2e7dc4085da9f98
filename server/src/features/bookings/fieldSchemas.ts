import {z} from 'zod';
import {createTextSchema} from '../../http/schemas.ts';

export const BOOKING_KINDS = ['delivery', 'collection'] as const;
export const JOB_TYPES = ['parcel', 'furniture', 'removal', 'pallet'] as const;
export const PAYMENT_TYPES = ['prepaid', 'cod', 'account'] as const;
export const UNFINISHED_STATUSES = ['pending', 'assigned', 'in_transit'] as const;
export const FINAL_STATUSES = ['delivered', 'failed', 'cancelled'] as const;
export const BOOKING_STATUSES = [...UNFINISHED_STATUSES, ...FINAL_STATUSES] as const;
export const FAILED_REASONS = [
  'customer_absent',
  'wrong_address',
  'refused',
  'damaged',
  'no_access',
  'out_of_time',
  'other',
] as const;

export const TIMELINESS_CLASSES = ['early', 'on_time', 'late'] as const;

export const bookingKindSchema = z.enum(BOOKING_KINDS).meta({id: 'BookingKind'});
export const jobTypeSchema = z.enum(JOB_TYPES).meta({id: 'JobType'});
export const paymentTypeSchema = z.enum(PAYMENT_TYPES).meta({id: 'PaymentType'});
export const bookingStatusSchema = z.enum(BOOKING_STATUSES).meta({id: 'BookingStatus'});
export const failedReasonSchema = z.enum(FAILED_REASONS).meta({id: 'FailedReason'});
export const timelinessSchema = z.enum(TIMELINESS_CLASSES).meta({id: 'Timeliness'});

export const statusCountsSchema = z
  .object({
    pending: z.int(),
    assigned: z.int(),
    in_transit: z.int(),
    delivered: z.int(),
    failed: z.int(),
    cancelled: z.int(),
  })
  .meta({id: 'StatusCounts'});

export const jobItemSchema = z
  .object({
    description: createTextSchema(120).min(1),
    qty: z.int().min(1).max(999),
    weightKg: z.number().min(0).max(10_000).meta({description: 'Per unit'}),
    volumeM3: z.number().min(0).max(200).meta({description: 'Per unit'}),
  })
  .meta({id: 'JobItem'});

export type BookingStatus = z.output<typeof bookingStatusSchema>;
export type JobType = z.output<typeof jobTypeSchema>;
export type JobItem = z.output<typeof jobItemSchema>;
export type StatusCounts = z.output<typeof statusCountsSchema>;
