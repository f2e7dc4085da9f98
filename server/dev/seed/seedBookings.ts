import {sql} from 'drizzle-orm';
import {range} from 'es-toolkit';
import type {Transaction} from '../../src/db/database.ts';
import type {Dependencies} from '../../src/dependencies.ts';
import {bookingEvents, bookings} from '../../src/features/bookings/tables.ts';
import {customers} from '../../src/features/customers/tables.ts';
import {rateCards} from '../../src/features/rate-cards/tables.ts';
import {staffUsers} from '../../src/features/staff/tables.ts';
import {getDistanceMetres} from '../../src/lib/geo.ts';
import {DEMO_ADDRESSES} from '../demoAddresses.ts';
import {getDemoAddress, getDemoMap, toAddress} from '../demoMap.ts';
import {buildBookings, type BookingSources} from './buildBookings.ts';
import {createRandom} from './random.ts';

const DESTINATION_COUNT = 300;
const SERVICE_RADIUS_METRES = 10_500;

export async function loadBookingSources({
  database,
  routingEngine,
  clock,
}: Dependencies): Promise<BookingSources> {
  const random = createRandom('destinations');
  const depotAddress = getDemoAddress(DEMO_ADDRESSES.depot);
  const serviceArea = getDemoMap().addresses.filter(
    ({point: [lat, lng]}) => getDistanceMetres(depotAddress, {lat, lng}) < SERVICE_RADIUS_METRES,
  );
  const destinations = await Promise.all(
    range(DESTINATION_COUNT).map(async () => {
      const address = toAddress(random.pickItem(serviceArea));
      const {distanceMetres} = await routingEngine.getLeg(depotAddress, address, {
        avoidTolls: false,
      });
      return {address, distanceKm: Math.round(distanceMetres / 100) / 10};
    }),
  );
  const staff = await database
    .select()
    .from(staffUsers)
    .where(sql`${staffUsers.active}`)
    .orderBy(staffUsers.name);
  return {
    now: clock.now(),
    depotAddress,
    destinations,
    customers: await database.select().from(customers).orderBy(customers.name),
    rateCards: await database.select().from(rateCards),
    staffIds: staff.map(user => user.id),
  };
}

/** Inserts one day's pending bookings, and returns their ids. */
export async function seedBookings(
  transaction: Transaction,
  date: string,
  sources: BookingSources,
): Promise<string[]> {
  const rows = await transaction.insert(bookings).values(buildBookings(date, sources)).returning();
  await transaction.insert(bookingEvents).values(
    rows.map(row => ({
      bookingId: row.id,
      at: row.createdAt,
      actorId: row.createdBy,
      type: 'created' as const,
    })),
  );
  return rows.map(row => row.id);
}
