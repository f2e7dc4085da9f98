import {measureRoute} from './measureRoute.ts';
import {getItem} from './plan/getItem.ts';
import {MAX_TIME} from './plan/Visit.ts';
import type {Problem} from './problem.ts';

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
 * is unreachable. The other stops keep their order, and the vehicle's load limits are ignored.
 */
export function findBestInsertion(
  problem: Problem,
  request: InsertionRequest,
): BestInsertion | null {
  const {jobIndex, vehicleIndex, stopIndexes, minPosition = 0} = request;
  const job = getItem(problem.jobs, jobIndex);
  const added = [job.pickupStopIndex, job.dropoffStopIndex].filter(index => index !== null);
  const before = measureRoute(problem, vehicleIndex, stopIndexes);
  let best: BestInsertion | null = null;
  for (let first = minPosition; first <= stopIndexes.length; first++) {
    for (let second = first; second <= (added.length > 1 ? stopIndexes.length : first); second++) {
      const order = stopIndexes
        .toSpliced(second, 0, ...added.slice(1))
        .toSpliced(first, 0, getItem(added, 0));
      const after = measureRoute(problem, vehicleIndex, order);
      const addedDuration = after.duration - before.duration;
      const addedLateness = after.lateness - before.lateness;
      if (
        addedDuration < MAX_TIME &&
        (!best || (addedLateness - best.addedLateness || addedDuration - best.addedDuration) < 0)
      ) {
        best = {
          stopIndexes: order,
          positions: added.map(index => order.indexOf(index)),
          addedDuration,
          addedLateness,
        };
      }
    }
  }
  return best;
}
