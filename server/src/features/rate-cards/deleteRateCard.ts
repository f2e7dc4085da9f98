import {eq} from 'drizzle-orm';
import {getViolatedConstraint, type Database} from '../../db/database.ts';
import {rateCardErrors} from './errors.ts';
import {rateCards} from './tables.ts';

/** Deletes a rate card that no customer uses. Deleting a missing one succeeds, so that a retry is safe. */
export async function deleteRateCard(database: Database, id: string): Promise<void> {
  try {
    await database.delete(rateCards).where(eq(rateCards.id, id));
  } catch (error) {
    if (getViolatedConstraint(error) === 'customers_rate_card_id_rate_cards_id_fk') {
      throw rateCardErrors.create('rate_card_in_use', `Rate card ${id} is used by a customer`);
    }
    throw error;
  }
}
