import type {Route} from '../plan/route.ts';
import {hasCapacity} from '../plan/shipment.ts';
import type {Visit} from '../plan/Visit.ts';
import {evaluatePosition, isTooEarly, isTooLate, type Scan} from './scan.ts';

/** Evaluates each position of `dropoff`, given that the pickup follows `beforePickup`. */
function scanDropoffPositions(scan: Scan, route: Route, beforePickup: Visit, dropoff: Visit): void {
  const {shipment, search} = scan;
  const {next, segment} = beforePickup;
  const pickup = shipment.first;
  const durationIn = beforePickup.getDurationTo(pickup);
  const durationOut = pickup.getDurationTo(next);
  const detour = durationIn + durationOut - beforePickup.durationToNext;
  let lateness = pickup.getLateness(beforePickup.departure + durationIn);
  let departure = pickup.getDeparture(beforePickup.departure + durationIn);
  let arrival = departure + durationOut;
  const minLateness = lateness + next.estimateAddedLateness(arrival);
  if (detour + minLateness * search.latenessWeight >= scan.costLimit) {
    return;
  }

  const adjacentCost = detour - durationOut + lateness * search.latenessWeight;
  if (segment.freeSlotCount > 1 && evaluatePosition(scan, pickup, next, departure, adjacentCost)) {
    scan.best = {shipment, route, beforeFirst: beforePickup, beforeSecond: pickup};
  }

  // The pickup's delay is carried forward, so each further position takes constant time.
  for (let visit = next; visit !== route.end; visit = visit.next) {
    search.budget.evaluationCount++;
    lateness += visit.getLateness(arrival) - visit.lateness;
    departure = visit.getDeparture(arrival);
    arrival = departure + visit.durationToNext;
    if (isTooLate(scan, dropoff, departure) || !hasCapacity(route, visit, shipment)) {
      return;
    }
    const slotCount = visit.segment === segment ? 2 : 1;
    if (isTooEarly(scan, dropoff, visit.next) || visit.segment.freeSlotCount < slotCount) {
      continue;
    }
    const cost = detour - visit.durationToNext + lateness * search.latenessWeight;
    if (evaluatePosition(scan, visit, visit.next, departure, cost)) {
      scan.best = {shipment, route, beforeFirst: beforePickup, beforeSecond: visit};
    }
  }
}

/** Evaluates each pair of positions on `route` for a shipment with a pickup and `dropoff`. */
export function scanPairPositions(scan: Scan, route: Route, dropoff: Visit): void {
  const {shipment, search} = scan;
  for (let visit = route.start; visit !== route.end; visit = visit.next) {
    search.budget.evaluationCount++;
    if (isTooLate(scan, shipment.first, visit.departure)) {
      return;
    }
    if (isTooEarly(scan, shipment.first, visit.next) || visit.segment.freeSlotCount < 1) {
      continue;
    }
    if (hasCapacity(route, visit, shipment)) {
      scanDropoffPositions(scan, route, visit, dropoff);
    }
  }
}
