import {startPeriodicTask} from '../../jobs/startPeriodicTask.ts';
import type {Feature} from '../Feature.ts';
import {routeErrors} from './errors.ts';
import {repairRoutes} from './repairRoutes.ts';
import {routeOperations} from './routeOperations.ts';
import {stopOperations} from './stopOperations.ts';

const REPAIR_INTERVAL_MS = 10_000;

export const routesFeature: Feature = {
  name: 'routes',
  errorCodes: routeErrors.codes,
  operations: [...routeOperations, ...stopOperations],
  start: dependencies => [
    startPeriodicTask(
      {
        name: 'repair-routes',
        intervalMs: REPAIR_INTERVAL_MS,
        run: () => repairRoutes(dependencies),
      },
      dependencies.logger,
    ),
  ],
};
