import {boolean, pgEnum, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {instantColumn, recordColumns} from '../../db/columns.ts';

export const employmentType = pgEnum('employment_type', [
  'full_time',
  'part_time',
  'casual',
  'contractor',
]);

export const drivers = pgTable('drivers', {
  ...recordColumns,
  name: text().notNull(),
  phone: text().notNull(),
  licenceNo: text().notNull(),
  employmentType: employmentType().notNull(),
  encryptedTfn: text(),
  abn: text(),
  bankBsb: text().notNull(),
  encryptedBankAccount: text().notNull(),
  active: boolean().notNull().default(true),
});

/** Apart from `drivers`, so that a heartbeat does not advance the driver's `updatedAt`. */
export const driverPresence = pgTable('driver_presence', {
  driverId: uuid()
    .primaryKey()
    .references(() => drivers.id),
  lastSeen: instantColumn().notNull(),
});
