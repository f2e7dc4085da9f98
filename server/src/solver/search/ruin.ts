import {clearRoute, removeShipment} from '../plan/plan.ts';
import type {Route} from '../plan/route.ts';
import type {Visit} from '../plan/Visit.ts';
import {drawInteger, drawItem, type Random} from './random.ts';
import type {Search} from './search.ts';

// A string is a run of consecutive visits. A split string leaves a gap of them in the route.
const MAX_STRING_COUNT = 3;
const MAX_STRING_LENGTH = 10;
const MAX_GAP_LENGTH = 10;
const SPLIT_PROBABILITY = 0.5;
/** Clearing a whole route lets its shipments move to a vehicle with other limits. */
const CLEAR_ROUTE_PROBABILITY = 0.01;

/** Returns `length` consecutive visits of `route` that include `origin` at a random offset. */
function drawString(random: Random, route: Route, origin: Visit, length: number): Visit[] {
  const offset = drawInteger(random, length);
  let first = origin;
  for (let count = 0; count < offset && first.previous !== route.start; count++) {
    first = first.previous;
  }
  const visits = [];
  for (let visit = first; visits.length < length && visit !== route.end; visit = visit.next) {
    visits.push(visit);
  }
  while (visits.length < length && first.previous !== route.start) {
    first = first.previous;
    visits.unshift(first);
  }
  return visits;
}

function removeString({plan, random, neighbourhood}: Search, route: Route, origin: Visit): void {
  const length = 1 + drawInteger(random, Math.min(route.stopCount, MAX_STRING_LENGTH));
  const isSplit = length > 1 && random() < SPLIT_PROBABILITY;
  const maxGapLength = isSplit ? 1 + drawInteger(random, MAX_GAP_LENGTH) : 0;
  const visits = drawString(random, route, origin, length + maxGapLength);
  const gapStart = 1 + drawInteger(random, length - 1);
  const gapEnd = gapStart + visits.length - length;
  visits.forEach((visit, index) => {
    const shipment = neighbourhood.shipmentsByStop[visit.stopIndex];
    if (shipment && (index < gapStart || index >= gapEnd)) {
      removeShipment(plan, shipment);
    }
  });
}

/** Removes a few strings near a random visit, each from a different route if there are several. */
export function ruinPlan(search: Search): void {
  const {plan, random, neighbourhood} = search;
  const isFleet = plan.routes.length > 1;
  const stringCount = 1 + drawInteger(random, MAX_STRING_COUNT);
  const ruinedRoutes: Route[] = [];
  for (const visit of drawItem(random, neighbourhood.neighbourLists)) {
    const route = neighbourhood.shipmentsByStop[visit.stopIndex]?.route;
    if (!route || (isFleet && ruinedRoutes.includes(route))) {
      continue;
    }
    if (isFleet && random() < CLEAR_ROUTE_PROBABILITY) {
      clearRoute(plan, route);
    } else {
      removeString(search, route, visit);
    }
    ruinedRoutes.push(route);
    if (ruinedRoutes.length === stringCount) {
      return;
    }
  }
}
