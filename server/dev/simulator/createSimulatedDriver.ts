import {clamp} from 'es-toolkit';
import type {Dependencies} from '../../src/dependencies.ts';
import {toBusinessDate, toInstant} from '../../src/lib/businessTime.ts';
import type {Coordinates} from '../../src/lib/geo.ts';
import {createDrive, getDriveState, TRAFFIC_FACTOR, type Drive} from '../seed/drives.ts';
import {createRandom} from '../seed/random.ts';
import type {DriverApp, DriverStop} from './createDriverApp.ts';

/** For a late vehicle, and for one that would otherwise arrive before the window. */
const SLOW_TRAFFIC_FACTOR = 3;
const FAILURE_PROBABILITY = 0.05;

interface Visit {
  stopId: string;
  drive: Drive;
  finishTime: number;
}

/** Advances the driver to the current time, and returns the vehicle's position and speed. */
export type AdvanceDriver = (position: Coordinates) => Promise<Coordinates & {speedKmh: number}>;

export function createSimulatedDriver(
  {clock, backgroundRoutingEngine}: Dependencies,
  driverApp: DriverApp,
  {isLate}: {isLate: boolean},
): AdvanceDriver {
  // A stop without a status of its own stays unfinished on the server after its visit.
  const visitedStopIds = new Set<string>();
  let visit: Visit | undefined;

  async function startVisit(stop: DriverStop, position: Coordinates, now: Date): Promise<Visit> {
    if (stop.isPrimary && stop.booking?.status === 'assigned') {
      await driverApp.changeStatus(stop.booking.id, {status: 'in_transit'});
    }
    const leg = await backgroundRoutingEngine.getLeg(position, stop.address, {avoidTolls: false});
    const waitMs =
      toInstant(toBusinessDate(now), stop.windowStart ?? '00:00').getTime() - now.getTime();
    const slowestMs = leg.durationSeconds * 1000 * SLOW_TRAFFIC_FACTOR;
    const durationMs = isLate
      ? slowestMs
      : clamp(waitMs, leg.durationSeconds * 1000 * TRAFFIC_FACTOR, slowestMs);
    return {
      stopId: stop.id,
      drive: createDrive(leg, now.getTime(), durationMs),
      finishTime: now.getTime() + Math.max(durationMs, waitMs) + stop.serviceMinutes * 60_000,
    };
  }

  async function finishStop({id, booking, isPrimary}: DriverStop): Promise<void> {
    if (booking?.status === 'assigned') {
      await driverApp.changeStatus(booking.id, {status: 'in_transit'});
    }
    if (booking && isPrimary) {
      const hasFailed = createRandom(booking.ref).getBoolean(FAILURE_PROBABILITY);
      await driverApp.changeStatus(
        booking.id,
        hasFailed ? {status: 'failed', failedReason: 'customer_absent'} : {status: 'delivered'},
      );
    }
    visitedStopIds.add(id);
  }

  return async position => {
    const now = clock.now();
    await driverApp.sendHeartbeat();
    const stops = await driverApp.listTodayStops();
    const nextStop = stops.find(stop => !stop.isFinished && !visitedStopIds.has(stop.id));
    if (!nextStop) {
      return {...position, speedKmh: 0};
    }
    if (visit?.stopId !== nextStop.id) {
      visit = await startVisit(nextStop, position, now);
    }
    if (now.getTime() >= visit.finishTime) {
      await finishStop(nextStop);
    }
    return getDriveState(visit.drive, now.getTime());
  };
}
