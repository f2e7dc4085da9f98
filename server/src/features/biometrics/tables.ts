import {index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {instantColumn} from '../../db/columns.ts';
import {staffUsers} from '../staff/tables.ts';

/** One row for each device on which a staff member has turned on biometric sign-in. */
export const biometricKeys = pgTable(
  'biometric_keys',
  {
    id: uuid().primaryKey().defaultRandom(),
    staffId: uuid()
      .notNull()
      .references(() => staffUsers.id),
    /** Base64 of the DER SubjectPublicKeyInfo. */
    publicKey: text().notNull(),
    /** The key's newest challenge. Null once it has been answered. */
    challenge: text(),
    challengeExpiresAt: instantColumn(),
    createdAt: instantColumn().notNull().defaultNow(),
  },
  table => [index('biometric_keys_staff_index').on(table.staffId)],
);
