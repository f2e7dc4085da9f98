import {sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgSequence,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {instantColumn, recordColumns, timeColumn} from '../../db/columns.ts';
import type {Address} from '../../http/schemas.ts';
import {BUSINESS_TIME_ZONE} from '../../lib/businessTime.ts';
import {customers} from '../customers/tables.ts';
import {drivers} from '../drivers/tables.ts';
import {staffUsers} from '../staff/tables.ts';
import {vehicles} from '../vehicles/tables.ts';
import {BOOKING_EVENT_TYPES, type BookingEventDetail} from './eventSchemas.ts';
import {
  BOOKING_KINDS,
  BOOKING_STATUSES,
  FAILED_REASONS,
  JOB_TYPES,
  PAYMENT_TYPES,
  TIMELINESS_CLASSES,
  type JobItem,
} from './fieldSchemas.ts';

export const bookingKind = pgEnum('booking_kind', BOOKING_KINDS);
export const bookingStatus = pgEnum('booking_status', BOOKING_STATUSES);
export const jobType = pgEnum('job_type', JOB_TYPES);
export const paymentType = pgEnum('payment_type', PAYMENT_TYPES);
export const failedReason = pgEnum('failed_reason', FAILED_REASONS);
export const timeliness = pgEnum('timeliness', TIMELINESS_CLASSES);
export const bookingEventType = pgEnum('booking_event_type', BOOKING_EVENT_TYPES);
export const bookingRefSequence = pgSequence('booking_ref_sequence', {startWith: 10_001});

const localDeliveredAt = sql.raw(`delivered_at at time zone '${BUSINESS_TIME_ZONE}'`);

export const bookings = pgTable(
  'bookings',
  {
    ...recordColumns,
    ref: text()
      .notNull()
      .unique()
      .default(sql`'RB-' || nextval('booking_ref_sequence')`),
    kind: bookingKind().notNull(),
    customerId: uuid()
      .notNull()
      .references(() => customers.id),
    pickupAddress: jsonb().$type<Address>().notNull(),
    dropoffAddress: jsonb().$type<Address>().notNull(),
    useWarehouse: boolean().notNull().default(false),
    distanceKm: doublePrecision(),
    jobType: jobType().notNull(),
    items: jsonb().$type<JobItem[]>().notNull(),
    totalVolumeM3: doublePrecision('total_volume_m3')
      .notNull()
      .generatedAlwaysAs(sql`sum_item_property(items, 'volumeM3')`),
    totalWeightKg: doublePrecision()
      .notNull()
      .generatedAlwaysAs(sql`sum_item_property(items, 'weightKg')`),
    shippingLabel: boolean().notNull().default(false),
    paymentType: paymentType().notNull(),
    codAmount: integer(),
    amount: integer().notNull(),
    status: bookingStatus().notNull().default('pending'),
    failedReason: failedReason(),
    failedNote: text(),
    driverId: uuid().references(() => drivers.id),
    vehicleId: uuid().references(() => vehicles.id),
    deliveryDate: date().notNull(),
    windowStart: timeColumn().notNull(),
    windowEnd: timeColumn().notNull(),
    deliveredAt: instantColumn(),
    /** Null unless the booking is delivered. The window's boundaries are on time. */
    timeliness: timeliness().generatedAlwaysAs(sql`case
      when status <> 'delivered' then null
      when ${localDeliveredAt} < delivery_date + window_start then 'early'::timeliness
      when ${localDeliveredAt} > delivery_date + window_end then 'late'
      else 'on_time'
    end`),
    feedbackRating: smallint(),
    notes: text(),
    contactName: text(),
    contactPhone: text(),
    createdBy: uuid().references(() => staffUsers.id),
  },
  table => [
    index('bookings_day_index').on(table.deliveryDate, table.windowStart, table.ref),
    index('bookings_day_status_index').on(table.deliveryDate, table.status, table.kind),
    index('bookings_failure_index')
      .on(table.deliveryDate, table.failedReason, table.driverId)
      .where(sql`${table.status} = 'failed'`),
    index('bookings_customer_index').on(table.customerId, table.deliveryDate),
    index('bookings_driver_index').on(table.driverId, table.deliveryDate),
    index('bookings_vehicle_index').on(table.vehicleId, table.deliveryDate),
    check(
      'bookings_window',
      sql`${table.windowEnd} - ${table.windowStart} >= interval '30 minutes'`,
    ),
    check('bookings_amounts', sql`${table.amount} >= 0 and ${table.codAmount} >= 0`),
    check(
      'bookings_cod_amount',
      sql`${table.paymentType} <> 'cod' or ${table.codAmount} is not null`,
    ),
    check(
      'bookings_failed_reason',
      sql`${table.status} <> 'failed' or ${table.failedReason} is not null`,
    ),
    check(
      'bookings_delivered_at',
      sql`${table.status} <> 'delivered' or ${table.deliveredAt} is not null`,
    ),
    check(
      'bookings_driver',
      sql`${table.status} not in ('assigned', 'in_transit') or ${table.driverId} is not null`,
    ),
    check('bookings_feedback_rating', sql`${table.feedbackRating} between 1 and 5`),
  ],
);

export type BookingRow = typeof bookings.$inferSelect;

export const bookingEvents = pgTable(
  'booking_events',
  {
    id: bigint({mode: 'number'}).primaryKey().generatedAlwaysAsIdentity(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id, {onDelete: 'cascade'}),
    at: instantColumn().notNull(),
    /** A staff member or a driver. Null for another system. */
    actorId: uuid(),
    type: bookingEventType().notNull(),
    detail: jsonb().$type<BookingEventDetail>().notNull().default({}),
  },
  table => [
    index('booking_events_booking_index').on(table.bookingId),
    index('booking_events_actor_index').on(table.actorId, table.type, table.bookingId),
  ],
);

/** A query must use this expression for `booking_search_text_index` to apply. */
export function buildMonthStart(value: SQLWrapper | string): SQL {
  return sql`date_trunc('month', ${value}::timestamp)`;
}

/**
 * Each booking's searchable text and sort key, maintained by triggers. Apart from `bookings`, so
 * that a change of status or driver does not write to the trigram index.
 */
export const bookingSearch = pgTable(
  'booking_search',
  {
    bookingId: uuid()
      .primaryKey()
      .references(() => bookings.id, {onDelete: 'cascade'}),
    deliveryDate: date().notNull(),
    windowStart: timeColumn().notNull(),
    ref: text().notNull(),
    searchText: text().notNull(),
  },
  table => [
    index('booking_search_order_index').on(table.deliveryDate, table.windowStart, table.ref),
    index('booking_search_ref_index').on(
      table.ref.op('text_pattern_ops'),
      table.deliveryDate,
      table.windowStart,
      table.bookingId,
    ),
    index('booking_search_ref_start_index').on(
      sql`left(${table.ref}, 4)`,
      table.deliveryDate,
      table.windowStart,
      table.ref,
    ),
    // The limit, in kB, holds about 10,000 bookings between two runs of `mergeSearchIndex`.
    index('booking_search_text_index')
      .using('gin', table.searchText.op('gin_trgm_ops'), buildMonthStart(table.deliveryDate))
      .with({gin_pending_list_limit: 16_384}),
  ],
);
