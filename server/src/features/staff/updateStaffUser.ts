import {and, eq, sql} from 'drizzle-orm';
import {getFirstRow, type Database} from '../../db/database.ts';
import {assertUnchanged} from '../../http/commonErrors.ts';
import {rethrowStaffWriteError, staffErrors} from './errors.ts';
import {lockStaffUser} from './lockStaffUser.ts';
import type {StaffUser, StaffUserChanges} from './schemas.ts';
import {staffUsers} from './tables.ts';

/** Edits, disables or enables an account. A trigger revokes the sessions of a disabled one. */
export function updateStaffUser(
  database: Database,
  id: string,
  changes: StaffUserChanges,
): Promise<StaffUser> {
  return database.transaction(async transaction => {
    // Without this lock, two administrators could demote each other at the same time.
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('runboard_staff'))`);
    assertUnchanged(await lockStaffUser(transaction, id), changes.updatedAt);

    const updatedRows = await transaction
      .update(staffUsers)
      .set(changes)
      .where(eq(staffUsers.id, id))
      .returning()
      .catch(rethrowStaffWriteError);

    const administratorCount = await transaction.$count(
      staffUsers,
      and(eq(staffUsers.role, 'admin'), staffUsers.active),
    );
    if (administratorCount === 0) {
      throw staffErrors.create(
        'last_administrator',
        `Staff user ${id} is the last active administrator`,
      );
    }
    return getFirstRow(updatedRows);
  });
}
