import {randomUUID} from 'node:crypto';
import {getFirstRow} from '../src/db/database.ts';
import {issueToken} from '../src/features/auth/accessTokens.ts';
import {bookings} from '../src/features/bookings/tables.ts';
import {company} from '../src/features/company/tables.ts';
import {customers} from '../src/features/customers/tables.ts';
import {drivers} from '../src/features/drivers/tables.ts';
import {rateCards} from '../src/features/rate-cards/tables.ts';
import {staffUsers} from '../src/features/staff/tables.ts';
import {vehicles} from '../src/features/vehicles/tables.ts';
import {encryptText} from '../src/lib/encryption.ts';
import {NOW, TODAY} from './fakeClock.ts';
import {server, TEST_PASSWORD_HASH} from './testServer.ts';

const KM_PER_DEGREE_OF_LATITUDE = 111.19493;

export const DEPOT_ADDRESS = {
  text: '12 Bourke Road, Alexandria NSW 2015',
  lat: -33.91,
  lng: 151.195,
  placeId: 'depot',
};

/** Returns an address `distanceKm` north of the depot, as the fake routing engine measures it. */
export function buildAddress(
  distanceKm: number,
  text = `${distanceKm} North Street, Sydney NSW 2000`,
) {
  return {
    text,
    lat: DEPOT_ADDRESS.lat + distanceKm / KM_PER_DEGREE_OF_LATITUDE,
    lng: DEPOT_ADDRESS.lng,
    placeId: `north-${distanceKm}`,
  };
}

export async function insertCompany() {
  const values = {
    name: 'Harbour City Couriers',
    phone: '+61255501234',
    depotAddress: DEPOT_ADDRESS,
  };
  return getFirstRow(await server.database.insert(company).values(values).returning());
}

export async function insertStaffUser(overrides: Partial<typeof staffUsers.$inferInsert> = {}) {
  const values = {
    name: 'Alex Chen',
    email: `${randomUUID()}@example.com`,
    role: 'dispatcher' as const,
    passwordHash: TEST_PASSWORD_HASH,
    ...overrides,
  };
  return getFirstRow(await server.database.insert(staffUsers).values(values).returning());
}

export async function insertRateCard(overrides: Partial<typeof rateCards.$inferInsert> = {}) {
  const values = {
    name: 'Standard business',
    baseFee: 2000,
    perKm: 150,
    perItem: 500,
    minCharge: 0,
    ...overrides,
  };
  return getFirstRow(await server.database.insert(rateCards).values(values).returning());
}

export async function insertCustomer(overrides: Partial<typeof customers.$inferInsert> = {}) {
  const rateCardId =
    overrides.isBusiness && !overrides.rateCardId ? (await insertRateCard()).id : null;
  const values = {name: 'Linh Nguyen', phone: '+61491570006', rateCardId, ...overrides};
  return getFirstRow(await server.database.insert(customers).values(values).returning());
}

export async function insertDriver(overrides: Partial<typeof drivers.$inferInsert> = {}) {
  const values = {
    name: "Jack O'Brien",
    phone: '+61491570156',
    licenceNo: '12345678',
    employmentType: 'full_time' as const,
    bankBsb: '062000',
    encryptedBankAccount: encryptText(server.dependencies.encryptionKey, '10203040'),
    ...overrides,
  };
  return getFirstRow(await server.database.insert(drivers).values(values).returning());
}

export async function insertVehicle(overrides: Partial<typeof vehicles.$inferInsert> = {}) {
  const values = {
    rego: randomUUID().slice(0, 6).toUpperCase(),
    capacityM3: 18,
    maxWeightKg: 1500,
    maxStops: 20,
    schedule: {days: [1, 2, 3, 4, 5, 6, 7], start: '07:00', end: '18:00'},
    ...overrides,
  };
  return getFirstRow(await server.database.insert(vehicles).values(values).returning());
}

/** Inserts a delivery from the warehouse, with the customer, driver and outcome fields that its status needs. */
export async function insertBooking(overrides: Partial<typeof bookings.$inferInsert> = {}) {
  const status = overrides.status ?? (overrides.driverId ? 'assigned' : 'pending');
  const needsDriver =
    status !== 'pending' && status !== 'cancelled' && overrides.driverId === undefined;
  const values: typeof bookings.$inferInsert = {
    kind: 'delivery',
    customerId: overrides.customerId ?? (await insertCustomer()).id,
    pickupAddress: DEPOT_ADDRESS,
    dropoffAddress: buildAddress(10),
    useWarehouse: true,
    jobType: 'parcel',
    items: [{description: 'Carton', qty: 1, weightKg: 10, volumeM3: 0.1}],
    paymentType: 'prepaid',
    amount: 4500,
    deliveryDate: TODAY,
    windowStart: '10:00',
    windowEnd: '12:00',
    createdBy: server.admin.id,
    status,
    driverId: needsDriver ? (await insertDriver()).id : null,
    deliveredAt: status === 'delivered' ? NOW : null,
    failedReason: status === 'failed' ? 'customer_absent' : null,
    ...overrides,
  };
  return getFirstRow(await server.database.insert(bookings).values(values).returning());
}

/** Returns a token without an expiry for a caller other than staff. */
export function insertToken(
  subjectType: 'driver' | 'customer' | 'website' | 'tracker',
  subjectId: string,
) {
  return issueToken(server.database, {subjectType, subjectId}, null);
}
