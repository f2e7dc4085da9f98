import {eq, getTableColumns, sql, type SQL} from 'drizzle-orm';
import type {Queryable} from '../../db/database.ts';
import {requireRecord} from '../../http/commonErrors.ts';
import {customers} from '../customers/tables.ts';
import type {RateCard} from './schemas.ts';
import {rateCards} from './tables.ts';

export function listRateCards(database: Queryable, condition?: SQL): Promise<RateCard[]> {
  return database
    .select({
      ...getTableColumns(rateCards),
      customerCount: database.$count(customers, eq(customers.rateCardId, rateCards.id)),
    })
    .from(rateCards)
    .where(condition)
    .orderBy(sql`normalize_search_text(${rateCards.name})`, rateCards.id);
}

export async function getRateCard(database: Queryable, id: string): Promise<RateCard> {
  const [rateCard] = await listRateCards(database, eq(rateCards.id, id));
  return requireRecord(rateCard, 'Rate card', id);
}
