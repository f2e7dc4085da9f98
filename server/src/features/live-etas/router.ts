import {startPeriodicTask} from '../../jobs/startPeriodicTask.ts';
import type {Feature} from '../Feature.ts';
import {refreshLiveEtas} from './refreshLiveEtas.ts';
import {bookingLateEventSchema} from './schemas.ts';

const REFRESH_INTERVAL_MS = 5000;

export const liveEtasFeature: Feature = {
  name: 'live-etas',
  operations: [],
  serverEvents: [bookingLateEventSchema],
  start: dependencies => [
    startPeriodicTask(
      {
        name: 'refreshLiveEtas',
        intervalMs: REFRESH_INTERVAL_MS,
        run: () => refreshLiveEtas(dependencies),
      },
      dependencies.logger,
    ),
  ],
};
