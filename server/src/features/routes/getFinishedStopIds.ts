import {getStopBookings, isBookingFinished, isPrimaryStop, type PlannedStop} from './routePlan.ts';

/** A stop without a booking and a collection's drop-off have no status, so `isPassed` decides. */
function isStopFinished(stop: PlannedStop, isPassed: boolean): boolean {
  const {booking} = stop;
  if (!booking) {
    return isPassed;
  }
  if (isPrimaryStop(stop)) {
    return isBookingFinished(booking);
  }
  if (stop.kind === 'pickup') {
    return booking.status === 'in_transit' || isBookingFinished(booking);
  }
  return booking.status === 'delivered' ? isPassed : isBookingFinished(booking);
}

export function getFinishedStopIds(stops: PlannedStop[]): Set<string> {
  const lastFinishedIndex = stops.findLastIndex(
    stop => isPrimaryStop(stop) && isStopFinished(stop, false),
  );
  const isRouteFinished = lastFinishedIndex >= 0 && getStopBookings(stops).every(isBookingFinished);
  return new Set(
    stops
      .filter((stop, index) => isStopFinished(stop, isRouteFinished || index < lastFinishedIndex))
      .map(stop => stop.id),
  );
}
