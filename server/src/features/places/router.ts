import {z} from 'zod';
import {defineOperation} from '../../http/operation.ts';
import {createListSchema} from '../../http/pagination.ts';
import {STAFF_ROLES} from '../../http/principal.ts';
import {addressSchema, searchTextSchema} from '../../http/schemas.ts';
import type {Feature} from '../Feature.ts';
import {placeErrors} from './errors.ts';
import {searchPlaces} from './searchPlaces.ts';

export const placesFeature: Feature = {
  name: 'places',
  errorCodes: placeErrors.codes,
  operations: [
    defineOperation({
      operationId: 'searchPlaces',
      method: 'get',
      path: '/places/search',
      summary: 'Suggest addresses for partly typed text, nearest to the depot first',
      access: STAFF_ROLES,
      query: z.object({q: searchTextSchema}),
      response: createListSchema(addressSchema).meta({id: 'AddressList'}),
      handle: async ({query}, {database}) => ({
        items: await searchPlaces(database, query.q),
        nextCursor: null,
      }),
    }),
  ],
};
