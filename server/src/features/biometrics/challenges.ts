import {randomBytes} from 'node:crypto';
import {and, eq, gt} from 'drizzle-orm';
import type {Dependencies} from '../../dependencies.ts';
import {biometricErrors} from './errors.ts';
import {biometricKeys} from './tables.ts';

const CHALLENGE_TIMEOUT_MS = 2 * 60_000;

/** Returns a new challenge for `keyId`, which replaces any earlier one. */
export async function issueChallenge(
  {database, clock}: Dependencies,
  keyId: string,
): Promise<string> {
  const challenge = randomBytes(32).toString('base64url');
  const {rowCount} = await database
    .update(biometricKeys)
    .set({challenge, challengeExpiresAt: new Date(clock.now().getTime() + CHALLENGE_TIMEOUT_MS)})
    .where(eq(biometricKeys.id, keyId));
  if (rowCount === 0) {
    throw biometricErrors.create('biometric_key_revoked', `keyId ${keyId} is not registered`);
  }
  return challenge;
}

/** Clears an unexpired `challenge` and returns its key. Of concurrent calls, only one gets the key. */
export async function consumeChallenge(
  {database, clock}: Dependencies,
  keyId: string,
  challenge: string,
): Promise<typeof biometricKeys.$inferSelect | undefined> {
  const [key] = await database
    .update(biometricKeys)
    .set({challenge: null, challengeExpiresAt: null})
    .where(
      and(
        eq(biometricKeys.id, keyId),
        eq(biometricKeys.challenge, challenge),
        gt(biometricKeys.challengeExpiresAt, clock.now()),
      ),
    )
    .returning();
  return key;
}
