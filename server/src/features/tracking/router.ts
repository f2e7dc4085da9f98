import type {Feature} from '../Feature.ts';
import {lockActiveVehicle} from '../vehicles/lockActiveVehicle.ts';
import {createTokenOperations} from './createTokenOperations.ts';
import {intakeOperations} from './intakeOperations.ts';
import {trackingEventSchemas} from './schemas.ts';
import {startFleetBroadcast} from './startFleetBroadcast.ts';

export const trackingFeature: Feature = {
  name: 'tracking',
  serverEvents: trackingEventSchemas,
  start: dependencies => [startFleetBroadcast(dependencies)],
  operations: [
    ...intakeOperations,
    ...createTokenOperations({
      subjectType: 'tracker',
      path: '/vehicles/{id}/tracker-token',
      lockSubject: lockActiveVehicle,
    }),
  ],
};
