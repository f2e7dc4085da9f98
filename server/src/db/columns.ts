import {customType, timestamp, uuid, type PgTimestampBuilderInitial} from 'drizzle-orm/pg-core';

/** A timestamp with millisecond precision, so that it compares equal to a JavaScript Date. */
export function instantColumn(): PgTimestampBuilderInitial<''> {
  return timestamp({withTimezone: true, precision: 3});
}

/** A Sydney wall-clock time, read as HH:mm. */
export const timeColumn = customType<{data: string; driverData: string}>({
  dataType: () => 'time',
  fromDriver: value => value.slice(0, 5),
});

/** Columns of an editable record. The `advance_updated_at` trigger sets `updatedAt` on every update. */
export const recordColumns = {
  id: uuid().primaryKey().defaultRandom(),
  createdAt: instantColumn().notNull().defaultNow(),
  updatedAt: instantColumn().notNull().defaultNow(),
};
