import {z} from 'zod';
import {defineOperation} from '../../http/operation.ts';
import {STAFF_ROLES} from '../../http/principal.ts';
import {dateSchema} from '../../http/schemas.ts';
import {toBusinessDate} from '../../lib/businessTime.ts';
import type {Feature} from '../Feature.ts';
import {getDispatchSummary} from './getDispatchSummary.ts';
import {dispatchSummarySchema} from './schemas.ts';

export const dispatchFeature: Feature = {
  name: 'dispatch',
  operations: [
    defineOperation({
      operationId: 'getDispatchSummary',
      method: 'get',
      path: '/dispatch/summary',
      summary: 'Summarise a day, today by default, and the fleet now',
      access: STAFF_ROLES,
      query: z.object({date: dateSchema.optional()}),
      response: dispatchSummarySchema,
      handle: ({query, principal}, dependencies) =>
        getDispatchSummary(
          dependencies,
          query.date ?? toBusinessDate(dependencies.clock.now()),
          principal.role,
        ),
    }),
  ],
};
