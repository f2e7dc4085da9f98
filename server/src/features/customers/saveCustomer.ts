import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import type {Database, Transaction} from '../../db/database.ts';
import {assertUnchanged, requireRecord} from '../../http/commonErrors.ts';
import {rateCards} from '../rate-cards/tables.ts';
import {customerErrors} from './errors.ts';
import {getCustomer} from './getCustomer.ts';
import type {Customer, CustomerChanges, NewCustomer} from './schemas.ts';
import {customers} from './tables.ts';

/** Returns the `rateCardId` to store, and locks that rate card against deletion. */
async function resolveRateCardId(
  transaction: Transaction,
  {isBusiness, rateCardId}: Pick<NewCustomer, 'isBusiness' | 'rateCardId'>,
): Promise<string | null> {
  if (!isBusiness) {
    return null;
  }
  if (!rateCardId) {
    throw customerErrors.create(
      'rate_card_required',
      'rateCardId is required if isBusiness is true',
      {
        field: 'rateCardId',
      },
    );
  }
  const [rateCard] = await transaction
    .select({id: rateCards.id})
    .from(rateCards)
    .where(eq(rateCards.id, rateCardId))
    .for('key share');
  if (!rateCard) {
    throw customerErrors.create('rate_card_not_found', `Rate card ${rateCardId} does not exist`, {
      field: 'rateCardId',
    });
  }
  return rateCard.id;
}

/** Creates a customer. A retry with the same `id` returns the existing one. */
export function createCustomer(
  database: Database,
  {id = randomUUID(), ...fields}: NewCustomer,
): Promise<Customer> {
  return database.transaction(async transaction => {
    const rateCardId = await resolveRateCardId(transaction, fields);
    await transaction
      .insert(customers)
      .values({...fields, id, rateCardId})
      .onConflictDoNothing({target: customers.id});
    return getCustomer(transaction, id);
  });
}

export function updateCustomer(
  database: Database,
  id: string,
  {updatedAt, ...changes}: CustomerChanges,
): Promise<Customer> {
  return database.transaction(async transaction => {
    const [row] = await transaction
      .select()
      .from(customers)
      .where(eq(customers.id, id))
      .for('no key update');
    const customer = requireRecord(row, 'Customer', id);
    assertUnchanged(customer, updatedAt);
    const rateCardId = await resolveRateCardId(transaction, {...customer, ...changes});
    await transaction
      .update(customers)
      .set({...changes, rateCardId})
      .where(eq(customers.id, id));
    return getCustomer(transaction, id);
  });
}
