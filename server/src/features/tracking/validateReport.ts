import {round} from 'es-toolkit';
import type {Coordinates} from '../../lib/geo.ts';
import type {TrackerReport} from './osmandProtocol.ts';

/** A higher speed, reported or implied by two positions, is a GPS error. */
export const MAX_SPEED_KMH = 250;
const MAX_CLOCK_SKEW_MS = 2 * 60_000;
const MAX_AGE_MS = 366 * 24 * 60 * 60_000;
/** A less accurate position comes from a cell tower. */
const MAX_ACCURACY_METRES = 250;

interface Ping {
  at: Date;
  /** Null for a heartbeat. */
  position: Coordinates | null;
  speedKmh: number | null;
  batteryPct: number | null;
}

function toMeasurement(value: number | undefined, max: number, precision: number): number | null {
  return value !== undefined && value >= 0 && value <= max ? round(value, precision) : null;
}

/** A receiver without a fix reports (0, 0). */
function isValidPosition({lat, lng}: Coordinates): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
}

/** Returns the ping to store, or null if `report` has an invalid time or position. */
export function validateReport(report: TrackerReport, now: Date): Ping | null {
  const {at = now, lat = NaN, lng = NaN, accuracyMetres = 0} = report;
  const ageMs = now.getTime() - at.getTime();
  const hasValidTime = ageMs >= -MAX_CLOCK_SKEW_MS && ageMs <= MAX_AGE_MS;
  const isHeartbeat = report.lat === undefined && report.lng === undefined;
  if (!hasValidTime || !(isHeartbeat || isValidPosition({lat, lng}))) {
    return null;
  }
  return {
    // A time ahead of `now` would outrank the pings that follow.
    at: at > now ? now : at,
    position: isHeartbeat || accuracyMetres > MAX_ACCURACY_METRES ? null : {lat, lng},
    speedKmh: toMeasurement(report.speedKmh, MAX_SPEED_KMH, 1),
    batteryPct: toMeasurement(report.batteryPct, 100, 0),
  };
}
