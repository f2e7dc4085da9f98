import {chunk, clamp, sortBy, zip} from 'es-toolkit';
import {getPrimaryAddress, SERVICE_MINUTES} from '../../src/features/bookings/bookingStops.ts';
import type {BookingRow} from '../../src/features/bookings/tables.ts';
import {toMinuteOfDay} from '../../src/lib/businessTime.ts';
import {getDistanceMetres, type Coordinates} from '../../src/lib/geo.ts';

const MIN_STOP_COUNT = 7;
const MINUTES_BETWEEN_STOPS = 45;
const LAST_WINDOW_START_MINUTE = 23 * 60;
const LAST_MINUTE_OF_DAY = 24 * 60 - 1;

export interface Crew {
  driverId: string;
  driverName: string;
  vehicleId: string;
}

export interface Run extends Crew {
  startTime: string;
  /** In driving order, with windows that suit that order. */
  bookings: BookingRow[];
}

function formatMinuteOfDay(minuteOfDay: number): string {
  return new Date(clamp(minuteOfDay, 0, LAST_MINUTE_OF_DAY) * 60_000).toISOString().slice(11, 16);
}

function assignWindows(runBookings: BookingRow[], startMinute: number): BookingRow[] {
  let arrivalMinute = startMinute + 15;
  return runBookings.map(booking => {
    const windowStartMinute = Math.min(
      Math.floor(arrivalMinute / 30) * 30,
      LAST_WINDOW_START_MINUTE,
    );
    arrivalMinute += SERVICE_MINUTES[booking.jobType] + MINUTES_BETWEEN_STOPS;
    return {
      ...booking,
      windowStart: formatMinuteOfDay(windowStartMinute),
      windowEnd: formatMinuteOfDay(windowStartMinute + 120),
    };
  });
}

/** Moves each window that has already opened to within the three hours after `time`. */
export function postponeWindows(pendingBookings: BookingRow[], time: string): BookingRow[] {
  const nextHour = Math.ceil(toMinuteOfDay(time) / 60);
  return pendingBookings
    .filter(booking => booking.windowStart < time)
    .map((booking, index) => {
      const startMinute = Math.min((nextHour + (index % 3)) * 60, LAST_WINDOW_START_MINUTE);
      return {
        ...booking,
        windowStart: formatMinuteOfDay(startMinute),
        windowEnd: formatMinuteOfDay(startMinute + 180),
      };
    });
}

/** Gives each crew one sector around the depot, driven from the nearest stop outwards. */
export function planRuns(
  dayBookings: BookingRow[],
  crews: Crew[],
  depot: Coordinates,
  startMinute: number,
): Run[] {
  if (dayBookings.length === 0 || crews.length === 0) {
    return [];
  }
  function getBearing(booking: BookingRow): number {
    const {lat, lng} = getPrimaryAddress(booking);
    return Math.atan2(lng - depot.lng, lat - depot.lat);
  }
  const sectors = chunk(
    sortBy(dayBookings, [getBearing]),
    Math.max(Math.ceil(dayBookings.length / crews.length), MIN_STOP_COUNT),
  );

  return zip(sectors, crews.slice(0, sectors.length)).map(([sector, crew], index) => {
    const runStartMinute = startMinute + (index % 3) * 30;
    const orderedBookings = sortBy(sector, [
      booking => getDistanceMetres(depot, getPrimaryAddress(booking)),
    ]);
    return {
      ...crew,
      startTime: formatMinuteOfDay(runStartMinute),
      bookings: assignWindows(orderedBookings, runStartMinute),
    };
  });
}
