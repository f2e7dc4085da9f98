import {range, sumBy, uniqBy} from 'es-toolkit';
import type {JobItem, JobType} from '../../src/features/bookings/fieldSchemas.ts';
import type {bookings} from '../../src/features/bookings/tables.ts';
import type {customers} from '../../src/features/customers/tables.ts';
import {calculateRate} from '../../src/features/rate-cards/calculateRate.ts';
import type {rateCards} from '../../src/features/rate-cards/tables.ts';
import type {Address} from '../../src/http/schemas.ts';
import {addDays, getIsoWeekday, toInstant} from '../../src/lib/businessTime.ts';
import {DRIVER_NOTES, ITEM_CATALOGUE, MANUAL_PRICE_DOLLARS} from './jobCatalogue.ts';
import {FICTIONAL_MOBILES, HOUSEHOLD_NAMES} from './people.ts';
import {createRandom, type Random} from './random.ts';

const BOOKING_COUNT_BY_WEEKDAY = [62, 66, 64, 68, 74, 52, 44];
const WINDOWS = [
  ['08:00', '11:00'],
  ['09:00', '12:00'],
  ['10:00', '12:00'],
  ['11:00', '14:00'],
  ['12:00', '15:00'],
  ['14:00', '17:00'],
  ['09:00', '17:00'],
] as const;

type NewBookingRow = typeof bookings.$inferInsert;

/** An address and its road distance from the depot. */
export interface Destination {
  address: Address;
  distanceKm: number;
}

export interface BookingSources {
  now: Date;
  depotAddress: Address;
  destinations: Destination[];
  customers: (typeof customers.$inferSelect)[];
  rateCards: (typeof rateCards.$inferSelect)[];
  staffIds: string[];
}

function buildItems(jobType: JobType, random: Random): JobItem[] {
  const lineCount = jobType === 'removal' ? 1 : random.getInteger(1, 2);
  const items = range(lineCount).map(() => ({
    ...random.pickItem(ITEM_CATALOGUE[jobType]),
    qty: jobType === 'parcel' ? random.getInteger(1, 4) : 1,
  }));
  return uniqBy(items, item => item.description);
}

function buildBooking(
  deliveryDate: string,
  sources: BookingSources,
  random: Random,
): NewBookingRow {
  const isBusiness = random.getBoolean(0.5);
  const customer = random.pickItem(
    sources.customers.filter(candidate => candidate.isBusiness === isBusiness),
  );
  const rateCard = sources.rateCards.find(card => card.id === customer.rateCardId);
  const jobType = random.pickItem<JobType>([
    'parcel',
    'parcel',
    'parcel',
    'furniture',
    'furniture',
    isBusiness ? 'pallet' : 'removal',
  ]);
  const items = buildItems(jobType, random);
  const {address, distanceKm} = random.pickItem(sources.destinations);
  const kind = random.getBoolean(0.78) ? 'delivery' : 'collection';
  const amount = rateCard
    ? calculateRate(
        rateCard,
        distanceKm,
        sumBy(items, item => item.qty),
      )
    : random.getInteger(...MANUAL_PRICE_DOLLARS[jobType]) * 100;
  const paymentType = isBusiness ? 'account' : random.pickItem(['prepaid', 'cod'] as const);
  const [windowStart, windowEnd] = random.pickItem(WINDOWS);
  const bookedAt = toInstant(
    addDays(deliveryDate, -random.getInteger(2, 5)),
    `${random.getInteger(10, 16)}:${random.getInteger(10, 59)}`,
  );

  return {
    kind,
    customerId: customer.id,
    pickupAddress: kind === 'delivery' ? sources.depotAddress : address,
    dropoffAddress: kind === 'delivery' ? address : sources.depotAddress,
    useWarehouse: true,
    distanceKm,
    jobType,
    items,
    shippingLabel: isBusiness && random.getBoolean(0.6),
    paymentType,
    codAmount: paymentType === 'cod' ? amount : null,
    amount,
    deliveryDate,
    windowStart,
    windowEnd,
    notes: random.getBoolean(0.3) ? random.pickItem(DRIVER_NOTES) : null,
    contactName: isBusiness ? random.pickItem(HOUSEHOLD_NAMES) : null,
    contactPhone: isBusiness ? random.pickItem(FICTIONAL_MOBILES) : null,
    createdBy: random.pickItem(sources.staffIds),
    createdAt: bookedAt < sources.now ? bookedAt : sources.now,
  };
}

/** Returns one day's pending bookings. */
export function buildBookings(date: string, sources: BookingSources): NewBookingRow[] {
  const random = createRandom(`bookings ${date}`);
  const bookingCount =
    (BOOKING_COUNT_BY_WEEKDAY[getIsoWeekday(date) - 1] ?? 0) + random.getInteger(-6, 6);
  return range(bookingCount).map(() => buildBooking(date, sources, random));
}
