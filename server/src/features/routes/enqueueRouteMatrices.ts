import type {Transaction} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import {toBusinessDate} from '../../lib/businessTime.ts';
import {enqueueTravelMatrices} from '../travel-times/travelMatrixJob.ts';
import {getPathPoints, type RoutePlan} from './routePlan.ts';

/** Optimise fixes the first and last stop, so a shorter route has only one order. */
export const MIN_OPTIMISABLE_STOP_COUNT = 4;

/** For each of `plans` that can be optimised, queues its bypass legs, and its matrices with and without tolls. */
export function enqueueRouteMatrices(
  transaction: Transaction,
  {clock, jobQueue}: Pick<Dependencies, 'clock' | 'jobQueue'>,
  plans: RoutePlan[],
): Promise<void> {
  const today = toBusinessDate(clock.now());
  const jobs = plans
    .filter(plan => plan.date >= today && plan.stops.length >= MIN_OPTIMISABLE_STOP_COUNT)
    .flatMap(plan =>
      [false, true].map(avoidTolls => ({
        points: getPathPoints(plan),
        avoidTolls,
        isPath: avoidTolls === plan.avoidTolls,
        priority: avoidTolls === plan.avoidTolls ? 1 : -1,
      })),
    );
  return enqueueTravelMatrices(transaction, jobQueue, jobs);
}
