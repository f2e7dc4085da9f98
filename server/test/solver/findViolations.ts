import {isEqual, sumBy} from 'es-toolkit';
import type {Job, Load, Problem, Solution, SolvedRoute} from '../../src/solver/problem.ts';
import {getJobStopIndexes, isPickupFirst, simulateRoute} from './simulateRoute.ts';

function isOnBoard({pickupStopIndex, dropoffStopIndex}: Job, visitedStopIndexes: number[]) {
  const isLoaded = pickupStopIndex === null || visitedStopIndexes.includes(pickupStopIndex);
  return isLoaded && (dropoffStopIndex === null || !visitedStopIndexes.includes(dropoffStopIndex));
}

function getPeakLoad(jobs: Job[], stopIndexes: number[], dimension: keyof Load) {
  const loads = Array.from({length: stopIndexes.length + 1}, (_value, count) =>
    sumBy(jobs, job =>
      isOnBoard(job, stopIndexes.slice(0, count)) ? (job.load?.[dimension] ?? 0) : 0,
    ),
  );
  return Math.max(...loads);
}

function findRouteViolations(
  problem: Problem,
  {vehicleIndex, stopIndexes, ...totals}: SolvedRoute,
) {
  const {capacity, maxStopCount = Infinity} = problem.vehicles[vehicleIndex]!;
  const jobs = problem.jobs.filter(job =>
    getJobStopIndexes(job).some(index => stopIndexes.includes(index)),
  );
  const expectedTotals = simulateRoute(problem, stopIndexes, vehicleIndex);
  const checks = {
    totals: isEqual(totals, expectedTotals),
    windows: expectedTotals.lateness === 0,
    stopCount: stopIndexes.length <= maxStopCount,
    volume: getPeakLoad(jobs, stopIndexes, 'volume') <= (capacity?.volume ?? Infinity),
    weight: getPeakLoad(jobs, stopIndexes, 'weight') <= (capacity?.weight ?? Infinity),
    pairing: jobs.flatMap(getJobStopIndexes).length === stopIndexes.length,
    precedence: jobs.every(job => isPickupFirst(job, stopIndexes)),
    pinning: jobs.every(job => (job.vehicleIndex ?? vehicleIndex) === vehicleIndex),
  };
  return Object.entries(checks).flatMap(([name, isMet]) =>
    isMet ? [] : [`vehicle ${vehicleIndex}: ${name}`],
  );
}

/** Names each constraint that a fleet solution breaks, and each job that it loses or repeats. */
export function findViolations(problem: Problem, {routes, unplannedJobIndexes}: Solution) {
  const violations = routes.flatMap(route => findRouteViolations(problem, route));
  if (new Set(routes.map(route => route.vehicleIndex)).size < routes.length) {
    violations.push('a vehicle has several routes');
  }
  const stopIndexes = [
    ...routes.flatMap(route => route.stopIndexes),
    ...unplannedJobIndexes.flatMap(index => getJobStopIndexes(problem.jobs[index]!)),
  ];
  if (
    !isEqual(
      stopIndexes.toSorted((left, right) => left - right),
      [...problem.stops.keys()],
    )
  ) {
    violations.push('a stop is lost or repeated');
  }
  return violations;
}
