import {eq} from 'drizzle-orm';
import type {Queryable} from '../../db/database.ts';
import {requireRecord} from '../../http/commonErrors.ts';
import type {StaffUser} from './schemas.ts';
import {staffUsers} from './tables.ts';

export async function getStaffUser(database: Queryable, id: string): Promise<StaffUser> {
  const [user] = await database.select().from(staffUsers).where(eq(staffUsers.id, id));
  return requireRecord(user, 'Staff user', id);
}
