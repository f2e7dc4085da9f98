import type {Transaction} from '../../db/database.ts';
import {commonErrors} from '../../http/commonErrors.ts';
import type {Principal} from '../../http/principal.ts';
import {listValidTokenIds} from './accessTokens.ts';

/** Throws 401 if the session of `principal` was revoked after its request was authenticated. */
export async function assertSessionIsValid(
  transaction: Transaction,
  principal: Principal,
  now: Date,
): Promise<void> {
  const validTokenIds = await listValidTokenIds(transaction, [principal.tokenId], now);
  if (validTokenIds.length === 0) {
    throw commonErrors.create('unauthenticated', 'The bearer token was revoked during the request');
  }
}
