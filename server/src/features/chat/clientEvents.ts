import {defineClientEvent} from '../../realtime/clientEvent.ts';
import {markReadEventSchema, sendMessageEventSchema} from './eventSchemas.ts';
import {markMessagesRead} from './markMessagesRead.ts';
import {MEMBER_ROLES, toMember} from './membership.ts';
import {sendMessage} from './sendMessage.ts';

export const chatClientEvents = [
  defineClientEvent({
    type: 'message.send',
    schema: sendMessageEventSchema,
    access: MEMBER_ROLES,
    extendsSession: true,
    async handle({event, principal, reply}, dependencies) {
      const {message, participantType, isDuplicate} = await sendMessage(
        dependencies,
        toMember(principal),
        event.conversationId,
        event,
      );
      // A first send is acknowledged by the broadcast. A duplicate means that the sender missed it.
      if (isDuplicate) {
        reply({type: 'message.new', participantType, message});
      }
    },
  }),
  defineClientEvent({
    type: 'message.read',
    schema: markReadEventSchema,
    access: MEMBER_ROLES,
    extendsSession: false,
    handle: ({event, principal}, dependencies) =>
      markMessagesRead(dependencies, toMember(principal), event.conversationId, event.sequence),
  }),
];
