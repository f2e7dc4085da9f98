import {eq} from 'drizzle-orm';
import type {Transaction} from '../../db/database.ts';
import {requireRecord} from '../../http/commonErrors.ts';
import {staffUsers} from './tables.ts';

/**
 * Returns the account, locked until commit. Whatever issues or revokes a credential takes this lock,
 * so that no session or biometric key can be created while a password change revokes the others.
 */
export async function lockStaffUser(
  transaction: Transaction,
  id: string,
): Promise<typeof staffUsers.$inferSelect> {
  const [user] = await transaction
    .select()
    .from(staffUsers)
    .where(eq(staffUsers.id, id))
    .for('no key update');
  return requireRecord(user, 'Staff user', id);
}
