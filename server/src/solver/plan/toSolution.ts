import type {Solution} from '../problem.ts';
import type {Plan} from './plan.ts';
import {getStopIndexes} from './route.ts';
import {updateStaleSchedules} from './schedule.ts';

export function toSolution({routes, shipments}: Plan): Solution {
  updateStaleSchedules(routes);
  return {
    routes: routes
      .filter(route => route.stopCount > 0)
      .map(route => ({
        vehicleIndex: route.vehicleIndex,
        stopIndexes: getStopIndexes(route),
        duration: route.duration,
        lateness: route.lateness,
      })),
    unplannedJobIndexes: shipments.filter(({route}) => !route).map(({jobIndex}) => jobIndex),
  };
}
