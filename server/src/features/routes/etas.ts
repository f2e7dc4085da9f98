import {toInstant} from '../../lib/businessTime.ts';

interface TimedStop {
  /** Road time from the previous stop, or from the point of departure. */
  travelSeconds: number;
  windowStart: string | null;
  serviceMinutes: number;
}

/** Returns when service starts at each of `stops`. A vehicle that arrives early waits for the window. */
export function calculateEtas(date: string, departure: Date, stops: TimedStop[]): Date[] {
  const etas: Date[] = [];
  let departureMs = departure.getTime();
  for (const {travelSeconds, windowStart, serviceMinutes} of stops) {
    const arrivalMs = departureMs + travelSeconds * 1000;
    const etaMs = Math.max(arrivalMs, windowStart ? toInstant(date, windowStart).getTime() : 0);
    etas.push(new Date(etaMs));
    departureMs = etaMs + serviceMinutes * 60_000;
  }
  return etas;
}

/** Returns the seconds by which `arrival` is after `windowEnd`, or 0. */
export function getLateSeconds(
  date: string,
  windowEnd: string | null,
  arrival: Date | null,
): number {
  if (!windowEnd || !arrival) {
    return 0;
  }
  return Math.max(0, (arrival.getTime() - toInstant(date, windowEnd).getTime()) / 1000);
}
