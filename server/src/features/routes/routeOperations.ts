import {z} from 'zod';
import {defineOperation} from '../../http/operation.ts';
import {STAFF_ROLES} from '../../http/principal.ts';
import {idParamsSchema} from '../../http/schemas.ts';
import {capacityProblemSchema} from '../bookings/capacitySchemas.ts';
import {addRouteBookings, insertRouteBooking} from './addRouteBookings.ts';
import {createRoute} from './createRoute.ts';
import {deleteRoute} from './deleteRoute.ts';
import {routeProblemSchema} from './errors.ts';
import {getRoute} from './getRoute.ts';
import {
  routeBookingsInputSchema,
  routeInputSchema,
  routeInsertionSchema,
  routeUpdateSchema,
} from './inputSchemas.ts';
import {listRoutes, routeListQuerySchema} from './listRoutes.ts';
import {routeListSchema, routeSchema} from './schemas.ts';
import {updateRoute} from './updateRoute.ts';

const assigningOperation = {
  access: STAFF_ROLES,
  response: routeSchema,
  problemExtensions: z
    .object({...routeProblemSchema.shape, ...capacityProblemSchema.shape})
    .partial(),
};

export const routeOperations = [
  defineOperation({
    operationId: 'listRoutes',
    method: 'get',
    path: '/routes',
    summary: 'List the routes of a date',
    access: STAFF_ROLES,
    query: routeListQuerySchema,
    response: routeListSchema,
    handle: ({query}, {database}) => listRoutes(database, query),
  }),
  defineOperation({
    operationId: 'getRoute',
    method: 'get',
    path: '/routes/{id}',
    summary: 'Get a route with its stops and path',
    access: STAFF_ROLES,
    params: idParamsSchema,
    response: routeSchema,
    handle: ({params}, {database}) => getRoute(database, params.id),
  }),
  defineOperation({
    ...assigningOperation,
    operationId: 'createRoute',
    method: 'post',
    path: '/routes',
    summary: 'Plan a route through the primary stops of bookings, in window order',
    body: routeInputSchema,
    status: 201,
    handle: ({body, principal}, dependencies) => createRoute(dependencies, principal.id, body),
  }),
  defineOperation({
    ...assigningOperation,
    operationId: 'updateRoute',
    method: 'patch',
    path: '/routes/{id}',
    summary: 'Change the crew or start time. Unfinished bookings follow the driver',
    params: idParamsSchema,
    body: routeUpdateSchema,
    handle: ({params, body, principal}, dependencies) =>
      updateRoute(dependencies, principal.id, params.id, body),
  }),
  defineOperation({
    operationId: 'deleteRoute',
    method: 'delete',
    path: '/routes/{id}',
    summary: 'Delete a route. Its bookings keep their driver',
    access: STAFF_ROLES,
    params: idParamsSchema,
    handle: ({params}, {database}) => deleteRoute(database, params.id),
  }),
  defineOperation({
    ...assigningOperation,
    operationId: 'addRouteBookings',
    method: 'post',
    path: '/routes/{id}/bookings',
    summary: 'Add unrouted bookings in window order',
    params: idParamsSchema,
    body: routeBookingsInputSchema,
    handle: ({params, body, principal}, dependencies) =>
      addRouteBookings(dependencies, principal.id, params.id, body),
  }),
  defineOperation({
    ...assigningOperation,
    operationId: 'insertRouteBooking',
    method: 'post',
    path: '/routes/{id}/insertions',
    summary: 'Add one unrouted booking with its stops at given indexes',
    params: idParamsSchema,
    body: routeInsertionSchema,
    handle: ({params, body, principal}, dependencies) =>
      insertRouteBooking(dependencies, principal.id, params.id, body),
  }),
];
