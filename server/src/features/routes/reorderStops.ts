import {isEqual, sortBy} from 'es-toolkit';
import type {Dependencies} from '../../dependencies.ts';
import {commonErrors} from '../../http/commonErrors.ts';
import {editRoute} from './editRoute.ts';
import type {StopOrderInput} from './inputSchemas.ts';
import type {PlannedStop} from './routePlan.ts';
import type {Route} from './schemas.ts';
import {reverseStops} from './stopOrder.ts';

function sortStops(stops: PlannedStop[], stopIds: string[]): PlannedStop[] {
  if (!isEqual(stopIds.toSorted(), stops.map(stop => stop.id).sort())) {
    throw commonErrors.create(
      'invalid_value',
      `stopIds must list each of the route's ${stops.length} stops once`,
      {field: 'stopIds'},
    );
  }
  return sortBy(stops, [stop => stopIds.indexOf(stop.id)]);
}

export function setStopOrder(
  dependencies: Dependencies,
  routeId: string,
  {stopIds, avoidTolls, updatedAt}: StopOrderInput,
): Promise<Route> {
  return editRoute(dependencies, {
    routeId,
    updatedAt,
    getChanges: route => ({
      stops: sortStops(route.stops, stopIds),
      avoidTolls: avoidTolls ?? route.avoidTolls,
    }),
  });
}

export function reverseRoute(
  dependencies: Dependencies,
  routeId: string,
  updatedAt: Date,
): Promise<Route> {
  return editRoute(dependencies, {
    routeId,
    updatedAt,
    getChanges: route => ({stops: reverseStops(route)}),
  });
}
