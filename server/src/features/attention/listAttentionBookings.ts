import {and, eq, inArray, sql, type SQL} from 'drizzle-orm';
import type {Database} from '../../db/database.ts';
import {BUSINESS_TIME_ZONE, toBusinessDate} from '../../lib/businessTime.ts';
import {bookings} from '../bookings/tables.ts';
import {customers} from '../customers/tables.ts';
import {drivers} from '../drivers/tables.ts';
import {routeStops} from '../routes/tables.ts';
import type {Attention} from './schemas.ts';

type BookingGroupName = 'late' | 'unassigned' | 'failed';

const isDelivery = eq(bookings.kind, 'delivery');
const isPrimaryStop = sql`${routeStops.bookingId} = ${bookings.id} and (${routeStops.kind} = 'dropoff') = (${isDelivery})`;
const primaryAddressText = sql<string>`
  case when ${isDelivery} then ${bookings.dropoffAddress} else ${bookings.pickupAddress} end ->> 'text'`;
const expectedArrival = sql`coalesce(${routeStops.liveEta}, ${routeStops.eta})`;
const dueAt = sql`(${bookings.deliveryDate} + ${bookings.windowEnd}) at time zone ${BUSINESS_TIME_ZONE}`;

/** An unfinished booking cannot be finished before `now`. */
function selectLateMinutes(now: Date): SQL<number> {
  return sql`greatest(0, floor(extract(epoch from greatest(${expectedArrival}, ${now}) - ${dueAt}) / 60))::int`;
}

/** Returns the size of one of today's groups, and its first `limit` bookings in window order. */
export async function listAttentionBookings(
  database: Database,
  groupName: BookingGroupName,
  now: Date,
  limit: number,
): Promise<Attention[BookingGroupName]> {
  const lateMinutes = selectLateMinutes(now);
  const groupConditions = {
    late: and(inArray(bookings.status, ['assigned', 'in_transit']), sql`${lateMinutes} > 0`),
    unassigned: eq(bookings.status, 'pending'),
    failed: eq(bookings.status, 'failed'),
  };
  const items = await database
    .select({
      id: bookings.id,
      ref: bookings.ref,
      customerName: customers.name,
      addressText: primaryAddressText,
      windowStart: bookings.windowStart,
      windowEnd: bookings.windowEnd,
      driver: {id: drivers.id, name: drivers.name, phone: drivers.phone},
      routeId: routeStops.routeId,
      eta: sql`case when ${expectedArrival} > ${now} then ${expectedArrival} end`.mapWith(
        routeStops.eta,
      ),
      lateMinutes,
      failedReason: bookings.failedReason,
      groupSize: sql<number>`count(*) over ()::int`,
    })
    .from(bookings)
    .innerJoin(customers, eq(customers.id, bookings.customerId))
    .leftJoin(drivers, eq(drivers.id, bookings.driverId))
    .leftJoin(routeStops, isPrimaryStop)
    .where(and(eq(bookings.deliveryDate, toBusinessDate(now)), groupConditions[groupName]))
    .orderBy(bookings.windowStart, bookings.windowEnd, bookings.ref)
    .limit(limit);
  return {count: items[0]?.groupSize ?? 0, items};
}
