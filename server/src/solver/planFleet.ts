import {minBy} from 'es-toolkit';
import {createPlan} from './plan/createPlan.ts';
import {clearRoute, type Plan} from './plan/plan.ts';
import type {Route} from './plan/route.ts';
import {toSolution} from './plan/toSolution.ts';
import {MAX_TIME} from './plan/Visit.ts';
import type {Problem, Solution} from './problem.ts';
import {createBudget, type ProgressListener} from './search/budget.ts';
import {generateTemperatures, type TemperatureRange} from './search/coolingSchedule.ts';
import {drainBacklog} from './search/drainBacklog.ts';
import {drawInteger} from './search/random.ts';
import {runIteration} from './search/runIteration.ts';
import {acceptChanges, createSearch, restoreBestPlan, type Search} from './search/search.ts';

const ITERATIONS_PER_JOB = 550;
const MAX_EVALUATION_COUNT = 400_000_000;
// The fractions of the budget by which the first two phases end.
const COVERAGE_END_PROGRESS = 0.2;
const FLEET_END_PROGRESS = 0.4;

const TEMPERATURES: TemperatureRange = {start: 5, end: 0.2};
const MAX_RETRY_COUNT = 3;

/** One second of lateness costs more than all penalties together. */
const HARD_LATENESS_WEIGHT = Number.MAX_SAFE_INTEGER;

function getLongestDuration({durations}: Problem): number {
  return Math.max(1, ...durations.map(row => Math.max(...row.map(duration => duration ?? 0))));
}

function maximiseCoverage(search: Search, basePenalty: number): void {
  for (const shipment of search.plan.shipments) {
    shipment.penalty = basePenalty;
  }
  drainBacklog(search, basePenalty, COVERAGE_END_PROGRESS);
  restoreBestPlan(search);
}

/** Returns the route with the fewest stops among those that no planned shipment requires. */
function findRemovableRoute({routes, shipments}: Plan): Route | undefined {
  const requiredRoutes = new Set(shipments.map(({route, requiredRoute}) => route && requiredRoute));
  const removableRoutes = routes.filter(route => route.stopCount > 0 && !requiredRoutes.has(route));
  return minBy(removableRoutes, route => route.stopCount);
}

/** Repeatedly empties one route, and searches for a plan that does not need its vehicle. */
function minimiseFleet(search: Search, basePenalty: number): void {
  for (const shipment of search.plan.shipments) {
    shipment.penalty = shipment.requiredRoute ? Infinity : basePenalty;
  }
  while (search.totals.routeCount > 1 && search.budget.progress < FLEET_END_PROGRESS) {
    const route = findRemovableRoute(search.plan);
    if (!route) {
      break;
    }
    search.maxRouteCount = search.totals.routeCount - 1;
    acceptChanges(search, clearRoute(search.plan, route));
    drainBacklog(search, basePenalty, FLEET_END_PROGRESS);
  }
  search.maxRouteCount = search.plan.routes.length;
  restoreBestPlan(search);
}

function minimiseDuration(search: Search): void {
  // A vehicle costs more than all driving, and an unplanned job more than all vehicles.
  search.routeCost = search.objective === 'vehicles_then_duration' ? MAX_TIME : 0;
  for (const shipment of search.plan.shipments) {
    shipment.penalty = MAX_TIME * (search.plan.routes.length + 1);
  }
  for (const temperature of generateTemperatures(search.budget, TEMPERATURES, 1)) {
    runIteration(search, temperature, drawInteger(search.random, MAX_RETRY_COUNT + 1));
  }
  restoreBestPlan(search);
}

/** Divides the jobs among the vehicles, in one phase for each level of the objective. */
export function planFleet(problem: Problem, onProgress?: ProgressListener): Solution {
  const plan = createPlan(problem);
  const budget = createBudget(
    problem.jobs.length * ITERATIONS_PER_JOB,
    MAX_EVALUATION_COUNT,
    onProgress,
  );
  const search = createSearch(problem, plan, budget);
  search.latenessWeight = HARD_LATENESS_WEIGHT;

  const basePenalty = getLongestDuration(problem);
  maximiseCoverage(search, basePenalty);
  if (problem.objective === 'vehicles_then_duration') {
    minimiseFleet(search, basePenalty);
  }
  minimiseDuration(search);
  return toSolution(plan);
}
