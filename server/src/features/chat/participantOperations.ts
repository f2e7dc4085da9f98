import {capitalize} from 'es-toolkit';
import {z} from 'zod';
import {defineOperation, type Operation} from '../../http/operation.ts';
import {pageQuerySchema} from '../../http/pagination.ts';
import {idSchema} from '../../http/schemas.ts';
import {markMessagesRead} from './markMessagesRead.ts';
import {toMember} from './membership.ts';
import {listMessages} from './messageQueries.ts';
import {findOrCreateConversation} from './openConversation.ts';
import {messageListSchema, messageSchema, newMessageSchema, readPositionSchema} from './schemas.ts';
import {sendMessage} from './sendMessage.ts';

/** The operations with which a driver or customer uses their one conversation with the company. */
export function createParticipantOperations(role: 'driver' | 'customer'): Operation[] {
  const roleName = capitalize(role);
  return [
    defineOperation({
      operationId: `get${roleName}Conversation`,
      method: 'get',
      path: `/${role}-api/conversation`,
      summary: 'Get the conversationId for socket frames',
      access: [role],
      response: z.object({id: idSchema}),
      handle: async ({principal}, {database}) => ({
        id: await findOrCreateConversation(database, toMember(principal)),
      }),
    }),
    defineOperation({
      operationId: `list${roleName}Messages`,
      method: 'get',
      path: `/${role}-api/messages`,
      summary: 'List messages, newest first',
      access: [role],
      query: pageQuerySchema,
      response: messageListSchema,
      async handle({principal, query}, {database}) {
        const member = toMember(principal);
        const conversationId = await findOrCreateConversation(database, member);
        return listMessages(database, member, conversationId, query);
      },
    }),
    defineOperation({
      operationId: `send${roleName}Message`,
      method: 'post',
      path: `/${role}-api/messages`,
      summary: 'Send a message without a socket',
      access: [role],
      body: newMessageSchema,
      response: messageSchema,
      status: 201,
      async handle({principal, body}, dependencies) {
        const sender = toMember(principal);
        const conversationId = await findOrCreateConversation(dependencies.database, sender);
        return (await sendMessage(dependencies, sender, conversationId, body)).message;
      },
    }),
    defineOperation({
      operationId: `mark${roleName}MessagesRead`,
      method: 'post',
      path: `/${role}-api/messages/read`,
      summary: 'Mark messages as read without a socket',
      access: [role],
      body: readPositionSchema,
      async handle({principal, body}, dependencies) {
        const reader = toMember(principal);
        const conversationId = await findOrCreateConversation(dependencies.database, reader);
        await markMessagesRead(dependencies, reader, conversationId, body.sequence);
      },
    }),
  ];
}
