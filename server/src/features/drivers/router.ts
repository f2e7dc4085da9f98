import {defineOperation} from '../../http/operation.ts';
import {createListSchema} from '../../http/pagination.ts';
import {STAFF_ROLES} from '../../http/principal.ts';
import {idParamsSchema} from '../../http/schemas.ts';
import type {Feature} from '../Feature.ts';
import {createDriver} from './createDriver.ts';
import {getDriver, listDrivers} from './driverQueries.ts';
import {driverErrors} from './errors.ts';
import {removeDriver} from './removeDriver.ts';
import {
  driverChangesSchema,
  driverSchema,
  driverSummarySchema,
  driverWorkSchema,
  newDriverSchema,
} from './schemas.ts';
import {updateDriver} from './updateDriver.ts';

export const driversFeature: Feature = {
  name: 'drivers',
  errorCodes: driverErrors.codes,
  operations: [
    defineOperation({
      operationId: 'listDrivers',
      method: 'get',
      path: '/drivers',
      summary: 'List every active driver by name, in one page',
      access: STAFF_ROLES,
      response: createListSchema(driverSummarySchema).meta({id: 'DriverList'}),
      async handle(_input, dependencies) {
        return {items: await listDrivers(dependencies), nextCursor: null};
      },
    }),
    defineOperation({
      operationId: 'getDriver',
      method: 'get',
      path: '/drivers/{id}',
      summary: 'Get an active or removed driver',
      access: STAFF_ROLES,
      params: idParamsSchema,
      response: driverSchema,
      handle: ({params, principal}, dependencies) =>
        getDriver(dependencies, params.id, principal.role),
    }),
    defineOperation({
      operationId: 'createDriver',
      method: 'post',
      path: '/drivers',
      summary: 'Add a driver',
      access: ['admin'],
      body: newDriverSchema,
      response: driverSchema,
      status: 201,
      async handle({body, principal}, dependencies) {
        const id = await createDriver(dependencies, body);
        return getDriver(dependencies, id, principal.role);
      },
    }),
    defineOperation({
      operationId: 'updateDriver',
      method: 'patch',
      path: '/drivers/{id}',
      summary: 'Edit a driver',
      access: ['admin'],
      params: idParamsSchema,
      body: driverChangesSchema,
      response: driverSchema,
      async handle({params, body, principal}, dependencies) {
        await updateDriver(dependencies, params.id, body);
        return getDriver(dependencies, params.id, principal.role);
      },
    }),
    defineOperation({
      operationId: 'removeDriver',
      method: 'delete',
      path: '/drivers/{id}',
      summary: 'Deactivate a driver who has no unfinished booking and no route from today on',
      access: ['admin'],
      params: idParamsSchema,
      problemExtensions: driverWorkSchema,
      handle: ({params}, dependencies) => removeDriver(dependencies, params.id),
    }),
  ],
};
