import {defineOperation} from '../../http/operation.ts';
import {createListSchema, pageQuerySchema} from '../../http/pagination.ts';
import {STAFF_ROLES} from '../../http/principal.ts';
import {idParamsSchema} from '../../http/schemas.ts';
import type {Feature} from '../Feature.ts';
import {startChatDelivery} from './chatDelivery.ts';
import {chatClientEvents} from './clientEvents.ts';
import {getConversation, getUnreadTotals, listConversations} from './conversationQueries.ts';
import {chatErrors} from './errors.ts';
import {messageReadEventSchema, newMessageEventSchema} from './eventSchemas.ts';
import {toMember} from './membership.ts';
import {listMessages} from './messageQueries.ts';
import {openConversation} from './openConversation.ts';
import {createParticipantOperations} from './participantOperations.ts';
import {listContacts} from './participants.ts';
import {
  contactSchema,
  conversationSchema,
  messageListSchema,
  participantKeySchema,
  participantQuerySchema,
  unreadTotalsSchema,
} from './schemas.ts';

export const chatFeature: Feature = {
  name: 'chat',
  errorCodes: chatErrors.codes,
  serverEvents: [newMessageEventSchema, messageReadEventSchema],
  clientEvents: chatClientEvents,
  start: async dependencies => [await startChatDelivery(dependencies)],
  operations: [
    defineOperation({
      operationId: 'listConversations',
      method: 'get',
      path: '/conversations',
      summary: 'List the conversations that have messages, most recent first',
      access: STAFF_ROLES,
      query: participantQuerySchema,
      response: createListSchema(conversationSchema).meta({id: 'ConversationList'}),
      handle: ({principal, query}, dependencies) =>
        listConversations(dependencies, principal.id, query),
    }),
    defineOperation({
      operationId: 'openConversation',
      method: 'post',
      path: '/conversations',
      summary: 'Get or create the conversation with a driver, customer or colleague',
      access: STAFF_ROLES,
      body: participantKeySchema,
      response: conversationSchema,
      status: 201,
      async handle({principal, body}, dependencies) {
        const participant = {type: body.participantType, id: body.participantId};
        const id = await openConversation(dependencies.database, principal.id, participant);
        return getConversation(dependencies, principal.id, id);
      },
    }),
    defineOperation({
      operationId: 'getUnreadTotals',
      method: 'get',
      path: '/conversations/unread',
      summary: "Count the caller's unread messages by participant type",
      access: STAFF_ROLES,
      response: unreadTotalsSchema,
      handle: ({principal}, {database}) => getUnreadTotals(database, principal.id),
    }),
    defineOperation({
      operationId: 'listChatContacts',
      method: 'get',
      path: '/conversations/contacts',
      summary: 'List the people that the caller can write to',
      access: STAFF_ROLES,
      query: participantQuerySchema,
      response: createListSchema(contactSchema).meta({id: 'ChatContactList'}),
      handle: ({principal, query}, dependencies) => listContacts(dependencies, principal.id, query),
    }),
    defineOperation({
      operationId: 'getConversation',
      method: 'get',
      path: '/conversations/{id}',
      summary: 'Get a conversation',
      access: STAFF_ROLES,
      params: idParamsSchema,
      response: conversationSchema,
      handle: ({principal, params}, dependencies) =>
        getConversation(dependencies, principal.id, params.id),
    }),
    defineOperation({
      operationId: 'listMessages',
      method: 'get',
      path: '/conversations/{id}/messages',
      summary: 'List messages, newest first',
      access: STAFF_ROLES,
      params: idParamsSchema,
      query: pageQuerySchema,
      response: messageListSchema,
      handle: ({principal, params, query}, {database}) =>
        listMessages(database, toMember(principal), params.id, query),
    }),
    ...createParticipantOperations('driver'),
    ...createParticipantOperations('customer'),
  ],
};
