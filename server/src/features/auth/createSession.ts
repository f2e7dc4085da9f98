import type {Transaction} from '../../db/database.ts';
import type {StaffUser} from '../staff/schemas.ts';
import {issueSessionToken} from './accessTokens.ts';
import {authErrors} from './errors.ts';
import type {Session} from './schemas.ts';

/** Starts a session for `user`, who has proved their identity and was read with `lockStaffUser`. */
export async function createSession(
  transaction: Transaction,
  user: StaffUser,
  now: Date,
): Promise<Session> {
  if (!user.active) {
    throw authErrors.create('account_disabled', 'Account disabled');
  }
  return {token: await issueSessionToken(transaction, user.id, now), user};
}
