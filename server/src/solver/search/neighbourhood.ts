import {mean} from 'es-toolkit';
import type {Plan} from '../plan/plan.ts';
import type {Shipment} from '../plan/shipment.ts';
import {UNREACHABLE_DURATION, type Visit} from '../plan/Visit.ts';

const WAITING_WEIGHT = 0.2;
const NEAR_LOCATION_COUNT = 10;

/** Which movable visits are close to each other. It does not change during a search. */
export interface Neighbourhood {
  /** For each movable visit: that visit, then the others from nearest to furthest. */
  readonly neighbourLists: Visit[][];
  /** By stop index. A fixed stop has none. */
  readonly shipmentsByStop: (Shipment | undefined)[];
  /** The typical difference between two short legs, which is the unit of the temperature. */
  readonly durationScale: number;
}

/** Returns the driving time plus the waiting and lateness that the two windows make unavoidable. */
function getSeparation(from: Visit, to: Visit): number {
  const duration = from.getDurationTo(to);
  const earliestArrival = from.getDeparture(from.windowStart) + duration;
  const latestArrival = from.getDeparture(from.windowEnd) + duration;
  const waiting = Math.max(to.windowStart - latestArrival, 0);
  return duration + WAITING_WEIGHT * waiting + to.getLateness(earliestArrival);
}

function listNeighbours(origin: Visit, visits: Visit[]): Visit[] {
  const others = visits
    .filter(visit => visit !== origin)
    .map(visit => ({
      visit,
      separation: Math.min(getSeparation(origin, visit), getSeparation(visit, origin)),
    }))
    .sort((left, right) => left.separation - right.separation);
  return [origin, ...others.map(({visit}) => visit)];
}

function getDurationSpread([origin, ...others]: Visit[]): number {
  const durations = others
    .map(visit => origin?.getDurationTo(visit) ?? 0)
    .filter(duration => duration > 0 && duration < UNREACHABLE_DURATION)
    .slice(0, NEAR_LOCATION_COUNT);
  return durations.length > 0 ? mean(durations) - Math.min(...durations) : 0;
}

export function createNeighbourhood({visits, shipments}: Plan): Neighbourhood {
  const shipmentsByStop = visits.map(visit =>
    shipments.find(({first, second}) => visit === first || visit === second),
  );
  const movableVisits = visits.filter(visit => shipmentsByStop[visit.stopIndex]);
  const neighbourLists = movableVisits.map(visit => listNeighbours(visit, movableVisits));
  const durationScale = Math.max(mean(neighbourLists.map(getDurationSpread)), 1);
  return {neighbourLists, shipmentsByStop, durationScale};
}
