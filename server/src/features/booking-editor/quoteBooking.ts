import {eq} from 'drizzle-orm';
import {isEqual, sumBy} from 'es-toolkit';
import type {Queryable} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import {centsSchema, type Address} from '../../http/schemas.ts';
import type {BookingRow} from '../bookings/tables.ts';
import {customers} from '../customers/tables.ts';
import {rateCards} from '../rate-cards/tables.ts';
import {measureDistanceKm, resolveBookingEnds, type BookingEnds} from './bookingEnds.ts';
import {buildRateBreakdown, type RateCardTerms} from './buildRateBreakdown.ts';
import {bookingEditorErrors} from './errors.ts';
import type {PricedFields, Quote} from './schemas.ts';

/** Returns null for a customer who is not a business. */
async function getCustomerRateCard(
  database: Queryable,
  customerId: string,
): Promise<RateCardTerms | null> {
  const [customer] = await database
    .select({isBusiness: customers.isBusiness, rateCard: rateCards})
    .from(customers)
    .leftJoin(rateCards, eq(rateCards.id, customers.rateCardId))
    .where(eq(customers.id, customerId));
  if (!customer) {
    throw bookingEditorErrors.create('customer_not_found', `No customer has id ${customerId}`, {
      field: 'customerId',
    });
  }
  return customer.isBusiness ? customer.rateCard : null;
}

function isSameAddress(first: Address, second: Address): boolean {
  return first.text === second.text && first.lat === second.lat && first.lng === second.lng;
}

/** Prices `fields`. `savedBooking` keeps its amount unless its customer, addresses or items change. */
export async function quoteBooking(
  dependencies: Dependencies,
  fields: PricedFields,
  savedBooking?: BookingRow,
): Promise<Quote & {ends: BookingEnds}> {
  const rateCard = await getCustomerRateCard(dependencies.database, fields.customerId);
  const ends = await resolveBookingEnds(dependencies.database, fields, savedBooking);
  const isUnchanged =
    savedBooking?.customerId === fields.customerId &&
    isSameAddress(savedBooking.pickupAddress, ends.pickupAddress) &&
    isSameAddress(savedBooking.dropoffAddress, ends.dropoffAddress) &&
    isEqual(savedBooking.items, fields.items);
  const distanceKm = isUnchanged
    ? savedBooking.distanceKm
    : await measureDistanceKm(dependencies, ends, {isRequired: rateCard !== null});
  if (!rateCard) {
    return {ends, distanceKm, amount: null, breakdown: null};
  }

  const itemCount = sumBy(fields.items, item => item.qty);
  const breakdown = buildRateBreakdown(rateCard, distanceKm ?? 0, itemCount);
  const amount = isUnchanged ? savedBooking.amount : breakdown.total;
  if (!centsSchema.safeParse(amount).success) {
    throw bookingEditorErrors.create('rate_too_high', `The rate of ${amount} cents is too high`);
  }
  return {ends, distanceKm, amount, breakdown: breakdown.total === amount ? breakdown : null};
}
