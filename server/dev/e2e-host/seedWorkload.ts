import {range} from 'es-toolkit';
import {getFirstRow} from '../../src/db/database.ts';
import type {Dependencies} from '../../src/dependencies.ts';
import {bookings} from '../../src/features/bookings/tables.ts';
import {conversations, messages} from '../../src/features/chat/tables.ts';
import {company} from '../../src/features/company/tables.ts';
import {customers} from '../../src/features/customers/tables.ts';
import {drivers} from '../../src/features/drivers/tables.ts';
import {insertRoute} from '../../src/features/routes/insertRoute.ts';
import {createStaffUser} from '../../src/features/staff/createStaffUser.ts';
import {vehicles, vehicleStates} from '../../src/features/vehicles/tables.ts';
import type {Address} from '../../src/http/schemas.ts';
import {encryptText} from '../../src/lib/encryption.ts';
import {DEMO_ADDRESSES} from '../demoAddresses.ts';
import {getDemoAddress, getDemoMap, toAddress} from '../demoMap.ts';
import {createRandom} from '../seed/random.ts';
import {TEST_LOGINS, TEST_PASSWORD} from '../testLogins.ts';
import {TODAY} from './startTime.ts';
import type {Workload} from './workloads.ts';

const PHONE = '+61491570006';
const MESSAGE_INTERVAL_MS = 60 * 60_000;

function pickAddress(seed: string): Address {
  return toAddress(createRandom(seed).pickItem(getDemoMap().addresses));
}

/** Returns the first driver's id. */
async function seedFleet(
  {database, encryptionKey, clock}: Dependencies,
  vehicleCount: number,
): Promise<string> {
  const driverValues = range(vehicleCount).map(index => ({
    name: `Driver ${index + 1}`,
    phone: PHONE,
    licenceNo: '12345678',
    employmentType: 'casual' as const,
    bankBsb: '062000',
    encryptedBankAccount: encryptText(encryptionKey, '10203040'),
  }));
  const driverRows = await database.insert(drivers).values(driverValues).returning();
  const vehicleValues = driverRows.map((driver, index) => ({
    rego: `VAN${index + 1}`,
    capacityM3: 18,
    maxWeightKg: 1500,
    maxStops: 20,
    schedule: {days: [1, 2, 3, 4, 5], start: '07:00', end: '18:00'},
    driverId: driver.id,
  }));
  const vehicleRows = await database.insert(vehicles).values(vehicleValues).returning();
  const stateValues = vehicleRows.map(({id, rego}) => {
    const {lat, lng} = pickAddress(rego);
    return {vehicleId: id, lastPingAt: clock.now(), positionAt: clock.now(), lat, lng};
  });
  await database.insert(vehicleStates).values(stateValues);
  return getFirstRow(driverRows).id;
}

async function seedPendingBookings(
  {database}: Dependencies,
  bookingCount: number,
): Promise<{bookingId: string}[]> {
  const customerRows = await database
    .insert(customers)
    .values(range(bookingCount).map(index => ({name: `Customer ${index + 1} Ltd`, phone: PHONE})))
    .returning();
  const pickupAddress = getDemoAddress(DEMO_ADDRESSES.depot);
  const values = customerRows.map((customer): typeof bookings.$inferInsert => ({
    kind: 'delivery',
    customerId: customer.id,
    useWarehouse: true,
    pickupAddress,
    dropoffAddress: pickAddress(customer.name),
    jobType: 'parcel',
    items: [{description: 'Carton', qty: 2, weightKg: 10, volumeM3: 0.1}],
    paymentType: 'prepaid',
    amount: 4500,
    deliveryDate: TODAY,
    windowStart: '12:00',
    windowEnd: '18:00',
  }));
  return database.insert(bookings).values(values).returning({bookingId: bookings.id});
}

async function seedThread(
  {database, clock}: Dependencies,
  driverId: string,
  messageCount: number,
): Promise<void> {
  const lastMessageAt = clock.now();
  const conversationRows = await database
    .insert(conversations)
    .values({
      participantType: 'driver',
      participantId: driverId,
      lastSequence: messageCount,
      lastMessageAt,
    })
    .returning();
  const values = range(1, messageCount + 1).map(sequence => ({
    conversationId: getFirstRow(conversationRows).id,
    sequence,
    clientId: String(sequence),
    senderType: 'driver' as const,
    senderId: driverId,
    senderName: 'Driver 1',
    text: `Update ${sequence}: the lift is out, so I am taking the stairs`,
    sentAt: new Date(lastMessageAt.getTime() - (messageCount - sequence) * MESSAGE_INTERVAL_MS),
    readAt: lastMessageAt,
  }));
  await database.insert(messages).values(values);
}

export async function seedWorkload(dependencies: Dependencies, workload: Workload): Promise<void> {
  const {database} = dependencies;
  const depotAddress = getDemoAddress(DEMO_ADDRESSES.depot);
  await createStaffUser(database, {...TEST_LOGINS.admin, password: TEST_PASSWORD});
  await database.insert(company).values({name: 'Benchmark Couriers', phone: PHONE, depotAddress});
  const driverId = await seedFleet(dependencies, workload.vehicleCount);
  await seedThread(dependencies, driverId, workload.messageCount);
  const stops = await seedPendingBookings(dependencies, workload.bookingCount);
  await database.transaction(transaction =>
    insertRoute(transaction, dependencies, {
      date: TODAY,
      startTime: '11:30',
      driverId: null,
      stops: stops.slice(0, workload.stopCount),
    }),
  );
}
