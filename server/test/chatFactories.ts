import {randomUUID} from 'node:crypto';
import {insertDriver, insertToken} from './factories.ts';
import {server} from './testServer.ts';
import {openSocket} from './testSocket.ts';

export async function openConversationAsAdmin(participantType: string, participantId: string) {
  const response = await server.adminApi
    .post('/conversations')
    .send({participantType, participantId});
  return response.body.id as string;
}

/** Inserts a driver with a conversation, and returns a client that acts as the driver app. */
export async function createDriverChat(overrides: Parameters<typeof insertDriver>[0] = {}) {
  const driver = await insertDriver(overrides);
  const token = await insertToken('driver', driver.id);
  const api = server.createClient(token);
  return {
    driver,
    token,
    api,
    conversationId: await openConversationAsAdmin('driver', driver.id),
    sendText: async (text: string) =>
      await api.post('/driver-api/messages').send({clientId: randomUUID(), text}),
  };
}

/** Sends a message on a new socket and waits for its acknowledgement. */
export async function sendAsAdmin(conversationId: string, content: object = {text: 'Hello'}) {
  const client = await openSocket(server.admin.token);
  client.send({type: 'message.send', clientId: randomUUID(), conversationId, ...content});
  await client.waitForEvent('message.new');
}
