import {randomUUID} from 'node:crypto';
import type {Dependencies} from '../../dependencies.ts';
import {encryptText} from '../../lib/encryption.ts';
import type {NewDriver} from './schemas.ts';
import {drivers} from './tables.ts';

/** Returns the id of the new driver. A retry with the same `id` creates nothing. */
export async function createDriver(
  {database, encryptionKey}: Dependencies,
  {id = randomUUID(), tfn, bankAccount, ...fields}: NewDriver,
): Promise<string> {
  await database
    .insert(drivers)
    .values({
      id,
      ...fields,
      encryptedTfn: tfn && encryptText(encryptionKey, tfn),
      encryptedBankAccount: encryptText(encryptionKey, bankAccount),
    })
    .onConflictDoNothing({target: drivers.id});
  return id;
}
