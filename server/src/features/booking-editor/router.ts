import {defineOperation} from '../../http/operation.ts';
import {createListSchema} from '../../http/pagination.ts';
import {STAFF_ROLES} from '../../http/principal.ts';
import {idParamsSchema} from '../../http/schemas.ts';
import {bookingSchema} from '../bookings/schemas.ts';
import {customerSchema} from '../customers/schemas.ts';
import type {Feature} from '../Feature.ts';
import {createBooking} from './createBooking.ts';
import {bookingEditorErrors} from './errors.ts';
import {getBookingRow} from './getBookingRow.ts';
import {listFrequentCustomers} from './listFrequentCustomers.ts';
import {listRecentAddresses, recentAddressSchema} from './listRecentAddresses.ts';
import {quoteBooking} from './quoteBooking.ts';
import {
  bookingChangesSchema,
  editedBookingSchema,
  newBookingSchema,
  quoteRequestSchema,
  quoteSchema,
} from './schemas.ts';
import {updateBooking} from './updateBooking.ts';

export const bookingEditorFeature: Feature = {
  name: 'booking-editor',
  errorCodes: bookingEditorErrors.codes,
  operations: [
    defineOperation({
      operationId: 'createBooking',
      method: 'post',
      path: '/bookings',
      summary: 'Create a booking',
      access: STAFF_ROLES,
      body: newBookingSchema,
      response: bookingSchema,
      status: 201,
      handle: ({body, principal}, dependencies) => createBooking(dependencies, body, principal.id),
    }),
    defineOperation({
      operationId: 'updateBooking',
      method: 'patch',
      path: '/bookings/{id}',
      summary: 'Edit a booking, and reprice it if its customer, addresses or items change',
      access: STAFF_ROLES,
      params: idParamsSchema,
      body: bookingChangesSchema,
      response: editedBookingSchema,
      handle: ({params, body, principal}, dependencies) =>
        updateBooking(dependencies, params.id, body, principal.id),
    }),
    defineOperation({
      operationId: 'quoteBooking',
      method: 'post',
      path: '/bookings/quote',
      summary: 'Get the road distance and rate that saving a booking would give',
      access: STAFF_ROLES,
      body: quoteRequestSchema,
      response: quoteSchema,
      async handle({body}, dependencies) {
        const savedBooking = body.bookingId
          ? await getBookingRow(dependencies.database, body.bookingId)
          : undefined;
        return quoteBooking(dependencies, body, savedBooking);
      },
    }),
    defineOperation({
      operationId: 'listFrequentCustomers',
      method: 'get',
      path: '/customers/frequent',
      summary: 'List the customers who have the most of the latest bookings',
      access: STAFF_ROLES,
      response: createListSchema(customerSchema).meta({id: 'FrequentCustomerList'}),
      handle: async (_input, {database}) => ({
        items: await listFrequentCustomers(database),
        nextCursor: null,
      }),
    }),
    defineOperation({
      operationId: 'listRecentAddresses',
      method: 'get',
      path: '/customers/{id}/recent-addresses',
      summary: "List the addresses of a customer's latest bookings, most used first",
      access: STAFF_ROLES,
      params: idParamsSchema,
      response: createListSchema(recentAddressSchema).meta({id: 'RecentAddressList'}),
      handle: async ({params}, {database}) => ({
        items: await listRecentAddresses(database, params.id),
        nextCursor: null,
      }),
    }),
  ],
};
