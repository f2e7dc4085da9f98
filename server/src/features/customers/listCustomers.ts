import {and, eq, like, or, sql, type SQL} from 'drizzle-orm';
import {z} from 'zod';
import type {Queryable} from '../../db/database.ts';
import {toSortName} from '../../db/textSearch.ts';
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

function buildCursorCondition(cursor: string, isSearch: boolean): SQL {
  const [name, id] = decodeCursor(cursor, sortKeySchema);
  return sql`(${toSortName(customers.name, isSearch)}, ${customers.id}) > (${toSortName(name, isSearch)}, ${id})`;
}

/** Returns a page of customers in name order. */
export async function listCustomers(
  database: Queryable,
  {q, isBusiness, rateCardId, cursor, limit}: CustomerQuery,
): Promise<Page<Customer>> {
  const isSearch = Boolean(q);
  const rows = await database
    .select(customerColumns)
    .from(customers)
    .leftJoin(rateCards, eq(rateCards.id, customers.rateCardId))
    .where(
      and(
        q ? buildSearchCondition(q) : undefined,
        isBusiness === undefined ? undefined : eq(customers.isBusiness, isBusiness),
        rateCardId ? eq(customers.rateCardId, rateCardId) : undefined,
        cursor ? buildCursorCondition(cursor, isSearch) : undefined,
      ),
    )
    .orderBy(toSortName(customers.name, isSearch), customers.id)
    .limit(limit + 1);
  return toPage(rows, limit, customer => [customer.name, customer.id]);
}
