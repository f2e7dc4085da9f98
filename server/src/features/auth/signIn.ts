import {eq, sql} from 'drizzle-orm';
import type {Dependencies} from '../../dependencies.ts';
import {lockStaffUser} from '../staff/lockStaffUser.ts';
import {staffUsers} from '../staff/tables.ts';
import {createSession} from './createSession.ts';
import {authErrors} from './errors.ts';
import {verifyPassword} from './passwords.ts';
import {consumeAttempt, refundAttempt, type RateLimit} from './rateLimit.ts';
import type {Credentials, Session} from './schemas.ts';

const ADDRESS_LIMIT: RateLimit = {
  name: 'sign-in-address',
  maxAttemptCount: 100,
  windowSeconds: 15 * 60,
};
const ACCOUNT_LIMIT: RateLimit = {
  name: 'sign-in-account',
  maxAttemptCount: 10,
  windowSeconds: 15 * 60,
};

export async function signIn(
  {database, clock}: Dependencies,
  {email, password}: Credentials,
  clientAddress: string,
): Promise<Session> {
  // The key includes the address, so that a stranger cannot lock a staff member out.
  const accountKey = `${clientAddress} ${email}`;
  await consumeAttempt(database, ADDRESS_LIMIT, clientAddress);
  await consumeAttempt(database, ACCOUNT_LIMIT, accountKey);

  const [user] = await database
    .select()
    .from(staffUsers)
    .where(eq(sql`lower(${staffUsers.email})`, email));
  const isPasswordCorrect = await verifyPassword(user?.passwordHash, password);
  if (!user || !isPasswordCorrect) {
    throw authErrors.create('invalid_credentials', 'Wrong email or password');
  }
  await refundAttempt(database, ADDRESS_LIMIT, clientAddress);
  await refundAttempt(database, ACCOUNT_LIMIT, accountKey);

  return database.transaction(async transaction => {
    const lockedUser = await lockStaffUser(transaction, user.id);
    if (lockedUser.passwordHash !== user.passwordHash) {
      throw authErrors.create('invalid_credentials', 'The password changed during the request');
    }
    return createSession(transaction, lockedUser, clock.now());
  });
}
