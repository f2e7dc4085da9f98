import {z} from 'zod';
import {defineOperation} from '../../http/operation.ts';
import {createListSchema} from '../../http/pagination.ts';
import {STAFF_ROLES} from '../../http/principal.ts';
import {dateSchema, idParamsSchema} from '../../http/schemas.ts';
import type {Feature} from '../Feature.ts';
import {vehicleErrors} from './errors.ts';
import {getVehicleLoad} from './getVehicleLoad.ts';
import {getVehicle, listVehicles} from './listVehicles.ts';
import {retireVehicle} from './retireVehicle.ts';
import {createVehicle, updateVehicle} from './saveVehicle.ts';
import {
  newVehicleSchema,
  vehicleLoadSchema,
  vehicleSchema,
  vehicleUpdateSchema,
} from './schemas.ts';

export const vehiclesFeature: Feature = {
  name: 'vehicles',
  errorCodes: vehicleErrors.codes,
  serverEvents: [
    z
      .object({type: z.literal('vehicle.changed'), ids: z.array(z.string()).nullable()})
      .meta({id: 'VehicleChangedEvent'}),
  ],
  operations: [
    defineOperation({
      operationId: 'listVehicles',
      method: 'get',
      path: '/vehicles',
      summary: 'List every active vehicle with its live state, in one page',
      access: STAFF_ROLES,
      response: createListSchema(vehicleSchema).meta({id: 'VehicleList'}),
      handle: async (_input, dependencies) => ({
        items: await listVehicles(dependencies),
        nextCursor: null,
      }),
    }),
    defineOperation({
      operationId: 'getVehicle',
      method: 'get',
      path: '/vehicles/{id}',
      summary: 'Get a vehicle',
      access: STAFF_ROLES,
      params: idParamsSchema,
      response: vehicleSchema,
      handle: ({params}, dependencies) => getVehicle(dependencies, params.id),
    }),
    defineOperation({
      operationId: 'getVehicleLoad',
      method: 'get',
      path: '/vehicles/{id}/load',
      summary: 'Get a vehicle’s load and booking count on a date',
      access: STAFF_ROLES,
      params: idParamsSchema,
      query: z.object({date: dateSchema}),
      response: vehicleLoadSchema,
      handle: ({params, query}, dependencies) =>
        getVehicleLoad(dependencies, params.id, query.date),
    }),
    defineOperation({
      operationId: 'createVehicle',
      method: 'post',
      path: '/vehicles',
      summary: 'Add a vehicle',
      access: ['admin'],
      body: newVehicleSchema,
      response: vehicleSchema,
      status: 201,
      handle: ({body}, dependencies) => createVehicle(dependencies, body),
    }),
    defineOperation({
      operationId: 'updateVehicle',
      method: 'patch',
      path: '/vehicles/{id}',
      summary: 'Edit a vehicle. Unfinished bookings and routes follow their driver',
      access: ['admin'],
      params: idParamsSchema,
      body: vehicleUpdateSchema,
      response: vehicleSchema,
      handle: ({params, body}, dependencies) => updateVehicle(dependencies, params.id, body),
    }),
    defineOperation({
      operationId: 'retireVehicle',
      method: 'delete',
      path: '/vehicles/{id}',
      summary: 'Retire a vehicle that has no unfinished bookings',
      access: ['admin'],
      params: idParamsSchema,
      handle: ({params}, dependencies) => retireVehicle(dependencies, params.id),
    }),
  ],
};
