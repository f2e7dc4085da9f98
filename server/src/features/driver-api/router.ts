import {defineOperation} from '../../http/operation.ts';
import {createListSchema} from '../../http/pagination.ts';
import {idParamsSchema} from '../../http/schemas.ts';
import {toBusinessDate} from '../../lib/businessTime.ts';
import type {Feature} from '../Feature.ts';
import {changeDriverBookingStatus, listDriverBookings} from './driverBookings.ts';
import {driverTokenOperations} from './driverTokenOperations.ts';
import {driverApiErrors} from './errors.ts';
import {listDriverRoutes} from './listDriverRoutes.ts';
import {recordHeartbeat} from './recordHeartbeat.ts';
import {
  dayQuerySchema,
  driverBookingSchema,
  driverRouteSchema,
  driverStatusInputSchema,
} from './schemas.ts';

export const driverApiFeature: Feature = {
  name: 'driver-api',
  errorCodes: driverApiErrors.codes,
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
    defineOperation({
      operationId: 'listOwnRoutes',
      method: 'get',
      path: '/driver-api/routes',
      summary: 'List the caller’s routes of a day, as driver or jockey',
      access: ['driver'],
      query: dayQuerySchema,
      response: createListSchema(driverRouteSchema).meta({id: 'DriverRouteList'}),
      async handle({principal, query}, {database, clock}) {
        const date = query.date ?? toBusinessDate(clock.now());
        return {items: await listDriverRoutes(database, principal.id, date), nextCursor: null};
      },
    }),
    defineOperation({
      operationId: 'listOwnBookings',
      method: 'get',
      path: '/driver-api/bookings',
      summary: 'List the caller’s bookings of a day',
      access: ['driver'],
      query: dayQuerySchema,
      response: createListSchema(driverBookingSchema).meta({id: 'DriverBookingList'}),
      async handle({principal, query}, {database, clock}) {
        const date = query.date ?? toBusinessDate(clock.now());
        return {items: await listDriverBookings(database, principal.id, date), nextCursor: null};
      },
    }),
    defineOperation({
      operationId: 'changeOwnBookingStatus',
      method: 'post',
      path: '/driver-api/bookings/{id}/status',
      summary: 'Start, deliver or fail one of the caller’s bookings',
      access: ['driver'],
      params: idParamsSchema,
      body: driverStatusInputSchema,
      response: driverBookingSchema,
      handle: ({principal, params, body}, dependencies) =>
        changeDriverBookingStatus(dependencies, principal.id, params.id, body),
    }),
  ],
};
