// The method is ruin and recreate with simulated annealing, after Christiaens and Vanden Berghe,
// "Slack Induction by String Removals for Vehicle Routing Problems" (2020). `plan/` holds the
// mutable solution and its schedule, and `search/` the steps that change it.
import {planFleet} from './planFleet.ts';
import type {Problem, Solution} from './problem.ts';
import {reorderRoute} from './reorderRoute.ts';
import type {ProgressListener} from './search/budget.ts';
import {validateProblem} from './validateProblem.ts';

function findSolution(problem: Problem, onProgress?: ProgressListener): Solution {
  if (problem.stops.length === 0 || problem.vehicles.length === 0) {
    return {routes: [], unplannedJobIndexes: [...problem.jobs.keys()]};
  }
  return problem.objective === 'lateness_then_duration'
    ? reorderRoute(problem, onProgress)
    : planFleet(problem, onProgress);
}

/** Returns the best solution found. The same `problem` always gives the same solution. */
export function solveProblem(problem: Problem, onProgress?: ProgressListener): Solution {
  validateProblem(problem);
  const solution = findSolution(problem, onProgress);
  onProgress?.(1);
  return solution;
}
