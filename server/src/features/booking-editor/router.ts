import {defineOperation} from '../../http/operation.ts';
import {createListSchema} from '../../http/pagination.ts';
import {STAFF_ROLES} from '../../http/principal.ts';
import {idParamsSchema} from '../../http/schemas.ts';
import type {Feature} from '../Feature.ts';
import {listRecentAddresses, recentAddressSchema} from './listRecentAddresses.ts';

export const bookingEditorFeature: Feature = {
  name: 'booking-editor',
  operations: [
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
