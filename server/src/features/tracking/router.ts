import {z} from 'zod';
import {defineOperation} from '../../http/operation.ts';
import {STAFF_ROLES} from '../../http/principal.ts';
import {dateSchema, idParamsSchema} from '../../http/schemas.ts';
import type {Feature} from '../Feature.ts';
import {lockActiveVehicle} from '../vehicles/lockActiveVehicle.ts';
import {createTokenOperations} from './createTokenOperations.ts';
import {getTrail} from './getTrail.ts';
import {intakeOperations} from './intakeOperations.ts';
import {trackingEventSchemas, trailSchema} from './schemas.ts';
import {startFleetBroadcast} from './startFleetBroadcast.ts';

export const trackingFeature: Feature = {
  name: 'tracking',
  serverEvents: trackingEventSchemas,
  start: dependencies => [startFleetBroadcast(dependencies)],
  operations: [
    ...intakeOperations,
    defineOperation({
      operationId: 'getTrail',
      method: 'get',
      path: '/vehicles/{id}/trail',
      summary: 'Get where a vehicle drove on a date, matched to roads',
      access: STAFF_ROLES,
      params: idParamsSchema,
      query: z.object({date: dateSchema}),
      response: trailSchema,
      handle: ({params, query}, dependencies) => getTrail(dependencies, params.id, query.date),
    }),
    ...createTokenOperations({
      subjectType: 'tracker',
      path: '/vehicles/{id}/tracker-token',
      lockSubject: lockActiveVehicle,
    }),
  ],
};
