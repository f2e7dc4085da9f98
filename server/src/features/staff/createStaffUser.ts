import {randomUUID} from 'node:crypto';
import type {Database} from '../../db/database.ts';
import {hashPassword} from '../auth/passwords.ts';
import {rethrowStaffWriteError} from './errors.ts';
import {getStaffUser} from './getStaffUser.ts';
import type {NewStaffUser, StaffUser} from './schemas.ts';
import {staffUsers} from './tables.ts';

/** Creates an account. A retry with the same `id` returns the existing one. */
export async function createStaffUser(
  database: Database,
  {id = randomUUID(), password, ...fields}: NewStaffUser,
): Promise<StaffUser> {
  const passwordHash = await hashPassword(password);
  await database
    .insert(staffUsers)
    .values({id, passwordHash, ...fields})
    .onConflictDoNothing({target: staffUsers.id})
    .catch(rethrowStaffWriteError);
  return getStaffUser(database, id);
}
