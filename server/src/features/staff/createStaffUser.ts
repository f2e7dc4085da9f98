import {randomUUID} from 'node:crypto';
import {getViolatedConstraint, type Database} from '../../db/database.ts';
import {hashPassword} from '../auth/passwords.ts';
import {staffErrors} from './errors.ts';
import {getStaffUser} from './getStaffUser.ts';
import type {NewStaffUser, StaffUser} from './schemas.ts';
import {staffUsers} from './tables.ts';

/** Creates an account. A retry with the same `id` returns the existing one. */
export async function createStaffUser(
  database: Database,
  {id = randomUUID(), password, ...fields}: NewStaffUser,
): Promise<StaffUser> {
  const passwordHash = await hashPassword(password);
  try {
    await database
      .insert(staffUsers)
      .values({id, passwordHash, ...fields})
      .onConflictDoNothing({target: staffUsers.id});
  } catch (error) {
    if (getViolatedConstraint(error) === 'staff_users_email_unique') {
      throw staffErrors.create('email_in_use', `email ${fields.email} belongs to another account`, {
        field: 'email',
      });
    }
    throw error;
  }
  return getStaffUser(database, id);
}
