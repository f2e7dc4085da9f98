import type {Transaction} from '../../db/database.ts';
import {assignBookings} from '../bookings/assignBookings.ts';
import type {ChangeContext} from '../bookings/insertBookingEvents.ts';
import {getUnfinishedBookings, type RoutePlan} from './routePlan.ts';

/** Assigns the route's unfinished bookings to its driver, if it has one. */
export async function assignRouteBookings(
  transaction: Transaction,
  context: ChangeContext,
  {driverId, stops}: RoutePlan,
  {overrideCapacity}: {overrideCapacity?: boolean | null},
): Promise<void> {
  const bookingIds = getUnfinishedBookings(stops).map(booking => booking.id);
  if (driverId !== null && bookingIds.length > 0) {
    await assignBookings(transaction, context, {bookingIds, driverId, overrideCapacity});
  }
}
