import {sql} from 'drizzle-orm';
import type {Database} from '../../db/database.ts';

/**
 * Merges the pending list of the trigram index. Every search reads that list, and a request that
 * fills it would have to merge it.
 */
export async function mergeSearchIndex(database: Database): Promise<void> {
  await database.execute(sql`select gin_clean_pending_list('booking_search_text_index')`);
}
