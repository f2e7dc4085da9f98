import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {sendBulkAction} from '../bookingRequests.ts';
import {createDriverChat} from '../chatFactories.ts';
import {insertBooking} from '../factories.ts';
import {server, setUpTestServer} from '../testServer.ts';
import {openSocket} from '../testSocket.ts';
import {startServerProcess} from './serverProcess.ts';

const MAX_SIGN_IN_ATTEMPT_COUNT = 10;

setUpTestServer();

it('announces a booking change on the other process', async () => {
  const booking = await insertBooking();
  const otherProcess = await startServerProcess();
  const client = await otherProcess.openSocket(server.admin.token);

  await sendBulkAction('status', [booking], {status: 'cancelled'}).expect(200);

  expect(await client.waitForEvent('booking.changed')).toMatchObject({ids: [booking.id]});
});

it('delivers a chat message and its attachment through the other process', async () => {
  const otherProcess = await startServerProcess();
  const chat = await createDriverChat();
  const driverClient = await openSocket(chat.token);
  const staffClient = await otherProcess.openSocket(server.admin.token);
  const upload = await otherProcess.adminApi
    .post('/attachments')
    .attach('file', Buffer.from('Gate code 4417'), 'gate.txt');

  staffClient.send({
    type: 'message.send',
    clientId: randomUUID(),
    conversationId: chat.conversationId,
    attachmentId: upload.body.id,
  });

  expect(await driverClient.waitForEvent('message.new')).toMatchObject({
    message: {attachmentId: upload.body.id},
  });
  await chat.api.get(`/attachments/${upload.body.id}`).expect(200);
});

it('ends a signed-out session on the other process', async () => {
  const otherProcess = await startServerProcess();
  const client = await otherProcess.openSocket(server.admin.token);

  await server.adminApi.post('/auth/logout').expect(204);

  expect(await client.waitForCloseCode()).toBe(4401);
  await otherProcess.adminApi.get('/auth/me').expect(401);
});

it('counts failed sign-ins across processes', async () => {
  const otherProcess = await startServerProcess();
  const credentials = {email: server.admin.email, password: 'wrong-password'};
  for (let attempt = 0; attempt < MAX_SIGN_IN_ATTEMPT_COUNT; attempt++) {
    await server.anonymousApi.post('/auth/login').send(credentials).expect(401);
  }

  const response = await otherProcess.adminApi.post('/auth/login').send(credentials);

  expect(response.body.code).toBe('rate_limited');
});
