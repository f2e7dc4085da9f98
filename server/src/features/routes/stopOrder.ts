import {minBy, range, sortBy} from 'es-toolkit';
import {getDistanceMetres} from '../../lib/geo.ts';
import {getPrimaryStopKind} from '../bookings/bookingStops.ts';
import {getFinishedStopIds} from './getFinishedStopIds.ts';
import {
  createBookingStop,
  isWarehousePickup,
  type PlannedStop,
  type RoutePlan,
  type StopBooking,
} from './routePlan.ts';

interface StopPair {
  booking: StopBooking;
  pickup: PlannedStop;
  dropoff: PlannedStop;
}

/** Returns the bookings whose drop-off comes before their pickup. */
export function findInvertedPairs(stops: PlannedStop[]): StopPair[] {
  return stops.flatMap((pickup, index) => {
    const {booking, kind} = pickup;
    if (!booking || kind !== 'pickup') {
      return [];
    }
    const dropoff = stops.slice(0, index).find(stop => stop.booking?.id === booking.id);
    return dropoff ? {booking, pickup, dropoff} : [];
  });
}

/** Flips the order, except for finished stops and a leading warehouse pickup, then restores precedence. */
export function reverseStops({stops, depotAddress}: RoutePlan): PlannedStop[] {
  const fixedIds = getFinishedStopIds(stops);
  if (stops[0] && isWarehousePickup(stops[0], depotAddress)) {
    fixedIds.add(stops[0].id);
  }
  const movableStops = stops.filter(stop => !fixedIds.has(stop.id));
  const reversed = stops.map(stop => (fixedIds.has(stop.id) ? stop : (movableStops.pop() ?? stop)));

  const swaps = new Map<PlannedStop, PlannedStop>();
  for (const {pickup, dropoff} of findInvertedPairs(reversed)) {
    swaps.set(pickup, dropoff).set(dropoff, pickup);
  }
  return reversed.map(stop => swaps.get(stop) ?? stop);
}

/** Returns the index after the last finished stop. */
export function getFirstOpenIndex(stops: PlannedStop[]): number {
  const finishedStopIds = getFinishedStopIds(stops);
  return stops.findLastIndex(stop => finishedStopIds.has(stop.id)) + 1;
}

/** Inserts each booking's primary stop before the first open stop whose window opens later. */
export function insertInWindowOrder(stops: PlannedStop[], bookings: StopBooking[]): PlannedStop[] {
  const firstOpenIndex = getFirstOpenIndex(stops);
  const result = [...stops];
  for (const booking of sortBy(bookings, ['windowStart', 'windowEnd'])) {
    const laterIndex = result.findIndex(
      ({windowStart}, index) =>
        index >= firstOpenIndex && windowStart !== null && windowStart > booking.windowStart,
    );
    const stop = createBookingStop(booking, getPrimaryStopKind(booking));
    result.splice(laterIndex === -1 ? result.length : laterIndex, 0, stop);
  }
  return result;
}

/** Inserts `newStop` where its straight-line detour is shortest, on the correct side of its booking's other stop. */
export function insertWithShortestDetour(
  {stops, depotAddress}: RoutePlan,
  newStop: PlannedStop,
): PlannedStop[] {
  const {booking, kind, address} = newStop;
  const pairIndex = booking ? stops.findIndex(stop => stop.booking?.id === booking.id) : -1;
  const maxIndex = kind === 'pickup' && pairIndex >= 0 ? pairIndex : stops.length;
  const minIndex = Math.max(getFirstOpenIndex(stops), kind === 'dropoff' ? pairIndex + 1 : 0);

  function getDetourMetres(index: number): number {
    const previous = stops[index - 1]?.address ?? depotAddress;
    const next = stops[index]?.address;
    return (
      (previous ? getDistanceMetres(previous, address) : 0) +
      (next ? getDistanceMetres(address, next) : 0) -
      (previous && next ? getDistanceMetres(previous, next) : 0)
    );
  }

  const bestIndex = minBy(range(minIndex, maxIndex + 1), getDetourMetres) ?? maxIndex;
  return stops.toSpliced(bestIndex, 0, newStop);
}
