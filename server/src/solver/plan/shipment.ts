import type {Load} from '../problem.ts';
import {linkVisit, unlinkVisit, type Route} from './route.ts';
import type {Visit} from './Visit.ts';

/** The movable visits of one job, which the search removes and inserts together. */
export interface Shipment {
  readonly jobIndex: number;
  readonly first: Visit;
  readonly second: Visit | null;
  /** The job's pickup, if it is fixed. */
  readonly fixedPredecessor: Visit | null;
  /** The job's drop-off, if it is fixed. */
  readonly fixedSuccessor: Visit | null;
  readonly load: Load | null;
  readonly isLoadedAtStart: boolean;
  /** The only route that may take the shipment. */
  readonly requiredRoute: Route | null;
  /** Null while the shipment is unplanned. */
  route: Route | null;
  /** The cost of leaving the shipment unplanned, in seconds of driving. */
  penalty: number;
}

/** A position for a shipment: the visits that its own visits follow. */
export interface Placement {
  readonly shipment: Shipment;
  readonly route: Route;
  readonly beforeFirst: Visit;
  /** `shipment.first` if the two visits are adjacent or there is no second. */
  readonly beforeSecond: Visit;
}

function changeLoad({shipment, route}: Placement, sign: 1 | -1): void {
  const {first, second, load, isLoadedAtStart} = shipment;
  if (!load) {
    return;
  }
  const loadingVisit = isLoadedAtStart ? route.start : first;
  const unloadingVisit = isLoadedAtStart ? first : (second ?? route.end);
  for (let visit = loadingVisit; visit !== unloadingVisit; visit = visit.next) {
    visit.volume += sign * load.volume;
    visit.weight += sign * load.weight;
  }
}

/** Returns true if the vehicle can leave `visit` with `shipment` added to its load. */
export function hasCapacity({capacity}: Route, visit: Visit, {load}: Shipment): boolean {
  return (
    !load ||
    (visit.volume + load.volume <= capacity.volume && visit.weight + load.weight <= capacity.weight)
  );
}

export function getPlacement(shipment: Shipment, route: Route): Placement {
  const {first, second} = shipment;
  return {shipment, route, beforeFirst: first.previous, beforeSecond: second?.previous ?? first};
}

export function linkShipment(placement: Placement): void {
  const {shipment, route, beforeFirst, beforeSecond} = placement;
  linkVisit(route, shipment.first, beforeFirst);
  if (shipment.second) {
    linkVisit(route, shipment.second, beforeSecond);
  }
  changeLoad(placement, 1);
  shipment.route = route;
  route.shipmentCount++;
}

export function unlinkShipment(placement: Placement): void {
  const {shipment, route} = placement;
  changeLoad(placement, -1);
  unlinkVisit(route, shipment.first);
  if (shipment.second) {
    unlinkVisit(route, shipment.second);
  }
  shipment.route = null;
  route.shipmentCount--;
}
