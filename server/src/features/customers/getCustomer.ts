import {eq, getTableColumns} from 'drizzle-orm';
import type {Queryable} from '../../db/database.ts';
import {requireRecord} from '../../http/commonErrors.ts';
import {rateCards} from '../rate-cards/tables.ts';
import type {Customer} from './schemas.ts';
import {customers} from './tables.ts';

/** Needs a left join of `rateCards`. */
export const customerColumns = {...getTableColumns(customers), rateCardName: rateCards.name};

export async function getCustomer(database: Queryable, id: string): Promise<Customer> {
  const [customer] = await database
    .select(customerColumns)
    .from(customers)
    .leftJoin(rateCards, eq(rateCards.id, customers.rateCardId))
    .where(eq(customers.id, id));
  return requireRecord(customer, 'Customer', id);
}
