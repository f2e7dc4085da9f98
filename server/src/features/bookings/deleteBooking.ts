import {eq} from 'drizzle-orm';
import {lockAssignments} from '../../db/lockAssignments.ts';
import type {Dependencies} from '../../dependencies.ts';
import {requireRecord} from '../../http/commonErrors.ts';
import {removeBookingsFromRoutes} from '../routes/syncRoutesWithBookings.ts';
import {bookings} from './tables.ts';

export function deleteBooking(dependencies: Dependencies, bookingId: string): Promise<void> {
  return dependencies.database.transaction(async transaction => {
    await lockAssignments(transaction);
    await removeBookingsFromRoutes(transaction, dependencies, [bookingId]);
    const [booking] = await transaction
      .delete(bookings)
      .where(eq(bookings.id, bookingId))
      .returning({id: bookings.id});
    requireRecord(booking, 'Booking', bookingId);
  });
}
