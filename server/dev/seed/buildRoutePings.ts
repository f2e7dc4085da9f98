import type {Leg, TracePoint} from '../../src/adapters/routing/RoutingEngine.ts';
import type {Route} from '../../src/features/routes/schemas.ts';
import {toInstant} from '../../src/lib/businessTime.ts';
import {createDrive, getDriveState, TRAFFIC_FACTOR, type Drive} from './drives.ts';

const PING_INTERVAL_MS = 60_000;
const MIN_SERVICE_MS = 5 * 60_000;

export interface SeededPing extends TracePoint {
  speedKmh: number;
}

/** Returns the drive to each finished stop, and one that is under way to the next stop at `endTime`. */
function planDrives(
  route: Route,
  legs: Leg[],
  endTime: number,
): {drives: Drive[]; finishTime: number} {
  const drives: Drive[] = [];
  let departureTime = toInstant(route.date, route.startTime).getTime();
  for (const [index, leg] of legs.entries()) {
    const stop = route.stops[index];
    const durationMs = leg.durationSeconds * 1000 * TRAFFIC_FACTOR;
    if (!stop?.isFinished) {
      drives.push(createDrive(leg, Math.max(departureTime, endTime - durationMs / 2), durationMs));
      return {drives, finishTime: endTime};
    }
    drives.push(createDrive(leg, departureTime, durationMs));
    const servedAt = stop.booking?.deliveredAt ?? stop.eta;
    departureTime = Math.max(departureTime + durationMs + MIN_SERVICE_MS, servedAt?.getTime() ?? 0);
  }
  return {drives, finishTime: Math.min(departureTime, endTime)};
}

/** Returns the pings of a vehicle that drove `route` until `endTime`. `legs` holds the leg into each stop. */
export function buildRoutePings(route: Route, legs: Leg[], endTime: number): SeededPing[] {
  const {drives, finishTime} = planDrives(route, legs, endTime);
  const pings: SeededPing[] = [];
  for (let time = finishTime; ; time -= PING_INTERVAL_MS) {
    const drive = drives.findLast(({startTime, path}) => startTime <= time && path.length > 0);
    if (!drive) {
      return pings.reverse();
    }
    pings.push({...getDriveState(drive, time), at: new Date(time)});
  }
}
