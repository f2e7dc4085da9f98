import {eq, getTableColumns, sql} from 'drizzle-orm';
import type {Queryable} from '../../db/database.ts';
import {requireRecord} from '../../http/commonErrors.ts';
import {drivers} from '../drivers/tables.ts';
import {staffUsers} from '../staff/tables.ts';
import type {BookingEvent} from './eventSchemas.ts';
import {bookingEvents, bookings} from './tables.ts';

/** Returns the booking's timeline, oldest event first. */
export async function listBookingEvents(
  database: Queryable,
  bookingId: string,
): Promise<BookingEvent[]> {
  const [booking] = await database
    .select({id: bookings.id})
    .from(bookings)
    .where(eq(bookings.id, bookingId));
  requireRecord(booking, 'Booking', bookingId);

  return database
    .select({
      ...getTableColumns(bookingEvents),
      actorName: sql<string | null>`coalesce(${staffUsers.name}, ${drivers.name})`,
    })
    .from(bookingEvents)
    .leftJoin(staffUsers, eq(staffUsers.id, bookingEvents.actorId))
    .leftJoin(drivers, eq(drivers.id, bookingEvents.actorId))
    .where(eq(bookingEvents.bookingId, bookingId))
    .orderBy(bookingEvents.at, bookingEvents.id);
}
