import {sql} from 'drizzle-orm';
import {boolean, pgEnum, pgTable, text, uniqueIndex} from 'drizzle-orm/pg-core';
import {recordColumns} from '../../db/columns.ts';
import {STAFF_ROLES} from '../../http/principal.ts';

export const staffRole = pgEnum('staff_role', STAFF_ROLES);

export const staffUsers = pgTable(
  'staff_users',
  {
    ...recordColumns,
    email: text().notNull(),
    name: text().notNull(),
    role: staffRole().notNull(),
    passwordHash: text().notNull(),
    biometricEnabled: boolean().notNull().default(false),
    active: boolean().notNull().default(true),
  },
  table => [uniqueIndex('staff_users_email_unique').on(sql`lower(${table.email})`)],
);
