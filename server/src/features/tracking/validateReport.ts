import {round} from 'es-toolkit';
import type {Coordinates} from '../../lib/geo.ts';
import type {TrackerReport} from './osmandProtocol.ts';

/** A higher speed, reported or implied by two positions, is a GPS error. */
export const MAX_SPEED_KMH = 250;
const MAX_CLOCK_SKEW_MS = 2 * 60_000;
const MAX_AGE_MS = 366 * 24 * 60 * 60_000;
/** A less accurate position comes from a cell tower. */
const MAX_ACCURACY_METRES = 250;
/** A coordinate below this magnitude counts as zero. */
const MIN_COORDINATE_DEGREES = 1e-6;

/** A heartbeat has no coordinates. */
export interface Ping extends Partial<Coordinates> {
  at: Date;
  speedKmh: number | null;
  batteryPct: number | null;
}

function toMeasurement(value: number | undefined, max: number, precision: number): number | null {
  return value !== undefined && value >= 0 && value <= max ? round(value, precision) : null;
}

/** A receiver without a fix reports zero. */
function isValidCoordinate(degrees: number, maxDegrees: number): boolean {
  return Math.abs(degrees) >= MIN_COORDINATE_DEGREES && Math.abs(degrees) <= maxDegrees;
}

/** Returns the ping to store, or null if `report` has an invalid time or position. */
export function validateReport(report: TrackerReport, now: Date): Ping | null {
  const {at = now, lat = NaN, lng = NaN, accuracyMetres = 0} = report;
  const ageMs = now.getTime() - at.getTime();
  const hasValidTime = ageMs >= -MAX_CLOCK_SKEW_MS && ageMs <= MAX_AGE_MS;
  const hasValidPosition = isValidCoordinate(lat, 90) && isValidCoordinate(lng, 180);
  const isHeartbeat =
    (report.lat === undefined && report.lng === undefined) || accuracyMetres > MAX_ACCURACY_METRES;
  if (!hasValidTime || !(isHeartbeat || hasValidPosition)) {
    return null;
  }
  return {
    // A time ahead of `now` would outrank the pings that follow.
    at: at > now ? now : at,
    ...(!isHeartbeat && {lat, lng}),
    speedKmh: toMeasurement(report.speedKmh, MAX_SPEED_KMH, 1),
    batteryPct: toMeasurement(report.batteryPct, 100, 0),
  };
}
