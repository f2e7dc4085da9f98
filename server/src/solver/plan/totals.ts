import type {Objective} from '../problem.ts';
import type {Route} from './route.ts';
import {updateStaleSchedules} from './schedule.ts';

/** Sums over the routes that have a stop. */
export interface Totals {
  shipmentCount: number;
  routeCount: number;
  duration: number;
  lateness: number;
}

export function getTotals(routes: Route[]): Totals {
  updateStaleSchedules(routes);
  const totals = {shipmentCount: 0, routeCount: 0, duration: 0, lateness: 0};
  for (const route of routes) {
    if (route.stopCount > 0) {
      totals.shipmentCount += route.shipmentCount;
      totals.routeCount++;
      totals.duration += route.duration;
      totals.lateness += route.lateness;
    }
  }
  return totals;
}

export function isBetter(totals: Totals, other: Totals, objective: Objective): boolean {
  if (totals.lateness !== other.lateness) {
    return totals.lateness < other.lateness;
  }
  if (totals.shipmentCount !== other.shipmentCount) {
    return totals.shipmentCount > other.shipmentCount;
  }
  if (objective === 'vehicles_then_duration' && totals.routeCount !== other.routeCount) {
    return totals.routeCount < other.routeCount;
  }
  return totals.duration < other.duration;
}
