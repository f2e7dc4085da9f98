import {eq} from 'drizzle-orm';
import {range} from 'es-toolkit';
import {expect, it, onTestFinished, vi} from 'vitest';
import {startLocalServer} from '../../../dev/startLocalServer.ts';
import {
  createDriverChat,
  openConversationAsAdmin,
  sendAsAdmin,
} from '../../../test/chatFactories.ts';
import {insertStaffUser} from '../../../test/factories.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import {openSocket} from '../../../test/testSocket.ts';
import {drivers} from '../drivers/tables.ts';
import {messages} from './tables.ts';

setUpTestServer();

function buildFrame(conversationId: string, overrides = {}) {
  return {type: 'message.send', clientId: 'client-1', conversationId, text: 'Hello', ...overrides};
}

it("delivers a staff message to the driver with its sender's name", async () => {
  const {token, conversationId} = await createDriverChat();
  const driverClient = await openSocket(token);

  await sendAsAdmin(conversationId, {text: ' Gate code is 4471. '});

  expect(await driverClient.waitForEvent('message.new')).toMatchObject({
    message: {text: 'Gate code is 4471.', senderName: 'Priya Nair', sequence: 1},
  });
});

it('acknowledges a repeated clientId without storing it again', async () => {
  const {conversationId} = await createDriverChat();
  const clients = await Promise.all(range(3).map(() => openSocket(server.admin.token)));

  clients.forEach(client => client.send(buildFrame(conversationId)));
  // Three broadcasts of the stored message, and a reply to each of the two duplicates.
  await vi.waitUntil(() => clients.flatMap(client => client.events).length === 5, 20_000);

  expect(await server.database.$count(messages)).toBe(1);
});

it('delivers a message that exceeds a NOTIFY payload', async () => {
  const {sendText} = await createDriverChat();
  const client = await openSocket(server.dispatcher.token);
  const text = '王'.repeat(4000);

  await sendText(text);

  expect(await client.waitForEvent('message.new')).toMatchObject({message: {text}});
});

it('delivers concurrent messages in sequence order to a second server', async () => {
  const {sendText} = await createDriverChat();
  const secondServer = await startLocalServer(server.databaseUrl, server.dependencies);
  onTestFinished(secondServer.stop);
  const client = await openSocket(server.dispatcher.token, secondServer.url);

  await Promise.all(range(30).map(index => sendText(`Message ${index}`)));
  await vi.waitUntil(() => client.events.length === 30, 20_000);

  expect(client.events).toMatchObject(range(1, 31).map(sequence => ({message: {sequence}})));
});

it('sends a staff conversation to no third staff member', async () => {
  const colleague = await insertStaffUser();
  const {sendText} = await createDriverChat();
  const client = await openSocket(server.dispatcher.token);

  await sendAsAdmin(await openConversationAsAdmin('staff', colleague.id), {text: 'Private'});
  await sendText('Shared');

  expect(await client.waitForEvent('message.new')).toMatchObject({message: {text: 'Shared'}});
});

it("rejects a driver's message to another driver's conversation", async () => {
  const {token} = await createDriverChat();
  const {conversationId} = await createDriverChat();
  const client = await openSocket(token);

  client.send(buildFrame(conversationId));

  expect(await client.waitForEvent('error')).toMatchObject({code: 'not_found'});
});

it.each([
  ['blank text', {text: ' \n'}, 'empty_message'],
  ['4,001 characters', {text: 'a'.repeat(4001)}, 'validation_failed'],
  ['an unknown attachment', {attachmentId: crypto.randomUUID()}, 'unknown_attachment'],
])('rejects %s, naming the clientId', async (_name, overrides, code) => {
  const {conversationId} = await createDriverChat();
  const client = await openSocket(server.admin.token);

  client.send(buildFrame(conversationId, overrides));

  expect(await client.waitForEvent('error')).toMatchObject({code, clientId: 'client-1'});
});

it('rejects a message to a removed driver', async () => {
  const {driver, conversationId} = await createDriverChat();
  await server.database.update(drivers).set({active: false}).where(eq(drivers.id, driver.id));
  const client = await openSocket(server.admin.token);

  client.send(buildFrame(conversationId));

  expect(await client.waitForEvent('error')).toMatchObject({code: 'recipient_inactive'});
});
