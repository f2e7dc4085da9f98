import {and, eq} from 'drizzle-orm';
import {defineOperation} from '../../http/operation.ts';
import {STAFF_ROLES} from '../../http/principal.ts';
import {defineClientEvent} from '../../realtime/clientEvent.ts';
import type {Feature} from '../Feature.ts';
import {listMissedMessages} from './listMissedMessages.ts';
import {
  bookingFailedEventSchema,
  deviceTokenSchema,
  missedMessagesEventSchema,
  syncMessagesEventSchema,
} from './schemas.ts';
import {deviceTokens} from './tables.ts';

export const notificationsFeature: Feature = {
  name: 'notifications',
  serverEvents: [bookingFailedEventSchema, missedMessagesEventSchema],
  clientEvents: [
    // A frame and not a request, because a phone that reconnects in the background must not extend its session.
    defineClientEvent({
      type: 'message.sync',
      schema: syncMessagesEventSchema,
      access: STAFF_ROLES,
      extendsSession: false,
      async handle({event: {since}, principal, reply}, {database, clock}) {
        const syncedAt = clock.now();
        const messages = since
          ? await listMissedMessages(database, principal.id, new Date(since))
          : [];
        reply({type: 'message.missed', messages, syncedAt});
      },
    }),
  ],
  operations: [
    defineOperation({
      operationId: 'registerDevice',
      method: 'post',
      path: '/device-tokens',
      summary: 'Register this phone for notifications until the session ends',
      access: STAFF_ROLES,
      body: deviceTokenSchema,
      async handle({principal, body}, {database}) {
        const values = {...body, staffId: principal.id, sessionId: principal.tokenId};
        await database
          .insert(deviceTokens)
          .values(values)
          .onConflictDoUpdate({target: deviceTokens.token, set: values});
      },
    }),
    defineOperation({
      operationId: 'unregisterDevice',
      method: 'delete',
      path: '/device-tokens/{token}',
      summary: "Unregister one of the caller's phones",
      access: STAFF_ROLES,
      params: deviceTokenSchema.pick({token: true}),
      async handle({principal, params}, {database}) {
        await database
          .delete(deviceTokens)
          .where(and(eq(deviceTokens.token, params.token), eq(deviceTokens.staffId, principal.id)));
      },
    }),
  ],
};
