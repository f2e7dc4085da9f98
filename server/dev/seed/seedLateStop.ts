import {and, eq, sql} from 'drizzle-orm';
import {lockAssignments} from '../../src/db/lockAssignments.ts';
import type {Dependencies} from '../../src/dependencies.ts';
import {bookings} from '../../src/features/bookings/tables.ts';
import type {Route} from '../../src/features/routes/schemas.ts';
import {syncRoutesWithBookings} from '../../src/features/routes/syncRoutesWithBookings.ts';
import {toBusinessDate, toBusinessTime} from '../../src/lib/businessTime.ts';

const QUARTER_HOUR_MS = 15 * 60_000;
const WINDOW_DURATION_MS = 60 * 60_000;

/** Gives an upcoming seeded booking on `route` a window that ends 15 to 30 minutes before the vehicle arrives. */
export async function seedLateStop(dependencies: Dependencies, route: Route): Promise<void> {
  const [previousStop, stop] = route.stops
    .filter(({isFinished}) => !isFinished)
    .slice(0, 3)
    .slice(-2);
  if (!previousStop?.eta || !stop?.bookingId) {
    return;
  }
  const {bookingId} = stop;
  const arrivalTime =
    previousStop.eta.getTime() + previousStop.serviceMinutes * 60_000 + stop.travelSeconds * 1000;
  const end = new Date((Math.floor(arrivalTime / QUARTER_HOUR_MS) - 1) * QUARTER_HOUR_MS);
  const start = new Date(end.getTime() - WINDOW_DURATION_MS);
  if (toBusinessDate(start) !== route.date || toBusinessDate(end) !== route.date) {
    return;
  }
  const isSeeded = sql`${bookings.id} in (select unnest(booking_ids) from demo.seeded_days)`;
  await dependencies.database.transaction(async transaction => {
    await lockAssignments(transaction);
    await transaction
      .update(bookings)
      .set({windowStart: toBusinessTime(start), windowEnd: toBusinessTime(end)})
      .where(and(eq(bookings.id, bookingId), isSeeded));
    await syncRoutesWithBookings(transaction, dependencies, [bookingId]);
  });
}
