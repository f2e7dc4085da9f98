import {withTimeout} from 'es-toolkit';
import {RoutingError, type Leg, type RoutingOptions} from '../../adapters/routing/RoutingEngine.ts';
import {encodePolyline, getDistanceMetres, type Coordinates} from '../../lib/geo.ts';
import {
  getLegResults,
  listPointPairs,
  type LegDependencies,
  type LegResult,
} from '../travel-times/getLegs.ts';
import {isSamePoint} from '../travel-times/pointKey.ts';
import {routeErrors} from './errors.ts';
import {getPathPoints, type RoutePlan} from './routePlan.ts';

const LOCKED_ROUTING_TIMEOUT_MS = 5000;
/** Straight-line speed in city traffic: 30 km/h. */
const ESTIMATED_METRES_PER_SECOND = 30 / 3.6;

type PathInput = Pick<RoutePlan, 'depotAddress' | 'stops' | 'avoidTolls'>;

export interface RouteLeg extends Leg {
  isEstimated?: boolean;
}

async function describeLegFailure(
  dependencies: LegDependencies,
  plan: PathInput,
  {from, to}: LegResult,
  error: RoutingError,
): Promise<Error> {
  const point = error.point ?? to;
  const stop = plan.stops.find(({address}) => isSamePoint(address, point));
  if (error.code === 'routing_unavailable' || !stop) {
    return error;
  }
  const subject = stop.booking ? `${stop.booking.ref} (${stop.address.text})` : stop.address.text;
  const context = {extensions: {subject}};
  if (plan.avoidTolls) {
    const [tolledResult] = await getLegResults(dependencies, [{from, to}], {avoidTolls: false});
    if (!(tolledResult?.leg instanceof RoutingError)) {
      return routeErrors.create('stop_needs_toll', `Only toll roads reach ${subject}`, context);
    }
  }
  return routeErrors.create('stop_unreachable', `No road reaches ${subject}`, context);
}

/** Returns the road leg into each stop, or throws an error that names the unreachable stop. */
export async function requireRouteLegs(
  dependencies: LegDependencies,
  plan: PathInput,
): Promise<Leg[]> {
  const legs: Leg[] = [];
  const pairs = listPointPairs(getPathPoints(plan));
  for (const result of await getLegResults(dependencies, pairs, plan)) {
    if (result.leg instanceof RoutingError) {
      throw await describeLegFailure(dependencies, plan, result, result.leg);
    }
    legs.push(result.leg);
  }
  return legs;
}

function estimateLeg(from: Coordinates, to: Coordinates): RouteLeg {
  const distanceMetres = Math.round(getDistanceMetres(from, to));
  return {
    distanceMetres,
    durationSeconds: Math.round(distanceMetres / ESTIMATED_METRES_PER_SECOND),
    polyline: encodePolyline([from, to]),
    isEstimated: true,
  };
}

/** Returns the leg into each stop of each of `plans`, with a straight line for each leg that cannot be routed. */
export async function listRouteLegsOrEstimates(
  dependencies: LegDependencies,
  plans: PathInput[],
  options: RoutingOptions,
): Promise<RouteLeg[][]> {
  const pairs = plans.flatMap(plan => listPointPairs(getPathPoints(plan)));
  const legs = (await getLegResults(dependencies, pairs, options)).map(({from, to, leg}) =>
    leg instanceof RoutingError ? estimateLeg(from, to) : leg,
  );
  return plans.map(plan => legs.splice(0, plan.stops.length));
}

export async function getRouteLegsOrEstimates(
  dependencies: LegDependencies,
  plan: PathInput,
): Promise<RouteLeg[]> {
  return (await listRouteLegsOrEstimates(dependencies, [plan], plan)).flat();
}

/** Returns an engine whose calls share one deadline, which bounds how long they hold the assignment lock. */
export function limitRoutingTime(
  routingEngine: LegDependencies['routingEngine'],
): LegDependencies['routingEngine'] {
  const deadline = performance.now() + LOCKED_ROUTING_TIMEOUT_MS;
  const timeoutError = new RoutingError(
    'routing_unavailable',
    `Routing exceeded ${LOCKED_ROUTING_TIMEOUT_MS} ms`,
  );
  return {
    async getLeg(from, to, options) {
      const remainingMs = deadline - performance.now();
      if (remainingMs <= 0) {
        throw timeoutError;
      }
      try {
        return await withTimeout(() => routingEngine.getLeg(from, to, options), remainingMs);
      } catch (error) {
        throw error instanceof RoutingError ? error : timeoutError;
      }
    },
  };
}
