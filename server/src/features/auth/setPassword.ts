import {eq} from 'drizzle-orm';
import type {Dependencies} from '../../dependencies.ts';
import type {Principal} from '../../http/principal.ts';
import {biometricKeys} from '../biometrics/tables.ts';
import {lockStaffUser} from '../staff/lockStaffUser.ts';
import {staffUsers} from '../staff/tables.ts';
import {revokeTokens} from './accessTokens.ts';
import {assertSessionIsValid} from './assertSessionIsValid.ts';
import {hashPassword} from './passwords.ts';

/** Sets the password of `staffId`, and revokes their biometric keys and every session but the caller's. */
export async function setPassword(
  {database, clock}: Dependencies,
  principal: Principal,
  {staffId, password}: {staffId: string; password: string},
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await database.transaction(async transaction => {
    await lockStaffUser(transaction, staffId);
    await assertSessionIsValid(transaction, principal, clock.now());
    await transaction
      .update(staffUsers)
      .set({passwordHash, biometricEnabled: false})
      .where(eq(staffUsers.id, staffId));
    await transaction.delete(biometricKeys).where(eq(biometricKeys.staffId, staffId));
    await revokeTokens(transaction, {subjectType: 'staff', subjectId: staffId}, principal.tokenId);
  });
}
