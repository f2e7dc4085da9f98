import {desc, sql} from 'drizzle-orm';
import type {Queryable} from '../../db/database.ts';
import type {StaffUser} from './schemas.ts';
import {staffUsers} from './tables.ts';

/** Returns active accounts, then disabled ones, each group by name. */
export function listStaffUsers(database: Queryable): Promise<StaffUser[]> {
  return database
    .select()
    .from(staffUsers)
    .orderBy(
      desc(staffUsers.active),
      sql`normalize_search_text(${staffUsers.name})`,
      staffUsers.id,
    );
}
