import {sql} from 'drizzle-orm';
import {boolean, check, index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {recordColumns} from '../../db/columns.ts';
import {rateCards} from '../rate-cards/tables.ts';

export const customers = pgTable(
  'customers',
  {
    ...recordColumns,
    name: text().notNull(),
    phone: text().notNull(),
    email: text(),
    isBusiness: boolean().notNull().default(false),
    rateCardId: uuid().references(() => rateCards.id),
    /** This and `searchText` are stored, because a search compares and sorts thousands of rows. */
    searchName: text()
      .notNull()
      .generatedAlwaysAs(sql`normalize_search_text(name)`),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(sql`normalize_search_text(name || ' ' || coalesce(email, ''))`),
  },
  table => [
    check(
      'customers_business_rate_card',
      sql`not ${table.isBusiness} or ${table.rateCardId} is not null`,
    ),
    index('customers_name_order_index').on(table.searchName, table.id, table.searchText),
    index('customers_rate_card_index').on(table.rateCardId),
    index('customers_name_search_index').using('gin', table.searchName.op('gin_trgm_ops')),
    index('customers_text_search_index').using('gin', table.searchText.op('gin_trgm_ops')),
    index('customers_phone_search_index').using('gin', table.phone.op('gin_trgm_ops')),
  ],
);
