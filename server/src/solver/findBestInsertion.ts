import {difference} from 'es-toolkit';
import {createPlan} from './plan/createPlan.ts';
import {getItem} from './plan/getItem.ts';
import {getStopIndexes, linkVisit} from './plan/route.ts';
import {linkShipment} from './plan/shipment.ts';
import {getTotals} from './plan/totals.ts';
import {MAX_TIME} from './plan/Visit.ts';
import type {Problem} from './problem.ts';
import {searchExhaustively} from './search/searchExhaustively.ts';

export interface InsertionRequest {
  jobIndex: number;
  vehicleIndex: number;
  /** The vehicle's route, without the job. */
  stopIndexes: number[];
  /** The lowest index that a new stop may take, such as the one after the last finished stop. */
  minPosition?: number;
}

export interface BestInsertion {
  /** The route with the job. */
  stopIndexes: number[];
  /** Indexes of the job's stops in `stopIndexes`, the pickup first. */
  positions: number[];
  addedDuration: number;
  addedLateness: number;
}

/**
 * Returns the insertion that adds the least lateness, then the least driving, or null if the job
 * is unreachable. The other stops keep their order. Capacity and `maxStopCount` are ignored.
 */
export function findBestInsertion(
  problem: Problem,
  {jobIndex, vehicleIndex, stopIndexes, minPosition = 0}: InsertionRequest,
): BestInsertion | null {
  const plan = createPlan({
    ...problem,
    jobs: [{...getItem(problem.jobs, jobIndex), load: undefined, vehicleIndex: undefined}],
    vehicles: [{...getItem(problem.vehicles, vehicleIndex), maxStopCount: undefined}],
  });
  const route = getItem(plan.routes, 0);
  const visits = stopIndexes.map(stopIndex => getItem(plan.visits, stopIndex));
  visits.forEach(visit => linkVisit(route, visit, route.end.previous));
  const {duration, lateness} = getTotals(plan.routes);

  const fixedPredecessor = getItem([route.start, ...visits], minPosition);
  const best = searchExhaustively(route, [{...getItem(plan.shipments, 0), fixedPredecessor}]);
  if (!best || best.totals.duration - duration >= MAX_TIME) {
    return null;
  }
  best.placements.forEach(linkShipment);
  const newStopIndexes = getStopIndexes(route);
  return {
    stopIndexes: newStopIndexes,
    positions: difference(newStopIndexes, stopIndexes).map(index => newStopIndexes.indexOf(index)),
    addedDuration: best.totals.duration - duration,
    addedLateness: best.totals.lateness - lateness,
  };
}
