import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import type {Dependencies} from '../../dependencies.ts';
import {getBooking} from '../bookings/getBooking.ts';
import {insertBookingEvents} from '../bookings/insertBookingEvents.ts';
import type {Booking} from '../bookings/schemas.ts';
import {bookings} from '../bookings/tables.ts';
import {buildBookingValues} from './buildBookingValues.ts';
import type {NewBooking} from './schemas.ts';

/** Creates a pending booking. A retry with the same `id` returns the existing one. */
export async function createBooking(
  dependencies: Dependencies,
  input: NewBooking,
  actorId: string,
): Promise<Booking> {
  const {database, clock} = dependencies;
  const id = input.id ?? randomUUID();
  if ((await database.$count(bookings, eq(bookings.id, id))) > 0) {
    return getBooking(database, id);
  }
  const values = await buildBookingValues(dependencies, input);

  return database.transaction(async transaction => {
    const at = clock.now();
    const {rowCount} = await transaction
      .insert(bookings)
      .values({...values, id, createdAt: at, createdBy: actorId})
      .onConflictDoNothing({target: bookings.id});
    if (rowCount === 1) {
      await insertBookingEvents(transaction, {actorId, at}, [{bookingId: id, type: 'created'}]);
    }
    return getBooking(transaction, id);
  });
}
