import {sql} from 'drizzle-orm';
import type {Transaction} from './database.ts';

/**
 * Serialises the transactions that change existing bookings, routes, or who drives what. Their rules
 * span many rows, and one lock, taken first, rules out both write skew and deadlock. It is held until
 * commit, so slow work such as solving belongs before the transaction.
 */
export async function lockAssignments(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('runboard_assignments'))`);
}
