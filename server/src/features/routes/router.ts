import {defineOperation} from '../../http/operation.ts';
import {STAFF_ROLES} from '../../http/principal.ts';
import {idParamsSchema} from '../../http/schemas.ts';
import type {Feature} from '../Feature.ts';
import {routeErrors} from './errors.ts';
import {getRoute} from './getRoute.ts';
import {listRoutes, routeListQuerySchema} from './listRoutes.ts';
import {routeListSchema, routeSchema} from './schemas.ts';

export const routesFeature: Feature = {
  name: 'routes',
  errorCodes: routeErrors.codes,
  operations: [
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
  ],
};
