import {findBestInsertion} from './findBestInsertion.ts';
import {getItem} from './plan/getItem.ts';
import type {Problem, Solution} from './problem.ts';
import {measureRoute} from './measureRoute.ts';

/** Returns the best solution found. The same `problem` always gives the same solution. */
export function solve(problem: Problem, onProgress?: (fraction: number) => void): Solution {
  const solution =
    problem.objective === 'lateness_then_duration' ? reorderRoute(problem) : planFleet(problem);
  onProgress?.(1);
  return {...solution, routes: solution.routes.filter(route => route.stopIndexes.length > 0)};
}

function reorderRoute(problem: Problem): Solution {
  let best = measureRoute(problem, 0, [...problem.stops.keys()]);
  for (const from of problem.stops.keys()) {
    for (const to of problem.stops.keys()) {
      const order = best.stopIndexes
        .toSpliced(from, 1)
        .toSpliced(to, 0, getItem(best.stopIndexes, from));
      const route = measureRoute(problem, 0, order);
      if (
        (route.lateness - best.lateness || route.duration - best.duration) < 0 &&
        problem.stops.every((stop, index) => !stop.isFixed || order[index] === index) &&
        problem.jobs.every(
          ({pickupStopIndex: pickup, dropoffStopIndex: dropoff}) =>
            pickup === null || dropoff === null || order.indexOf(pickup) < order.indexOf(dropoff),
        )
      ) {
        best = route;
      }
    }
  }
  return {routes: [best], unplannedJobIndexes: []};
}

function planFleet(problem: Problem): Solution {
  const routes = problem.vehicles.map((_vehicle, index) => measureRoute(problem, index, []));
  const loads = problem.vehicles.map(() => ({volume: 0, weight: 0}));
  const unplannedJobIndexes = [...problem.jobs.keys()].filter(jobIndex => {
    const job = getItem(problem.jobs, jobIndex);
    return !problem.vehicles.some((vehicle, index) => {
      const volume = getItem(loads, index).volume + (job.load?.volume ?? 0);
      const weight = getItem(loads, index).weight + (job.load?.weight ?? 0);
      const insertion = findBestInsertion(problem, {
        jobIndex,
        vehicleIndex: index,
        stopIndexes: getItem(routes, index).stopIndexes,
      });
      if (
        !insertion ||
        insertion.addedLateness > 0 ||
        (job.vehicleIndex ?? index) !== index ||
        insertion.stopIndexes.length > (vehicle.maxStopCount ?? Infinity) ||
        volume > (vehicle.capacity?.volume ?? Infinity) ||
        weight > (vehicle.capacity?.weight ?? Infinity)
      ) {
        return false;
      }
      routes[index] = measureRoute(problem, index, insertion.stopIndexes);
      loads[index] = {volume, weight};
      return true;
    });
  });
  return {routes, unplannedJobIndexes};
}
