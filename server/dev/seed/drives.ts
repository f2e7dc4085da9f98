import type {Leg} from '../../src/adapters/routing/RoutingEngine.ts';
import {decodePolyline, type Coordinates} from '../../src/lib/geo.ts';
import {getPointAlongPath} from './getPointAlongPath.ts';

/** Actual driving time over the routing engine's estimate. */
export const TRAFFIC_FACTOR = 1.3;

/** One leg, driven at a constant speed. */
export interface Drive {
  path: Coordinates[];
  distanceMetres: number;
  /** Milliseconds since the epoch. */
  startTime: number;
  durationMs: number;
}

export function createDrive(
  {polyline, distanceMetres}: Leg,
  startTime: number,
  durationMs: number,
): Drive {
  return {
    path: decodePolyline(polyline),
    distanceMetres,
    startTime,
    durationMs: Math.max(durationMs, 1),
  };
}

/** After the drive, the vehicle stands at the end of the path. */
export function getDriveState(drive: Drive, time: number): Coordinates & {speedKmh: number} {
  const fraction = (time - drive.startTime) / drive.durationMs;
  return {
    ...getPointAlongPath(drive.path, fraction),
    speedKmh: fraction < 1 ? Math.round((drive.distanceMetres / drive.durationMs) * 3600) : 0,
  };
}
