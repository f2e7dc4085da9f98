import {eq, sql, type SQL} from 'drizzle-orm';
import type {Dependencies} from '../../dependencies.ts';
import {requireRecord} from '../../http/commonErrors.ts';
import type {Role} from '../../http/principal.ts';
import {decryptText} from '../../lib/encryption.ts';
import {isOnline} from '../../lib/presence.ts';
import {vehicles} from '../vehicles/tables.ts';
import {maskDigits} from './accountNumbers.ts';
import type {Driver, DriverSummary} from './schemas.ts';
import {driverPresence, drivers} from './tables.ts';

interface DriverRow extends Pick<DriverSummary, 'lastSeen' | 'vehicle'> {
  driver: typeof drivers.$inferSelect;
}

function selectDriverRows({database}: Dependencies, condition: SQL): Promise<DriverRow[]> {
  return database
    .select({
      driver: drivers,
      lastSeen: driverPresence.lastSeen,
      vehicle: {id: vehicles.id, rego: vehicles.rego},
    })
    .from(drivers)
    .leftJoin(driverPresence, eq(driverPresence.driverId, drivers.id))
    .leftJoin(vehicles, eq(vehicles.driverId, drivers.id))
    .where(condition)
    .orderBy(sql`normalize_search_text(${drivers.name})`, drivers.id);
}

function toDriverSummary({driver, lastSeen, vehicle}: DriverRow, now: Date): DriverSummary {
  const {id, name, phone, licenceNo, employmentType, active, updatedAt} = driver;
  const online = active && isOnline(lastSeen, now);
  return {id, name, phone, licenceNo, employmentType, online, lastSeen, vehicle, active, updatedAt};
}

export async function listDrivers(dependencies: Dependencies): Promise<DriverSummary[]> {
  const rows = await selectDriverRows(dependencies, eq(drivers.active, true));
  return rows.map(row => toDriverSummary(row, dependencies.clock.now()));
}

/** Returns an active or removed driver. Only the `admin` role gets the tax and payment details. */
export async function getDriver(
  dependencies: Dependencies,
  id: string,
  role: Role,
): Promise<Driver> {
  const {clock, encryptionKey} = dependencies;
  const rows = await selectDriverRows(dependencies, eq(drivers.id, id));
  const row = requireRecord(rows[0], 'Driver', id);
  const summary = toDriverSummary(row, clock.now());
  if (role !== 'admin') {
    return summary;
  }
  const {encryptedTfn, abn, bankBsb, encryptedBankAccount} = row.driver;
  return {
    ...summary,
    tfn: encryptedTfn && maskDigits(decryptText(encryptionKey, encryptedTfn)),
    abn,
    bankBsb,
    bankAccount: maskDigits(decryptText(encryptionKey, encryptedBankAccount)),
  };
}
