import {desc, eq} from 'drizzle-orm';
import {z} from 'zod';
import type {Queryable} from '../../db/database.ts';
import {addressSchema} from '../../http/schemas.ts';
import {getPrimaryAddress} from '../bookings/bookingStops.ts';
import {bookings} from '../bookings/tables.ts';

const MAX_BOOKING_COUNT = 200;
const MAX_ADDRESS_COUNT = 50;

export const recentAddressSchema = z
  .object({address: addressSchema, useCount: z.int()})
  .meta({id: 'RecentAddress'});

type RecentAddress = z.output<typeof recentAddressSchema>;

/** Returns the addresses of a customer's latest bookings, apart from the warehouse, most used first. */
export async function listRecentAddresses(
  database: Queryable,
  customerId: string,
): Promise<RecentAddress[]> {
  const {kind, useWarehouse, pickupAddress, dropoffAddress} = bookings;
  const rows = await database
    .select({kind, useWarehouse, pickupAddress, dropoffAddress})
    .from(bookings)
    .where(eq(bookings.customerId, customerId))
    .orderBy(desc(bookings.deliveryDate))
    .limit(MAX_BOOKING_COUNT);
  const addresses = rows.flatMap(row =>
    row.useWarehouse ? [getPrimaryAddress(row)] : [row.dropoffAddress, row.pickupAddress],
  );

  const entriesByText = new Map<string, RecentAddress>();
  for (const address of addresses) {
    const entry = entriesByText.get(address.text) ?? {address, useCount: 0};
    entry.useCount++;
    entriesByText.set(address.text, entry);
  }
  return [...entriesByText.values()]
    .sort((a, b) => b.useCount - a.useCount)
    .slice(0, MAX_ADDRESS_COUNT);
}
