import {defineOperation} from '../../http/operation.ts';
import type {Feature} from '../Feature.ts';
import {driverTokenOperations} from './driverTokenOperations.ts';
import {recordHeartbeat} from './recordHeartbeat.ts';

export const driverApiFeature: Feature = {
  name: 'driver-api',
  operations: [
    ...driverTokenOperations,
    defineOperation({
      operationId: 'sendHeartbeat',
      method: 'post',
      path: '/driver-api/heartbeat',
      summary: 'Mark the driver as online for 5 minutes',
      access: ['driver'],
      handle: ({principal}, {database, clock}) =>
        recordHeartbeat(database, principal.id, clock.now()),
    }),
  ],
};
