import {eq} from 'drizzle-orm';
import type {Dependencies} from '../../dependencies.ts';
import {createSession} from '../auth/createSession.ts';
import type {Session} from '../auth/schemas.ts';
import {lockStaffUser} from '../staff/lockStaffUser.ts';
import {consumeChallenge} from './challenges.ts';
import {biometricErrors} from './errors.ts';
import type {BiometricCredentials} from './schemas.ts';
import {verifySignature} from './signatures.ts';
import {biometricKeys} from './tables.ts';

export async function signInWithBiometrics(
  dependencies: Dependencies,
  {keyId, challenge, signature}: BiometricCredentials,
): Promise<Session> {
  // Outside the transaction, so that a wrong signature also uses up the challenge.
  const key = await consumeChallenge(dependencies, keyId, challenge);
  if (!key || !verifySignature(key.publicKey, challenge, signature)) {
    throw biometricErrors.create(
      'biometric_signature_rejected',
      'challenge is unknown, used or expired, or signature does not match it',
    );
  }

  return dependencies.database.transaction(async transaction => {
    const user = await lockStaffUser(transaction, key.staffId);
    if ((await transaction.$count(biometricKeys, eq(biometricKeys.id, keyId))) === 0) {
      throw biometricErrors.create(
        'biometric_key_revoked',
        `keyId ${keyId} was revoked during the request`,
      );
    }
    return createSession(transaction, user, dependencies.clock.now());
  });
}
