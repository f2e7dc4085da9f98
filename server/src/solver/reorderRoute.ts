import {createOrderedPlan} from './plan/createOrderedPlan.ts';
import {getItem} from './plan/getItem.ts';
import {clearRoute, restoreSnapshot, rollBackChanges, type Plan} from './plan/plan.ts';
import {toSolution} from './plan/toSolution.ts';
import {getTotals, isBetter} from './plan/totals.ts';
import type {Problem, Solution} from './problem.ts';
import {createBudget, type ProgressListener} from './search/budget.ts';
import {generateTemperatures, type TemperatureRange} from './search/coolingSchedule.ts';
import {runIteration} from './search/runIteration.ts';
import {createSearch, restoreBestPlan, type Search} from './search/search.ts';
import {searchExhaustively} from './search/searchExhaustively.ts';

const MAX_EXHAUSTIVE_STOP_COUNT = 8;
const ITERATIONS_PER_STOP = 300;
const MAX_EVALUATION_COUNT = 120_000_000;
const ANNEALING_ROUND_COUNT = 4;
const TEMPERATURES: TemperatureRange = {start: 1, end: 0.05};

const MIN_LATENESS_WEIGHT = 0.005;
/** Growth of the logarithm of the lateness weight, per unit of progress. */
const LATENESS_WEIGHT_RATE = 80;

function reorderExhaustively(plan: Plan): void {
  const route = getItem(plan.routes, 0);
  const currentTotals = getTotals(plan.routes);
  const best = searchExhaustively(route, clearRoute(plan, route));
  rollBackChanges(plan);
  if (best && isBetter(best.totals, currentTotals, 'lateness_then_duration')) {
    restoreSnapshot(plan, best.placements);
  }
}

/**
 * Lateness starts cheap, so that the search can pass through late orders. Its weight then rises
 * while the route is late, and falls while it is on time.
 */
function runAnnealingRound(search: Search, endProgress: number): void {
  const {budget} = search;
  search.latenessWeight = MIN_LATENESS_WEIGHT;
  for (const temperature of generateTemperatures(budget, TEMPERATURES, endProgress)) {
    const previousProgress = budget.progress;
    runIteration(search, temperature, 0);
    const rate = search.totals.lateness > 0 ? LATENESS_WEIGHT_RATE : -LATENESS_WEIGHT_RATE;
    const factor = Math.exp(rate * (budget.progress - previousProgress));
    search.latenessWeight = Math.max(search.latenessWeight * factor, MIN_LATENESS_WEIGHT);
  }
}

function reorderByAnnealing(search: Search): void {
  for (let round = 1; round <= ANNEALING_ROUND_COUNT; round++) {
    runAnnealingRound(search, round / ANNEALING_ROUND_COUNT);
  }
  restoreBestPlan(search);
}

/** Orders the stops of one route for the least lateness, then the least driving. */
export function reorderRoute(problem: Problem, onProgress?: ProgressListener): Solution {
  const plan = createOrderedPlan(problem);
  const movableStopCount = problem.stops.filter(stop => !stop.isFixed).length;
  if (movableStopCount <= MAX_EXHAUSTIVE_STOP_COUNT) {
    reorderExhaustively(plan);
  } else {
    const budget = createBudget(
      movableStopCount * ITERATIONS_PER_STOP,
      MAX_EVALUATION_COUNT,
      onProgress,
    );
    reorderByAnnealing(createSearch(problem, plan, budget));
  }
  return toSolution(plan);
}
