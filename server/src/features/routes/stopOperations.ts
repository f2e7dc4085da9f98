import {defineOperation} from '../../http/operation.ts';
import {STAFF_ROLES} from '../../http/principal.ts';
import {idParamsSchema} from '../../http/schemas.ts';
import {addStop} from './addStop.ts';
import {removeStop, setStopWindow} from './editStop.ts';
import {routeProblemSchema} from './errors.ts';
import {
  optimiseInputSchema,
  routeVersionSchema,
  stopInputSchema,
  stopOrderInputSchema,
  stopParamsSchema,
  stopWindowInputSchema,
} from './inputSchemas.ts';
import {optimiseRoute} from './optimiseRoute.ts';
import {reverseRoute, setStopOrder} from './reorderStops.ts';
import {optimisationSchema, routeSchema} from './schemas.ts';

const editingOperation = {
  access: STAFF_ROLES,
  response: routeSchema,
  problemExtensions: routeProblemSchema,
};

export const stopOperations = [
  defineOperation({
    ...editingOperation,
    operationId: 'setStopOrder',
    method: 'put',
    path: '/routes/{id}/stop-order',
    summary: 'Reorder the stops',
    params: idParamsSchema,
    body: stopOrderInputSchema,
    handle: ({params, body}, dependencies) => setStopOrder(dependencies, params.id, body),
  }),
  defineOperation({
    ...editingOperation,
    operationId: 'reverseRoute',
    method: 'post',
    path: '/routes/{id}/reverse',
    summary: 'Reverse the unfinished stops, keeping each pickup before its drop-off',
    params: idParamsSchema,
    body: routeVersionSchema,
    handle: ({params, body}, dependencies) => reverseRoute(dependencies, params.id, body.updatedAt),
  }),
  defineOperation({
    ...editingOperation,
    operationId: 'optimiseRoute',
    method: 'post',
    path: '/routes/optimise',
    summary: 'Reorder the stops for the least lateness, then the least driving',
    body: optimiseInputSchema,
    response: optimisationSchema,
    handle: ({body}, dependencies) => optimiseRoute(dependencies, body),
  }),
  defineOperation({
    ...editingOperation,
    operationId: 'addStop',
    method: 'post',
    path: '/routes/{id}/stops',
    summary: 'Add the other end of a booking, or a pickup at the warehouse or any address',
    params: idParamsSchema,
    body: stopInputSchema,
    handle: ({params, body}, dependencies) => addStop(dependencies, params.id, body),
  }),
  defineOperation({
    ...editingOperation,
    operationId: 'setStopWindow',
    method: 'patch',
    path: '/routes/{id}/stops/{stopId}',
    summary: 'Change the window of a stop, and of its booking if it is the primary stop',
    params: stopParamsSchema,
    body: stopWindowInputSchema,
    handle: ({params, body, principal}, dependencies) =>
      setStopWindow(dependencies, principal.id, params, body),
  }),
  defineOperation({
    ...editingOperation,
    operationId: 'removeStop',
    method: 'delete',
    path: '/routes/{id}/stops/{stopId}',
    summary: 'Remove a stop and keep its booking',
    params: stopParamsSchema,
    query: routeVersionSchema,
    handle: ({params, query}, dependencies) => removeStop(dependencies, params, query.updatedAt),
  }),
];
