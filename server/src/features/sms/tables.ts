import {sql} from 'drizzle-orm';
import {bigint, check, index, pgEnum, pgTable, text, unique, uuid} from 'drizzle-orm/pg-core';
import {instantColumn} from '../../db/columns.ts';
import {bookings} from '../bookings/tables.ts';
import {staffUsers} from '../staff/tables.ts';
import {SMS_FAILURE_REASONS, SMS_STATUSES} from './schemas.ts';

export const smsStatus = pgEnum('sms_status', SMS_STATUSES);
export const smsFailureReason = pgEnum('sms_failure_reason', SMS_FAILURE_REASONS);

/** A log outlives its route and stop, so neither id is a foreign key. */
export const smsLogs = pgTable(
  'sms_logs',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequenceNumber: bigint({mode: 'number'}).generatedAlwaysAsIdentity(),
    /** The idempotency key of the request. */
    batchId: uuid().notNull(),
    routeId: uuid().notNull(),
    stopId: uuid().notNull(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id, {onDelete: 'cascade'}),
    to: text().notNull(),
    body: text().notNull(),
    status: smsStatus().notNull(),
    failureReason: smsFailureReason(),
    providerId: text(),
    createdBy: uuid().references(() => staffUsers.id),
    createdAt: instantColumn().notNull(),
    /** Committed before submission. While it is set, the message is never submitted again. */
    submittedAt: instantColumn(),
  },
  table => [
    unique('sms_logs_batch_stop_unique').on(table.batchId, table.stopId),
    index('sms_logs_route_index').on(table.routeId),
    index('sms_logs_booking_index').on(table.bookingId),
    check(
      'sms_logs_failure_reason',
      sql`(${table.status} = 'failed') = (${table.failureReason} is not null)`,
    ),
  ],
);

export type SmsLogRow = typeof smsLogs.$inferSelect;
