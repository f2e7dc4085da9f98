import {sql} from 'drizzle-orm';
import {check, integer, pgTable, text} from 'drizzle-orm/pg-core';
import {recordColumns} from '../../db/columns.ts';

/** Amounts are in cents. */
export const rateCards = pgTable(
  'rate_cards',
  {
    ...recordColumns,
    name: text().notNull(),
    baseFee: integer().notNull(),
    perKm: integer().notNull(),
    perItem: integer().notNull(),
    minCharge: integer().notNull(),
  },
  table => [
    check(
      'rate_cards_amounts',
      sql`least(${table.baseFee}, ${table.perKm}, ${table.perItem}, ${table.minCharge}) >= 0`,
    ),
  ],
);
