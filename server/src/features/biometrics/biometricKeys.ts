import {randomUUID} from 'node:crypto';
import {and, eq} from 'drizzle-orm';
import type {Database, Queryable, Transaction} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import {commonErrors} from '../../http/commonErrors.ts';
import type {Principal} from '../../http/principal.ts';
import {assertSessionIsValid} from '../auth/assertSessionIsValid.ts';
import {lockStaffUser} from '../staff/lockStaffUser.ts';
import {staffUsers} from '../staff/tables.ts';
import type {BiometricKey, NewBiometricKey} from './schemas.ts';
import {biometricKeys} from './tables.ts';

export function listBiometricKeys(database: Queryable, staffId: string): Promise<BiometricKey[]> {
  return database
    .select({id: biometricKeys.id, createdAt: biometricKeys.createdAt})
    .from(biometricKeys)
    .where(eq(biometricKeys.staffId, staffId))
    .orderBy(biometricKeys.createdAt);
}

async function updateBiometricEnabled(transaction: Transaction, staffId: string): Promise<void> {
  const keyCount = await transaction.$count(biometricKeys, eq(biometricKeys.staffId, staffId));
  await transaction
    .update(staffUsers)
    .set({biometricEnabled: keyCount > 0})
    .where(eq(staffUsers.id, staffId));
}

/** Registers a key for the caller. A retry with the same `id` returns the existing one. */
export function registerBiometricKey(
  {database, clock}: Dependencies,
  principal: Principal,
  {id = randomUUID(), publicKey}: NewBiometricKey,
): Promise<BiometricKey> {
  return database.transaction(async transaction => {
    await lockStaffUser(transaction, principal.id);
    await assertSessionIsValid(transaction, principal, clock.now());
    await transaction
      .insert(biometricKeys)
      .values({id, staffId: principal.id, publicKey})
      .onConflictDoNothing();
    await updateBiometricEnabled(transaction, principal.id);

    const keys = await listBiometricKeys(transaction, principal.id);
    const key = keys.find(candidate => candidate.id === id);
    if (!key) {
      throw commonErrors.create('invalid_value', `id ${id} belongs to another account's key`, {
        field: 'id',
      });
    }
    return key;
  });
}

/** Does nothing if `keyId` is not a key of `staffId`. */
export async function removeBiometricKey(
  database: Database,
  staffId: string,
  keyId: string,
): Promise<void> {
  await database.transaction(async transaction => {
    await lockStaffUser(transaction, staffId);
    await transaction
      .delete(biometricKeys)
      .where(and(eq(biometricKeys.id, keyId), eq(biometricKeys.staffId, staffId)));
    await updateBiometricEnabled(transaction, staffId);
  });
}
