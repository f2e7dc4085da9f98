import {eq} from 'drizzle-orm';
import type {Queryable} from '../../db/database.ts';
import {requireRecord} from '../../http/commonErrors.ts';
import {bookings, type BookingRow} from '../bookings/tables.ts';

export async function getBookingRow(
  database: Queryable,
  id: string,
  {isLocked = false}: {isLocked?: boolean} = {},
): Promise<BookingRow> {
  const query = database.select().from(bookings).where(eq(bookings.id, id));
  const [row] = await (isLocked ? query.for('update') : query);
  return requireRecord(row, 'Booking', id);
}
