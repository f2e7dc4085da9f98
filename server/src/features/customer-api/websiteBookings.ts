import {and, desc, eq, sql} from 'drizzle-orm';
import {z} from 'zod';
import type {Database} from '../../db/database.ts';
import {requireRecord} from '../../http/commonErrors.ts';
import {decodeCursor, toPage, type Page} from '../../http/pagination.ts';
import {dateSchema, idSchema} from '../../http/schemas.ts';
import {bookings, type BookingRow} from '../bookings/tables.ts';
import {customerApiErrors} from './errors.ts';

const sortKeySchema = z.tuple([dateSchema, idSchema]);

export async function listWebsiteBookings(
  database: Database,
  customerId: string,
  {cursor, limit}: {cursor?: string; limit: number},
): Promise<Page<BookingRow>> {
  const rows = await database
    .select()
    .from(bookings)
    .where(
      and(
        eq(bookings.customerId, customerId),
        cursor
          ? sql`(${bookings.deliveryDate}, ${bookings.id}) < ${decodeCursor(cursor, sortKeySchema)}`
          : undefined,
      ),
    )
    .orderBy(desc(bookings.deliveryDate), desc(bookings.id))
    .limit(limit + 1);
  return toPage(rows, limit, booking => [booking.deliveryDate, booking.id]);
}

/** Sets or replaces the rating of one of the customer's delivered bookings. */
export async function rateBooking(
  database: Database,
  customerId: string,
  bookingId: string,
  feedbackRating: number,
): Promise<BookingRow> {
  const isOwnBooking = and(eq(bookings.id, bookingId), eq(bookings.customerId, customerId));
  const [row] = await database.select().from(bookings).where(isOwnBooking);
  const booking = requireRecord(row, 'Booking', bookingId);
  if (booking.status !== 'delivered') {
    throw customerApiErrors.create(
      'booking_not_delivered',
      `Booking ${booking.ref} has status ${booking.status}; expected delivered`,
    );
  }
  await database.update(bookings).set({feedbackRating}).where(isOwnBooking);
  return {...booking, feedbackRating};
}
