import {and, eq, inArray, like, or, sql, type SQL} from 'drizzle-orm';
import {z} from 'zod';
import type {Queryable} from '../../db/database.ts';
import {decodeCursor, toPage, type Page} from '../../http/pagination.ts';
import {idSchema, nameSchema} from '../../http/schemas.ts';
import {rateCards} from '../rate-cards/tables.ts';
import {customerColumns} from './getCustomer.ts';
import type {Customer, CustomerQuery} from './schemas.ts';
import {customers} from './tables.ts';

const sortKeySchema = z.tuple([nameSchema, idSchema]);

/** Matches the digits of `text` anywhere in the number, or from its start with the trunk prefix 0. */
function buildPhoneCondition(text: string): SQL | undefined {
  const digits = text.replaceAll(/\D/g, '');
  if (/\p{L}/u.test(text) || digits === '') {
    return undefined;
  }
  return or(
    like(customers.phone, `%${digits}%`),
    like(customers.phone, `+${digits.replace(/^(61)?0/, '61')}%`),
  );
}

function buildSearchCondition(text: string): SQL | undefined {
  const wordConditions = text
    .split(/[\s,]+/)
    .map(word => sql`${customers.searchText} like to_search_pattern(${word})`);
  return or(and(...wordConditions), buildPhoneCondition(text));
}

function buildCursorCondition(cursor: string): SQL {
  const [name, id] = decodeCursor(cursor, sortKeySchema);
  return sql`(${customers.searchName}, ${customers.id}) > (normalize_search_text(${name}), ${id})`;
}

/** Returns a page of customers in name order. */
export async function listCustomers(
  database: Queryable,
  {q, isBusiness, rateCardId, cursor, limit}: CustomerQuery,
): Promise<Page<Customer>> {
  // Selecting only the ids lets a search for a common term read `customers_name_order_index` alone.
  const pageIds = database
    .select({id: customers.id})
    .from(customers)
    .where(
      and(
        q ? buildSearchCondition(q) : undefined,
        isBusiness === undefined ? undefined : eq(customers.isBusiness, isBusiness),
        rateCardId ? eq(customers.rateCardId, rateCardId) : undefined,
        cursor ? buildCursorCondition(cursor) : undefined,
      ),
    )
    .orderBy(customers.searchName, customers.id)
    .limit(limit + 1);
  const rows = await database
    .select(customerColumns)
    .from(customers)
    .leftJoin(rateCards, eq(rateCards.id, customers.rateCardId))
    .where(inArray(customers.id, pageIds))
    .orderBy(customers.searchName, customers.id);
  return toPage(rows, limit, customer => [customer.name, customer.id]);
}
