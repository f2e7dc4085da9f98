import {startPeriodicTask} from '../../jobs/startPeriodicTask.ts';
import type {Feature} from '../Feature.ts';
import {deleteExpiredTravelTimes} from './expiry.ts';
import {startTravelMatrixWorker} from './travelMatrixJob.ts';

const CLEANUP_INTERVAL_MS = 60 * 60_000;

export const travelTimesFeature: Feature = {
  name: 'travel-times',
  operations: [],
  start: async dependencies => [
    await startTravelMatrixWorker(dependencies),
    startPeriodicTask(
      {
        name: 'delete-expired-travel-times',
        intervalMs: CLEANUP_INTERVAL_MS,
        run: () => deleteExpiredTravelTimes(dependencies.database, dependencies.clock.now()),
      },
      dependencies.logger,
    ),
  ],
};
