import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import type {Database} from '../../db/database.ts';
import {assertUnchanged, requireRecord} from '../../http/commonErrors.ts';
import {getRateCard} from './listRateCards.ts';
import type {NewRateCard, RateCard, RateCardChanges} from './schemas.ts';
import {rateCards} from './tables.ts';

/** Creates a rate card. A retry with the same `id` returns the existing one. */
export async function createRateCard(
  database: Database,
  {id = randomUUID(), ...fields}: NewRateCard,
): Promise<RateCard> {
  await database
    .insert(rateCards)
    .values({id, ...fields})
    .onConflictDoNothing({target: rateCards.id});
  return getRateCard(database, id);
}

export function updateRateCard(
  database: Database,
  id: string,
  changes: RateCardChanges,
): Promise<RateCard> {
  return database.transaction(async transaction => {
    const [row] = await transaction
      .select()
      .from(rateCards)
      .where(eq(rateCards.id, id))
      .for('no key update');
    assertUnchanged(requireRecord(row, 'Rate card', id), changes.updatedAt);
    await transaction.update(rateCards).set(changes).where(eq(rateCards.id, id));
    return getRateCard(transaction, id);
  });
}
