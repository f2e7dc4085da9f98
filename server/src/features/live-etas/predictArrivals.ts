import {RoutingError, type RoutingEngine} from '../../adapters/routing/RoutingEngine.ts';
import {toInstant} from '../../lib/businessTime.ts';
import {getDistanceMetres, type Coordinates} from '../../lib/geo.ts';
import {calculateEtas} from '../routes/etas.ts';
import type {Route, RouteStop} from '../routes/schemas.ts';

const ARRIVAL_RADIUS_METRES = 150;

export interface Prediction {
  date: string;
  stop: RouteStop;
  /** Null if the vehicle's position cannot be routed. */
  eta: Date | null;
}

/** Returns when the vehicle reaches, or reached, `nextStop`, in milliseconds since the epoch. */
async function getArrivalTime(
  routingEngine: RoutingEngine,
  route: Route,
  nextStop: RouteStop,
  position: Coordinates,
  now: Date,
): Promise<number> {
  if (getDistanceMetres(position, nextStop.address) <= ARRIVAL_RADIUS_METRES) {
    return Math.min(now.getTime(), nextStop.liveEta?.getTime() ?? Infinity);
  }
  const leg = await routingEngine.getLeg(position, nextStop.address, {
    avoidTolls: route.avoidTolls,
  });
  return now.getTime() + leg.durationSeconds * 1000;
}

async function calculateLiveEtas(
  routingEngine: RoutingEngine,
  route: Route,
  position: Coordinates,
  now: Date,
): Promise<Date[]> {
  const [nextStop, ...laterStops] = route.stops.filter(stop => !stop.isFinished);
  if (!nextStop) {
    return [];
  }
  const hasStarted = route.finishedStopCount > 0 || now >= toInstant(route.date, route.startTime);
  const earliestTime = hasStarted ? 0 : (nextStop.eta?.getTime() ?? 0);
  const arrival = new Date(
    Math.max(earliestTime, await getArrivalTime(routingEngine, route, nextStop, position, now)),
  );
  const [nextEta = arrival] = calculateEtas(route.date, arrival, [{...nextStop, travelSeconds: 0}]);
  const departureTime = Math.max(
    now.getTime(),
    nextEta.getTime() + nextStop.serviceMinutes * 60_000,
  );
  return [nextEta, ...calculateEtas(route.date, new Date(departureTime), laterStops)];
}

/** Predicts the arrival at each unfinished stop of `route`, for a vehicle at `position`. */
export async function predictArrivals(
  routingEngine: RoutingEngine,
  route: Route,
  position: Coordinates,
  now: Date,
): Promise<Prediction[]> {
  const etas = await calculateLiveEtas(routingEngine, route, position, now).catch(
    (error: unknown): Date[] => {
      if (error instanceof RoutingError) {
        return [];
      }
      throw error;
    },
  );
  return route.stops
    .filter(stop => !stop.isFinished)
    .map((stop, index) => ({date: route.date, stop, eta: etas[index] ?? null}));
}
