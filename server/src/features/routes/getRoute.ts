import {sumBy} from 'es-toolkit';
import type {Queryable} from '../../db/database.ts';
import type {Address} from '../../http/schemas.ts';
import {isSamePoint} from '../travel-times/pointKey.ts';
import {getLateSeconds} from './etas.ts';
import {getFinishedStopIds} from './getFinishedStopIds.ts';
import {loadRoute, type StoredRoute} from './loadRoutes.ts';
import {
  getOppositeKind,
  getServiceMinutes,
  isBookingFinished,
  isPrimaryStop,
  isWarehousePickup,
  type PlannedStop,
  type RoutePlan,
} from './routePlan.ts';
import type {Route, RouteStop} from './schemas.ts';

function getMissingOtherEnd(
  {booking, kind}: PlannedStop,
  {stops, depotAddress}: RoutePlan,
): Address | null {
  if (!booking || booking.useWarehouse || isBookingFinished(booking)) {
    return null;
  }
  const address = booking[`${getOppositeKind(kind)}Address`];
  const isDepot = depotAddress !== null && isSamePoint(address, depotAddress);
  const isOnRoute = stops.some(stop => stop.booking?.id === booking.id && stop.kind !== kind);
  return isDepot || isOnRoute ? null : address;
}

function toRouteStops(route: StoredRoute): RouteStop[] {
  const finishedStopIds = getFinishedStopIds(route.stops);
  return route.stops.map((stop, index) => {
    const isFinished = finishedStopIds.has(stop.id);
    const isPrimary = isPrimaryStop(stop);
    const deliveredAt = isPrimary ? (stop.booking?.deliveredAt ?? null) : null;
    const arrival = isFinished ? deliveredAt : (stop.liveEta ?? stop.eta);
    return {
      ...stop,
      seq: index + 1,
      travelSeconds: stop.travelSeconds ?? 0,
      serviceMinutes: getServiceMinutes(stop),
      liveEta: isFinished ? null : stop.liveEta,
      lateMinutes: Math.floor(getLateSeconds(route.date, stop.windowEnd, arrival) / 60),
      isFinished,
      isPrimary,
      isWarehouse: isWarehousePickup(stop, route.depotAddress),
      missingOtherEnd: getMissingOtherEnd(stop, route),
    };
  });
}

export function toRoute(route: StoredRoute): Route {
  const stops = toRouteStops(route);
  return {
    ...route,
    stops,
    stopCount: stops.length,
    finishedStopCount: stops.filter(stop => stop.isFinished).length,
    lateStopCount: stops.filter(stop => !stop.isFinished && stop.lateMinutes > 0).length,
    drivingMinutes: Math.round(sumBy(stops, stop => stop.travelSeconds) / 60),
  };
}

/** Throws 404 if the route does not exist. */
export async function getRoute(database: Queryable, routeId: string): Promise<Route> {
  return toRoute(await loadRoute(database, routeId));
}
