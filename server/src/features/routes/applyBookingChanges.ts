import {getPrimaryStopKind} from '../bookings/bookingStops.ts';
import {
  createBookingStop,
  getUnfinishedBookings,
  isPrimaryStop,
  type PlannedStop,
  type RoutePlan,
  type StopBooking,
} from './routePlan.ts';

export interface BookingChange {
  bookingIds: Set<string>;
  /** True if the change gave the bookings a driver. */
  isAssignment: boolean;
}

/** Returns the driver that all `bookings` have, or null. */
export function getSharedDriverId(bookings: StopBooking[]): string | null {
  const driverId = bookings[0]?.driverId ?? null;
  return bookings.every(booking => booking.driverId === driverId) ? driverId : null;
}

/** Copies the booking's address and window. A booking's only stop follows a change of its kind. */
function refreshStop(stop: PlannedStop, stops: PlannedStop[]): PlannedStop {
  const {booking} = stop;
  if (!booking) {
    return stop;
  }
  const primaryStop = stops.find(other => other.booking === booking && isPrimaryStop(other));
  if (primaryStop && primaryStop !== stop) {
    // A primary stop lacks a window only when a change of kind has left it on the other stop.
    const window = primaryStop.windowStart === null ? {windowStart: null, windowEnd: null} : {};
    return {...stop, ...window, address: booking[`${stop.kind}Address`]};
  }
  return {...stop, ...createBookingStop(booking, getPrimaryStopKind(booking)), id: stop.id};
}

/** Moves the route to the driver of all its unfinished bookings, or drops the bookings that left its driver. */
function applyDriverChanges(plan: RoutePlan, {bookingIds, isAssignment}: BookingChange): RoutePlan {
  // A route without a driver may hold bookings that already had different drivers.
  if (plan.driverId === null && !isAssignment) {
    return plan;
  }
  const unfinishedBookings = getUnfinishedBookings(plan.stops);
  const movedBookings = unfinishedBookings.filter(
    booking => bookingIds.has(booking.id) && booking.driverId !== plan.driverId,
  );
  const driverId = getSharedDriverId(unfinishedBookings);
  if (movedBookings.length > 0 && driverId !== null) {
    return {...plan, driverId, jockeyId: plan.jockeyId === driverId ? null : plan.jockeyId};
  }
  return {
    ...plan,
    stops: plan.stops.filter(({booking}) => !booking || !movedBookings.includes(booking)),
  };
}

/** Returns `plan` made consistent with the current state of its stops' bookings. */
export function applyBookingChanges(plan: RoutePlan, change: BookingChange): RoutePlan {
  const stops = plan.stops
    .filter(
      ({booking}) =>
        !booking || (booking.status !== 'cancelled' && booking.deliveryDate === plan.date),
    )
    .map(stop => refreshStop(stop, plan.stops));
  return applyDriverChanges({...plan, stops}, change);
}
