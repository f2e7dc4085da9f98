import {getFirstRow} from '../../src/db/database.ts';
import type {Dependencies} from '../../src/dependencies.ts';
import {hashPassword} from '../../src/features/auth/passwords.ts';
import {company} from '../../src/features/company/tables.ts';
import {customers} from '../../src/features/customers/tables.ts';
import {drivers} from '../../src/features/drivers/tables.ts';
import {rateCards} from '../../src/features/rate-cards/tables.ts';
import {staffUsers} from '../../src/features/staff/tables.ts';
import {vehicles} from '../../src/features/vehicles/tables.ts';
import {encryptText} from '../../src/lib/encryption.ts';
import {DEMO_ADDRESSES} from '../demoAddresses.ts';
import {getDemoAddress} from '../demoMap.ts';
import {TEST_LOGINS, TEST_PASSWORD} from '../testLogins.ts';
import {BUSINESS_NAMES, DRIVER_NAMES, FICTIONAL_MOBILES, HOUSEHOLD_NAMES} from './people.ts';
import {createRandom, type Random} from './random.ts';

const REGOS = [
  'CX81LM',
  'DK42QP',
  'EB07TR',
  'DN55WA',
  'CY19HF',
  'EA63KS',
  'DF28BV',
  'EC90JD',
  'CW74NG',
  'DP36ZE',
  'EF12MU',
];
const VEHICLE_SIZES = [
  {capacityM3: 18, maxWeightKg: 2500, maxStops: 20},
  {capacityM3: 24, maxWeightKg: 3000, maxStops: 20},
  {capacityM3: 32, maxWeightKg: 4500, maxStops: 16},
] as const;
const SCHEDULE = {days: [1, 2, 3, 4, 5, 6, 7], start: '06:00', end: '20:00'};
const ON_CALL_SCHEDULE = {...SCHEDULE, start: '00:00', end: '23:59'};

/** These get no route today, so that the day can be planned at any hour. */
export const ON_CALL_REGOS = ['EB07TR', 'EC90JD', 'EF12MU'];

function buildDriver(
  name: string,
  random: Random,
  encryptionKey: Buffer,
): typeof drivers.$inferInsert {
  const employmentType = random.pickItem([
    'full_time',
    'full_time',
    'part_time',
    'casual',
    'contractor',
  ] as const);
  return {
    name,
    phone: random.pickItem(FICTIONAL_MOBILES),
    licenceNo: String(random.getInteger(10_000_000, 29_999_999)),
    employmentType,
    encryptedTfn: encryptText(encryptionKey, '123456782'),
    abn: employmentType === 'contractor' ? '51824753556' : null,
    bankBsb: '062000',
    encryptedBankAccount: encryptText(
      encryptionKey,
      String(random.getInteger(10_000_000, 99_999_999)),
    ),
  };
}

/** Inserts the company, staff, rate cards, customers, drivers and vehicles, unless they exist. */
export async function seedCompany({database, encryptionKey}: Dependencies): Promise<void> {
  if ((await database.$count(company)) > 0) {
    return;
  }
  const random = createRandom('company');
  const passwordHash = await hashPassword(TEST_PASSWORD);

  await database.transaction(async transaction => {
    await transaction.insert(company).values({
      name: 'Harbour City Couriers',
      phone: '+61255501234',
      depotAddress: getDemoAddress(DEMO_ADDRESSES.depot),
    });
    await transaction
      .insert(staffUsers)
      .values(Object.values(TEST_LOGINS).map(login => ({...login, passwordHash})));

    const cards = await transaction
      .insert(rateCards)
      .values([
        {name: 'Standard business', baseFee: 2000, perKm: 150, perItem: 500, minCharge: 3000},
        {name: 'Bulky goods', baseFee: 6500, perKm: 280, perItem: 1800, minCharge: 9500},
        {name: 'High volume', baseFee: 1400, perKm: 120, perItem: 300, minCharge: 2200},
      ])
      .returning();
    await transaction.insert(customers).values([
      ...BUSINESS_NAMES.map((name, index) => ({
        name,
        phone: random.pickItem(FICTIONAL_MOBILES),
        email: `${name.toLowerCase().replace(/\W+/g, '.')}@example.com`,
        isBusiness: true,
        rateCardId: (index < 4 ? getFirstRow(cards) : random.pickItem(cards)).id,
      })),
      ...HOUSEHOLD_NAMES.map(name => ({name, phone: random.pickItem(FICTIONAL_MOBILES)})),
    ]);

    const driverRows = await transaction
      .insert(drivers)
      .values(DRIVER_NAMES.map(name => buildDriver(name, random, encryptionKey)))
      .returning();
    await transaction.insert(vehicles).values(
      REGOS.map((rego, index) => ({
        rego,
        ...random.pickItem(VEHICLE_SIZES),
        schedule: ON_CALL_REGOS.includes(rego) ? ON_CALL_SCHEDULE : SCHEDULE,
        driverId: driverRows[index]?.id,
      })),
    );
  });
}
