import type {Route} from '../plan/route.ts';
import {hasCapacity, type Shipment} from '../plan/shipment.ts';
import type {Visit} from '../plan/Visit.ts';
import {evaluatePosition, isTooEarly, isTooLate, type Scan} from './scan.ts';

/** Returns the first visit that the shipment's visit may follow. */
function findFirstPredecessor(route: Route, shipment: Shipment): Visit {
  if (!shipment.load || shipment.isLoadedAtStart) {
    return shipment.fixedPredecessor ?? route.start;
  }
  // A collection stays on board, so it needs capacity on every later leg.
  let visit = route.end;
  while (visit !== route.start && hasCapacity(route, visit.previous, shipment)) {
    visit = visit.previous;
  }
  return visit;
}

/** Evaluates each position on `route` for a shipment with one visit. */
export function scanSinglePositions(scan: Scan, route: Route): void {
  const {shipment, search} = scan;
  const {first} = shipment;
  const end = shipment.fixedSuccessor ?? route.end;
  for (let visit = findFirstPredecessor(route, shipment); visit !== end; visit = visit.next) {
    search.budget.evaluationCount++;
    if (isTooLate(scan, first, visit.departure) || !hasCapacity(route, visit, shipment)) {
      return;
    }
    if (isTooEarly(scan, first, visit.next) || visit.segment.freeSlotCount < 1) {
      continue;
    }
    if (evaluatePosition(scan, visit, visit.next, visit.departure, -visit.durationToNext)) {
      scan.best = {shipment, route, beforeFirst: visit, beforeSecond: first};
    }
  }
}
