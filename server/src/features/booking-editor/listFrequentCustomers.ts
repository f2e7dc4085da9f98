import {count, desc, eq} from 'drizzle-orm';
import type {Queryable} from '../../db/database.ts';
import {bookings} from '../bookings/tables.ts';
import {customerColumns} from '../customers/getCustomer.ts';
import type {Customer} from '../customers/schemas.ts';
import {customers} from '../customers/tables.ts';
import {rateCards} from '../rate-cards/tables.ts';

const MAX_BOOKING_COUNT = 1000;
const MAX_CUSTOMER_COUNT = 12;

/** Returns the customers who have the most of the latest bookings. */
export function listFrequentCustomers(database: Queryable): Promise<Customer[]> {
  const latestBookings = database
    .select({customerId: bookings.customerId})
    .from(bookings)
    .orderBy(desc(bookings.deliveryDate))
    .limit(MAX_BOOKING_COUNT)
    .as('latest_bookings');
  return database
    .select(customerColumns)
    .from(latestBookings)
    .innerJoin(customers, eq(customers.id, latestBookings.customerId))
    .leftJoin(rateCards, eq(rateCards.id, customers.rateCardId))
    .groupBy(customers.id, rateCards.name)
    .orderBy(desc(count()), customers.name)
    .limit(MAX_CUSTOMER_COUNT);
}
