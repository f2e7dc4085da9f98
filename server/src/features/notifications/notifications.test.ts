import {eq} from 'drizzle-orm';
import {expect, it} from 'vitest';
import {createDriverChat, sendAsAdmin} from '../../../test/chatFactories.ts';
import {insertBooking} from '../../../test/factories.ts';
import {NOW} from '../../../test/fakeClock.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import {openSocket} from '../../../test/testSocket.ts';
import {bookings} from '../bookings/tables.ts';
import {deviceTokens} from './tables.ts';

const DEVICE = {token: 'installation-1', platform: 'android'};

setUpTestServer();

it('moves a device to the staff member who registered it last', async () => {
  await server.adminApi.post('/device-tokens').send(DEVICE);

  await server.dispatcherApi.post('/device-tokens').send(DEVICE);

  expect(await server.database.select().from(deviceTokens)).toMatchObject([
    {...DEVICE, staffId: server.dispatcher.id},
  ]);
});

it.each([
  ['delete', `/device-tokens/${DEVICE.token}`],
  ['post', '/auth/logout'],
] as const)('unregisters the device on %s %s', async (method, path) => {
  await server.adminApi.post('/device-tokens').send(DEVICE).expect(204);

  await server.adminApi[method](path);

  expect(await server.database.$count(deviceTokens)).toBe(0);
});

it('announces a booking that is failed directly in SQL', async () => {
  const booking = await insertBooking({status: 'in_transit'});
  const client = await openSocket(server.dispatcher.token);

  await server.database
    .update(bookings)
    .set({status: 'failed', failedReason: 'refused'})
    .where(eq(bookings.id, booking.id));

  expect(await client.waitForEvent('booking.failed')).toEqual({
    type: 'booking.failed',
    bookingId: booking.id,
    ref: booking.ref,
    customerName: 'Linh Nguyen',
    failedReason: 'refused',
    actorId: null,
  });
});

it('names the staff member who failed a booking', async () => {
  const booking = await insertBooking({status: 'in_transit'});
  const client = await openSocket(server.dispatcher.token);

  await server.adminApi
    .post('/bookings/bulk/status')
    .send({bookingIds: [booking.id], status: 'failed', failedReason: 'refused'});

  expect(await client.waitForEvent('booking.failed')).toMatchObject({actorId: server.admin.id});
});

it('reports the newest unread message sent since the last sync', async () => {
  await (await createDriverChat()).sendText('Already notified');
  server.clock.advanceMinutes(1);
  const {conversationId, sendText} = await createDriverChat();
  await sendText('Older');
  await sendText('Newest');
  await sendAsAdmin(conversationId);
  const client = await openSocket(server.dispatcher.token);

  client.send({type: 'message.sync', since: NOW});

  expect(await client.waitForEvent('message.missed')).toMatchObject({messages: [{text: 'Newest'}]});
});
