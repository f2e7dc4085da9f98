import {defineOperation} from '../../http/operation.ts';
import {createListSchema} from '../../http/pagination.ts';
import {STAFF_ROLES} from '../../http/principal.ts';
import {idParamsSchema} from '../../http/schemas.ts';
import type {Feature} from '../Feature.ts';
import {deleteRateCard} from './deleteRateCard.ts';
import {rateCardErrors} from './errors.ts';
import {listRateExamples} from './listRateExamples.ts';
import {getRateCard, listRateCards} from './listRateCards.ts';
import {createRateCard, updateRateCard} from './saveRateCard.ts';
import {
  newRateCardSchema,
  rateCardChangesSchema,
  rateCardSchema,
  rateExampleQuerySchema,
  rateExampleSchema,
} from './schemas.ts';

export const rateCardsFeature: Feature = {
  name: 'rate-cards',
  errorCodes: rateCardErrors.codes,
  operations: [
    defineOperation({
      operationId: 'listRateCards',
      method: 'get',
      path: '/rate-cards',
      summary: 'List every rate card, in name order',
      access: STAFF_ROLES,
      response: createListSchema(rateCardSchema).meta({id: 'RateCardList'}),
      handle: async (_input, {database}) => ({
        items: await listRateCards(database),
        nextCursor: null,
      }),
    }),
    defineOperation({
      operationId: 'listRateExamples',
      method: 'get',
      path: '/rate-cards/examples',
      summary: 'Price sample jobs on terms that need not be saved',
      access: STAFF_ROLES,
      query: rateExampleQuerySchema,
      response: createListSchema(rateExampleSchema).meta({id: 'RateExampleList'}),
      handle: ({query}) => Promise.resolve({items: listRateExamples(query), nextCursor: null}),
    }),
    defineOperation({
      operationId: 'createRateCard',
      method: 'post',
      path: '/rate-cards',
      summary: 'Add a rate card',
      access: ['admin'],
      body: newRateCardSchema,
      response: rateCardSchema,
      status: 201,
      handle: ({body}, {database}) => createRateCard(database, body),
    }),
    defineOperation({
      operationId: 'getRateCard',
      method: 'get',
      path: '/rate-cards/{id}',
      summary: 'Get a rate card',
      access: STAFF_ROLES,
      params: idParamsSchema,
      response: rateCardSchema,
      handle: ({params}, {database}) => getRateCard(database, params.id),
    }),
    defineOperation({
      operationId: 'updateRateCard',
      method: 'patch',
      path: '/rate-cards/{id}',
      summary: 'Edit a rate card. Existing bookings keep their amounts',
      access: ['admin'],
      params: idParamsSchema,
      body: rateCardChangesSchema,
      response: rateCardSchema,
      handle: ({params, body}, {database}) => updateRateCard(database, params.id, body),
    }),
    defineOperation({
      operationId: 'deleteRateCard',
      method: 'delete',
      path: '/rate-cards/{id}',
      summary: 'Delete a rate card that no customer uses',
      access: ['admin'],
      params: idParamsSchema,
      handle: ({params}, {database}) => deleteRateCard(database, params.id),
    }),
  ],
};
