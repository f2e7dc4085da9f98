import {eq} from 'drizzle-orm';
import type {Dependencies} from '../../dependencies.ts';
import type {Principal} from '../../http/principal.ts';
import {staffUsers} from '../staff/tables.ts';
import {authErrors} from './errors.ts';
import {verifyPassword} from './passwords.ts';
import {consumeAttempt, refundAttempt, type RateLimit} from './rateLimit.ts';
import type {PasswordChange} from './schemas.ts';
import {setPassword} from './setPassword.ts';

const ATTEMPT_LIMIT: RateLimit = {
  name: 'change-password',
  maxAttemptCount: 5,
  windowSeconds: 15 * 60,
};

export async function changePassword(
  dependencies: Dependencies,
  principal: Principal,
  {currentPassword, newPassword}: PasswordChange,
): Promise<void> {
  const {database} = dependencies;
  await consumeAttempt(database, ATTEMPT_LIMIT, principal.id);
  const [user] = await database.select().from(staffUsers).where(eq(staffUsers.id, principal.id));
  if (!(await verifyPassword(user?.passwordHash, currentPassword))) {
    throw authErrors.create('wrong_password', 'currentPassword does not match the account', {
      field: 'currentPassword',
    });
  }
  await refundAttempt(database, ATTEMPT_LIMIT, principal.id);

  await setPassword(dependencies, principal, {staffId: principal.id, password: newPassword});
}
