import {sql} from 'drizzle-orm';
import {BUSINESS_TIME_ZONE} from '../../lib/businessTime.ts';
import type {Timeliness} from './fieldSchemas.ts';
import {bookings} from './tables.ts';

const localDeliveredAt = sql`(${bookings.deliveredAt} at time zone ${sql.raw(`'${BUSINESS_TIME_ZONE}'`)})`;

/** A booking's delivery-time class, or null unless it is delivered. The window's boundaries are on time. */
export const bookingTimeliness = sql<Timeliness | null>`(case
  when ${bookings.status} <> 'delivered' then null
  when ${localDeliveredAt} < ${bookings.deliveryDate} + ${bookings.windowStart} then 'early'
  when ${localDeliveredAt} > ${bookings.deliveryDate} + ${bookings.windowEnd} then 'late'
  else 'on_time'
end)`;
