import {z} from 'zod';
import {defineOperation} from '../../http/operation.ts';
import {createListSchema, pageQuerySchema} from '../../http/pagination.ts';
import {idParamsSchema} from '../../http/schemas.ts';
import type {Feature} from '../Feature.ts';
import {customerApiErrors} from './errors.ts';
import {issueCustomerToken} from './issueCustomerToken.ts';
import {
  customerIdentitySchema,
  customerTokenSchema,
  ratingInputSchema,
  websiteBookingSchema,
  websiteKeyStatusSchema,
} from './schemas.ts';
import {listWebsiteBookings, rateBooking} from './websiteBookings.ts';
import {getWebsiteKeyStatus, replaceWebsiteKey, revokeWebsiteKey} from './websiteKey.ts';

export const customerApiFeature: Feature = {
  name: 'customer-api',
  errorCodes: customerApiErrors.codes,
  operations: [
    defineOperation({
      operationId: 'getWebsiteKeyStatus',
      method: 'get',
      path: '/website-key',
      summary: "Get the time at which the website's API key was issued",
      access: ['admin'],
      response: websiteKeyStatusSchema,
      handle: (_input, {database}) => getWebsiteKeyStatus(database),
    }),
    defineOperation({
      operationId: 'issueWebsiteKey',
      method: 'post',
      path: '/website-key',
      summary: "Issue the website's API key, and revoke the previous one",
      access: ['admin'],
      response: z.object({token: z.string()}),
      status: 201,
      handle: async (_input, {database}) => ({token: await replaceWebsiteKey(database)}),
    }),
    defineOperation({
      operationId: 'revokeWebsiteKey',
      method: 'delete',
      path: '/website-key',
      summary: "Revoke the website's API key and every customer token",
      access: ['admin'],
      handle: (_input, {database}) => revokeWebsiteKey(database),
    }),
    defineOperation({
      operationId: 'issueCustomerToken',
      method: 'post',
      path: '/customer-api/tokens',
      summary: 'Issue a token for one customer, valid for an hour',
      access: ['website'],
      body: customerIdentitySchema,
      response: customerTokenSchema,
      status: 201,
      handle: ({body}, dependencies) => issueCustomerToken(dependencies, body),
    }),
    defineOperation({
      operationId: 'listWebsiteBookings',
      method: 'get',
      path: '/customer-api/bookings',
      summary: "List the customer's bookings, latest first",
      access: ['customer'],
      query: pageQuerySchema,
      response: createListSchema(websiteBookingSchema),
      handle: ({principal, query}, {database}) =>
        listWebsiteBookings(database, principal.id, query),
    }),
    defineOperation({
      operationId: 'rateBooking',
      method: 'put',
      path: '/customer-api/bookings/{id}/rating',
      summary: 'Rate a delivered booking from 1 to 5',
      access: ['customer'],
      params: idParamsSchema,
      body: ratingInputSchema,
      response: websiteBookingSchema,
      handle: ({principal, params, body}, {database}) =>
        rateBooking(database, principal.id, params.id, body.feedbackRating),
    }),
  ],
};
