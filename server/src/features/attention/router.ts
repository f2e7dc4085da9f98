import {defineOperation} from '../../http/operation.ts';
import {STAFF_ROLES} from '../../http/principal.ts';
import type {Feature} from '../Feature.ts';
import {listAttentionBookings} from './listAttentionBookings.ts';
import {listOfflineVehicles} from './listOfflineVehicles.ts';
import {attentionQuerySchema, attentionSchema} from './schemas.ts';

export const attentionFeature: Feature = {
  name: 'attention',
  operations: [
    defineOperation({
      operationId: 'getAttention',
      method: 'get',
      path: '/dispatch/attention',
      summary:
        'List today’s late, unassigned and failed bookings, and offline vehicles with work left',
      access: STAFF_ROLES,
      query: attentionQuerySchema,
      response: attentionSchema,
      async handle({query: {limit}}, {database, clock}) {
        const now = clock.now();
        const [late, unassigned, failed, offline] = await Promise.all([
          listAttentionBookings(database, 'late', now, limit),
          listAttentionBookings(database, 'unassigned', now, limit),
          listAttentionBookings(database, 'failed', now, limit),
          listOfflineVehicles(database, now, limit),
        ]);
        return {late, unassigned, failed, offline};
      },
    }),
  ],
};
