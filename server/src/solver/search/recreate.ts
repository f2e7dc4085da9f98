import {difference} from 'es-toolkit';
import {insertShipment} from '../plan/plan.ts';
import type {Route} from '../plan/route.ts';
import type {Placement, Shipment} from '../plan/shipment.ts';
import {getTotals} from '../plan/totals.ts';
import {findPlacement} from './findPlacement.ts';
import {orderShipments} from './orderShipments.ts';
import {shuffleItems} from './random.ts';
import {getCost, type Search} from './search.ts';

const LARGEST_VEHICLE_PROBABILITY = 0.8;

function listUnusedRoutes({routesBySize, random}: Search): Route[] {
  const routes = routesBySize.filter(route => route.stopCount === 0);
  if (random() > LARGEST_VEHICLE_PROBABILITY) {
    shuffleItems(random, routes);
  }
  return routes;
}

/** Returns the routes in use, and one unused route if using it would not worsen the objective. */
function listOpenRoutes(search: Search): Route[] {
  const routes = search.plan.routes.filter(route => route.stopCount > 0);
  if (search.objective === 'duration' || routes.length < search.totals.routeCount) {
    routes.push(...listUnusedRoutes(search).slice(0, 1));
  }
  return routes;
}

/** Finds a placement on an unused vehicle, and adds its route to `openRoutes`. */
function openRoute(
  search: Search,
  shipment: Shipment,
  openRoutes: Route[],
  costLimit: number,
): Placement | null {
  if (openRoutes.length >= search.maxRouteCount || costLimit <= search.routeCost) {
    return null;
  }
  const routes = difference(listUnusedRoutes(search), openRoutes);
  const placement = findPlacement(search, shipment, routes, costLimit - search.routeCost);
  if (placement) {
    openRoutes.push(placement.route);
  }
  return placement;
}

/**
 * Inserts each of `shipments` at its cheapest position, and returns those that fit nowhere. Returns
 * null as soon as the plan's cost, with their penalties, reaches `costLimit`.
 */
export function recreatePlan(
  search: Search,
  shipments: Shipment[],
  costLimit: number,
): Shipment[] | null {
  const openRoutes = listOpenRoutes(search);
  const unplannedShipments = [];
  let penalty = 0;
  let costMargin = costLimit - getCost(search, getTotals(openRoutes));

  orderShipments(search, shipments);
  for (const shipment of shipments) {
    const placement =
      findPlacement(search, shipment, openRoutes, costMargin) ??
      openRoute(search, shipment, openRoutes, costMargin);
    if (placement) {
      insertShipment(search.plan, placement);
    } else {
      unplannedShipments.push(shipment);
      penalty += shipment.penalty;
    }
    costMargin = costLimit - penalty - getCost(search, getTotals(openRoutes));
    if (costMargin <= 0) {
      return null;
    }
  }
  return unplannedShipments;
}
