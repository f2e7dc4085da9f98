import type {Database} from '../../db/database.ts';
import {decryptText} from '../../lib/encryption.ts';
import {drivers} from './tables.ts';

/** Throws unless `key` decrypts the oldest driver's record, so that records never mix two keys. */
export async function assertEncryptionKeyMatches(database: Database, key: Buffer): Promise<void> {
  const [driver] = await database.select().from(drivers).orderBy(drivers.createdAt).limit(1);
  if (!driver) {
    return;
  }
  try {
    decryptText(key, driver.encryptedBankAccount);
  } catch (cause) {
    throw new Error(
      `DATA_ENCRYPTION_KEY does not decrypt the bank account of driver ${driver.id}`,
      {
        cause,
      },
    );
  }
}
