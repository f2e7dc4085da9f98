import {sql} from 'drizzle-orm';
import {check, integer, jsonb, pgTable, text} from 'drizzle-orm/pg-core';
import type {Address} from '../../http/schemas.ts';

/** At most one row. */
export const company = pgTable(
  'company',
  {
    id: integer().primaryKey().default(1),
    name: text().notNull(),
    phone: text().notNull(),
    /** Also the warehouse. */
    depotAddress: jsonb().$type<Address>().notNull(),
  },
  table => [check('company_single_row', sql`${table.id} = 1`)],
);
