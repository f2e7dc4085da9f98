import {and, eq} from 'drizzle-orm';
import type {Dependencies} from '../../dependencies.ts';
import {assertUnchanged, requireRecord} from '../../http/commonErrors.ts';
import {encryptText} from '../../lib/encryption.ts';
import type {DriverChanges} from './schemas.ts';
import {drivers} from './tables.ts';

export async function updateDriver(
  {database, encryptionKey}: Dependencies,
  id: string,
  {tfn, bankAccount, ...fields}: DriverChanges,
): Promise<void> {
  await database.transaction(async transaction => {
    const [driver] = await transaction
      .select({updatedAt: drivers.updatedAt})
      .from(drivers)
      .where(and(eq(drivers.id, id), drivers.active))
      .for('no key update');
    assertUnchanged(requireRecord(driver, 'Driver', id), fields.updatedAt);

    // Drizzle leaves a column unchanged for undefined, and clears it for null.
    await transaction
      .update(drivers)
      .set({
        ...fields,
        encryptedTfn: tfn && encryptText(encryptionKey, tfn),
        encryptedBankAccount: bankAccount && encryptText(encryptionKey, bankAccount),
      })
      .where(eq(drivers.id, id));
  });
}
