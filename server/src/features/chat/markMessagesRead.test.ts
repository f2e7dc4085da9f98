import {expect, it} from 'vitest';
import {
  createDriverChat,
  openConversationAsAdmin,
  sendAsAdmin,
} from '../../../test/chatFactories.ts';
import {NOW} from '../../../test/fakeClock.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import {openSocket} from '../../../test/testSocket.ts';

setUpTestServer();

async function markRead(token: string, conversationId: string, sequence?: number) {
  const client = await openSocket(token);
  client.send({type: 'message.read', conversationId, sequence});
  client.send({type: 'ping'});
  await client.waitForEvent('pong');
}

async function getUnreadTotals(api: typeof server.adminApi) {
  return (await api.get('/conversations/unread')).body;
}

it('counts unread messages per staff member', async () => {
  const {conversationId, sendText} = await createDriverChat();
  await sendText('First');
  await sendText('Second');

  await markRead(server.admin.token, conversationId);

  expect(await getUnreadTotals(server.adminApi)).toEqual({driver: 0, customer: 0, staff: 0});
  expect(await getUnreadTotals(server.dispatcherApi)).toEqual({driver: 2, customer: 0, staff: 0});
});

it('leaves a message after the read position unread', async () => {
  const {conversationId, sendText} = await createDriverChat();
  await sendText('First');
  await sendText('Second');

  await markRead(server.admin.token, conversationId, 1);

  expect(await getUnreadTotals(server.adminApi)).toMatchObject({driver: 1});
});

it("does not count a colleague's reply to a driver", async () => {
  const {conversationId} = await createDriverChat();

  await sendAsAdmin(conversationId);

  expect(await getUnreadTotals(server.dispatcherApi)).toMatchObject({driver: 0});
});

it('counts a staff message for its recipient only', async () => {
  await sendAsAdmin(await openConversationAsAdmin('staff', server.dispatcher.id));

  expect(await getUnreadTotals(server.dispatcherApi)).toMatchObject({staff: 1});
  expect(await getUnreadTotals(server.adminApi)).toMatchObject({staff: 0});
});

it('keeps the time of the first read', async () => {
  const {api, conversationId, sendText} = await createDriverChat();
  await sendText('Hello');
  await markRead(server.admin.token, conversationId);
  server.clock.advanceMinutes(5);

  await markRead(server.dispatcher.token, conversationId);

  expect((await api.get('/driver-api/messages')).body.items[0].readAt).toBe(NOW.toISOString());
});

it('does not set readAt when a colleague reads a message to a driver', async () => {
  const {api, conversationId} = await createDriverChat();
  await sendAsAdmin(conversationId);

  await markRead(server.dispatcher.token, conversationId);

  expect((await api.get('/driver-api/messages')).body.items[0].readAt).toBeNull();
});

it("sends the driver's read receipt to staff", async () => {
  const {api, conversationId} = await createDriverChat();
  await sendAsAdmin(conversationId);
  const client = await openSocket(server.admin.token);

  await api.post('/driver-api/messages/read').send({});

  expect(await client.waitForEvent('message.read')).toMatchObject({
    conversationId,
    readerType: 'driver',
    sequence: 1,
  });
});
