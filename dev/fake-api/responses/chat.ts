import type {
  Conversation,
  ConversationList,
  Message,
  MessageList,
  UnreadTotals,
} from '@/shared/api/generated/api.schemas';
import type {CannedResponses} from '../createFakeApi';

export function buildMessage(overrides: Partial<Message> = {}): Message {
  const sequence = overrides.sequence ?? 1;
  return {
    id: `message-${sequence}`,
    conversationId: 'conversation-1',
    sequence,
    clientId: `client-${sequence}`,
    senderType: 'driver',
    senderId: 'driver-1',
    senderName: "Jack O'Brien",
    text: 'Got it, loading now.',
    attachmentId: null,
    attachmentUrl: null,
    attachmentName: null,
    attachmentByteCount: null,
    mime: null,
    sentAt: '2027-01-11T20:52:00.000Z',
    readAt: null,
    ...overrides,
  };
}

export function buildConversation(overrides: Partial<Conversation> = {}): Conversation {
  const lastMessage = buildMessage();
  return {
    id: 'conversation-1',
    participantType: 'driver',
    participantId: 'driver-1',
    name: "Jack O'Brien",
    phone: '+61491570156',
    active: true,
    online: true,
    rego: 'CX81LM',
    lastMessageAt: lastMessage.sentAt,
    lastMessage,
    unread: 0,
    ...overrides,
  };
}

export const chatResponses: CannedResponses = {
  'GET /conversations': {items: [buildConversation()], nextCursor: null} satisfies ConversationList,
  'POST /conversations': buildConversation(),
  'GET /conversations/*': buildConversation(),
  'GET /conversations/*/messages': {
    items: [buildMessage()],
    nextCursor: null,
  } satisfies MessageList,
  'GET /conversations/unread': {driver: 0, staff: 0, customer: 0} satisfies UnreadTotals,
  'POST /device-tokens': undefined,
  'DELETE /device-tokens/*': undefined,
  'GET /website-key': {issuedAt: null},
};
