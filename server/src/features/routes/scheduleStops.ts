import type {TravelCost} from '../../adapters/routing/RoutingEngine.ts';
import {toInstant} from '../../lib/businessTime.ts';
import {calculateEtas} from './etas.ts';
import type {StoredRoute} from './loadRoutes.ts';
import {getServiceMinutes, type PlannedStop, type RoutePlan} from './routePlan.ts';

interface ScheduledStop extends PlannedStop {
  travelSeconds: number;
  eta: Date | null;
}

/** Adds the road time and planned ETA to each stop. `legs` holds the leg into each stop. */
export function scheduleStops(
  plan: RoutePlan,
  legs: Pick<TravelCost, 'durationSeconds'>[],
): ScheduledStop[] {
  const stops = plan.stops.map((stop, index) => ({
    ...stop,
    travelSeconds: Math.round(legs[index]?.durationSeconds ?? 0),
    serviceMinutes: getServiceMinutes(stop),
  }));
  const etas = calculateEtas(plan.date, toInstant(plan.date, plan.startTime), stops);
  return stops.map((stop, index) => ({...stop, eta: etas[index] ?? null}));
}

/** Returns true if the stored ETAs no longer follow from the stops, as after a change of job type. */
export function hasOutdatedEtas(route: StoredRoute): boolean {
  const legs = route.stops.map(stop => ({durationSeconds: stop.travelSeconds ?? 0}));
  return scheduleStops(route, legs).some(
    ({eta}, index) => eta?.getTime() !== route.stops[index]?.eta?.getTime(),
  );
}
