import {once} from 'node:events';
import {eq} from 'drizzle-orm';
import {expect, it} from 'vitest';
import {WebSocket} from 'ws';
import {insertBooking, insertDriver, insertToken} from '../../test/factories.ts';
import {TODAY} from '../../test/fakeClock.ts';
import {server, setUpTestServer} from '../../test/testServer.ts';
import {getSocketUrl, openSocket} from '../../test/testSocket.ts';
import {routes} from '../features/routes/tables.ts';
import {staffUsers} from '../features/staff/tables.ts';
import {closeRevokedSockets} from './closeRevokedSockets.ts';

setUpTestServer();

it('refuses an unknown token', async () => {
  await expect(openSocket('unknown')).rejects.toThrow('401');
});

it('accepts the token as a subprotocol', async () => {
  const socket = new WebSocket(getSocketUrl(), ['bearer', server.admin.token]);

  await once(socket, 'open');

  expect(socket.protocol).toBe('bearer');
});

it('answers a ping frame', async () => {
  const client = await openSocket(server.admin.token);

  client.send({type: 'ping'});

  expect(await client.waitForEvent('pong')).toEqual({type: 'pong'});
});

it('answers a malformed frame with an error frame', async () => {
  const client = await openSocket(server.admin.token);

  client.socket.send('{');

  expect(await client.waitForEvent('error')).toMatchObject({code: 'malformed_request'});
});

it('announces a booking written directly in SQL', async () => {
  const client = await openSocket(server.dispatcher.token);

  const booking = await insertBooking();

  expect(await client.waitForEvent('booking.changed')).toEqual({
    type: 'booking.changed',
    ids: [booking.id],
  });
});

it('announces a route written directly in SQL', async () => {
  const client = await openSocket(server.dispatcher.token);

  const [route] = await server.database
    .insert(routes)
    .values({date: TODAY, startTime: '08:00'})
    .returning();

  expect(await client.waitForEvent('route.changed')).toEqual({
    type: 'route.changed',
    ids: [route!.id],
  });
});

it('sends no staff event to a driver', async () => {
  const driver = await insertDriver();
  const driverClient = await openSocket(await insertToken('driver', driver.id));
  const staffClient = await openSocket(server.admin.token);

  await insertBooking();
  await staffClient.waitForEvent('booking.changed');
  driverClient.send({type: 'ping'});
  await driverClient.waitForEvent('pong');

  expect(driverClient.events).toEqual([{type: 'pong'}]);
});

it('closes the socket on sign-out', async () => {
  const client = await openSocket(server.admin.token);

  await server.adminApi.post('/auth/logout');

  expect(await client.waitForCloseCode()).toBe(4401);
});

it('closes the socket when the account is disabled directly in SQL', async () => {
  const client = await openSocket(server.dispatcher.token);

  await server.database
    .update(staffUsers)
    .set({active: false})
    .where(eq(staffUsers.id, server.dispatcher.id));

  expect(await client.waitForCloseCode()).toBe(4401);
});

it('closes the socket when the session expires, despite heartbeats', async () => {
  const client = await openSocket(server.admin.token);
  server.clock.advanceMinutes(11 * 60);
  client.send({type: 'ping'});
  await client.waitForEvent('pong');
  server.clock.advanceMinutes(60);

  await closeRevokedSockets(server.dependencies);

  expect(await client.waitForCloseCode()).toBe(4401);
});
