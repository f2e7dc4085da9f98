import {defineOperation} from '../../http/operation.ts';
import {createListSchema} from '../../http/pagination.ts';
import {STAFF_ROLES} from '../../http/principal.ts';
import {idParamsSchema} from '../../http/schemas.ts';
import {startPeriodicTask} from '../../jobs/startPeriodicTask.ts';
import type {Feature} from '../Feature.ts';
import {bulkOperations} from './bulkOperations.ts';
import {deleteBooking} from './deleteBooking.ts';
import {bookingErrors} from './errors.ts';
import {bookingEventSchema} from './eventSchemas.ts';
import {getBooking} from './getBooking.ts';
import {listBookingEvents} from './listBookingEvents.ts';
import {listBookings} from './listBookings.ts';
import {bookingListQuerySchema, bookingPageSchema} from './listSchemas.ts';
import {mergeSearchIndex} from './mergeSearchIndex.ts';
import {bookingSchema} from './schemas.ts';

const INDEX_MERGE_INTERVAL_MS = 1000;

export const bookingsFeature: Feature = {
  name: 'bookings',
  errorCodes: bookingErrors.codes,
  start: ({database, logger}) => [
    startPeriodicTask(
      {
        name: 'mergeSearchIndex',
        intervalMs: INDEX_MERGE_INTERVAL_MS,
        run: () => mergeSearchIndex(database),
      },
      logger,
    ),
  ],
  operations: [
    defineOperation({
      operationId: 'listBookings',
      method: 'get',
      path: '/bookings',
      summary: 'List bookings: one day in window order, or several days with the newest first',
      access: STAFF_ROLES,
      query: bookingListQuerySchema,
      response: bookingPageSchema,
      handle: ({query}, {database}) => listBookings(database, query),
    }),
    defineOperation({
      operationId: 'getBooking',
      method: 'get',
      path: '/bookings/{id}',
      summary: 'Get a booking',
      access: STAFF_ROLES,
      params: idParamsSchema,
      response: bookingSchema,
      handle: ({params}, {database}) => getBooking(database, params.id),
    }),
    defineOperation({
      operationId: 'listBookingEvents',
      method: 'get',
      path: '/bookings/{id}/events',
      summary: "List a booking's timeline, oldest event first",
      access: STAFF_ROLES,
      params: idParamsSchema,
      response: createListSchema(bookingEventSchema).meta({id: 'BookingEventList'}),
      handle: async ({params}, {database}) => ({
        items: await listBookingEvents(database, params.id),
        nextCursor: null,
      }),
    }),
    defineOperation({
      operationId: 'deleteBooking',
      method: 'delete',
      path: '/bookings/{id}',
      summary: 'Delete a booking, with its timeline and its stops',
      access: ['admin'],
      params: idParamsSchema,
      handle: ({params}, dependencies) => deleteBooking(dependencies, params.id),
    }),
    ...bulkOperations,
  ],
};
