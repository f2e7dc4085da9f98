import {at, round, sumBy} from 'es-toolkit';
import type {Dependencies} from '../../dependencies.ts';
import {assertUnchanged} from '../../http/commonErrors.ts';
import {solveInProcess} from '../../solver/solveInProcess.ts';
import {getTravelMatrix} from '../travel-times/getTravelMatrix.ts';
import {getLateSeconds} from './etas.ts';
import {MIN_OPTIMISABLE_STOP_COUNT} from './enqueueRouteMatrices.ts';
import {getRoute, toRoute} from './getRoute.ts';
import type {OptimiseInput} from './inputSchemas.ts';
import {loadRoute} from './loadRoutes.ts';
import {setStopOrder} from './reorderStops.ts';
import {requireRouteLegs} from './routeLegs.ts';
import {getPathPoints, type RoutePlan} from './routePlan.ts';
import {scheduleStops} from './scheduleStops.ts';
import type {Optimisation} from './schemas.ts';
import {toRouteProblem} from './solverProblem.ts';

interface PlanCost {
  lateSeconds: number;
  drivingSeconds: number;
}

async function measurePlan(dependencies: Dependencies, plan: RoutePlan): Promise<PlanCost> {
  const stops = scheduleStops(plan, await requireRouteLegs(dependencies, plan));
  return {
    lateSeconds: sumBy(stops, stop => getLateSeconds(plan.date, stop.windowEnd, stop.eta)),
    drivingSeconds: sumBy(stops, stop => stop.travelSeconds),
  };
}

function isCheaper(cost: PlanCost, other: PlanCost): boolean {
  return cost.lateSeconds === other.lateSeconds
    ? cost.drivingSeconds < other.drivingSeconds
    : cost.lateSeconds < other.lateSeconds;
}

async function findBestPlan(dependencies: Dependencies, plan: RoutePlan): Promise<RoutePlan> {
  const currentCost = await measurePlan(dependencies, plan);
  if (plan.stops.length < MIN_OPTIMISABLE_STOP_COUNT) {
    return plan;
  }
  const matrix = await getTravelMatrix(dependencies, getPathPoints(plan), plan);
  const {routes} = await solveInProcess(toRouteProblem(plan, matrix));
  const stopIndexes = routes.flatMap(route => route.stopIndexes);
  const solvedPlan = {...plan, stops: at(plan.stops, stopIndexes)};
  // A matrix cell can differ slightly from its leg, and the ETAs come from the legs.
  return isCheaper(await measurePlan(dependencies, solvedPlan), currentCost) ? solvedPlan : plan;
}

export async function optimiseRoute(
  dependencies: Dependencies,
  {routeId, avoidTolls, updatedAt}: OptimiseInput,
): Promise<Optimisation> {
  const previous = await loadRoute(dependencies.database, routeId);
  assertUnchanged(previous, updatedAt);
  const {stops} = await findBestPlan(dependencies, {...previous, avoidTolls});
  const stopIds = stops.map(stop => stop.id);
  const isUnchanged = stops === previous.stops && avoidTolls === previous.avoidTolls;
  const route = isUnchanged
    ? await getRoute(dependencies.database, routeId)
    : await setStopOrder(dependencies, routeId, {stopIds, avoidTolls, updatedAt});
  return {
    route,
    windowViolations: route.stops
      .filter(stop => !stop.isFinished && stop.lateMinutes > 0)
      .map(({id, bookingId, lateMinutes}) => ({stopId: id, bookingId, lateMinutes})),
    savedKm: round(previous.distanceKm - route.distanceKm, 1),
    savedMinutes: toRoute(previous).drivingMinutes - route.drivingMinutes,
  };
}
