import type {Placement, Shipment} from '../plan/shipment.ts';
import type {Visit} from '../plan/Visit.ts';
import type {Search} from './search.ts';

/** Ignoring a few positions lets the search leave plans that greedy insertion always rebuilds. */
const SKIP_PROBABILITY = 0.01;

/** The state of one pass over the positions that a shipment could take. */
export interface Scan {
  readonly search: Search;
  readonly shipment: Shipment;
  best: Placement | null;
  /** A position must cost less than this to become `best`. */
  costLimit: number;
  /** More added lateness than this costs more than `costLimit`. */
  latenessLimit: number;
}

function getLatenessLimit(search: Search, costLimit: number): number {
  return Math.max(Math.floor(costLimit / search.latenessWeight), 0);
}

export function createScan(search: Search, shipment: Shipment, costLimit: number): Scan {
  const latenessLimit = getLatenessLimit(search, costLimit);
  return {search, shipment, best: null, costLimit, latenessLimit};
}

/** Returns true if waiting for the window of `visit` would make `next` or a later visit too late. */
export function isTooEarly(scan: Scan, visit: Visit, next: Visit): boolean {
  return visit.windowStart + visit.serviceDuration - next.latestArrival > scan.latenessLimit;
}

/** Returns true if `visit` is too late anywhere after a visit that is left at `departure`. */
export function isTooLate(scan: Scan, visit: Visit, departure: number): boolean {
  return departure - visit.windowEnd > scan.latenessLimit;
}

/**
 * Evaluates, in constant time, the shipment's last visit between `previous` and `next`. If that is
 * the best position so far, lowers the scan's limits and returns true.
 *
 * @param departure The time at which the vehicle would leave `previous`.
 * @param baseCost The cost of the shipment's earlier visit, if any, minus the replaced leg.
 */
export function evaluatePosition(
  scan: Scan,
  previous: Visit,
  next: Visit,
  departure: number,
  baseCost: number,
): boolean {
  const {search, shipment} = scan;
  const visit = shipment.second ?? shipment.first;
  const durationIn = previous.getDurationTo(visit);
  const durationOut = visit.getDurationTo(next);
  const arrival = departure + durationIn;
  const lateness =
    visit.getLateness(arrival) +
    next.estimateAddedLateness(visit.getDeparture(arrival) + durationOut);
  if (lateness > scan.latenessLimit) {
    return false;
  }
  const cost = baseCost + durationIn + durationOut + lateness * search.latenessWeight;
  if (cost >= scan.costLimit || search.random() < SKIP_PROBABILITY) {
    return false;
  }
  scan.costLimit = cost;
  scan.latenessLimit = getLatenessLimit(search, cost);
  return true;
}
