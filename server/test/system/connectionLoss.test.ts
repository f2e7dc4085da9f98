import {sql} from 'drizzle-orm';
import type pg from 'pg';
import {expect, it, onTestFinished} from 'vitest';
import {createDatabase} from '../../src/db/database.ts';
import {fetchBooking, fetchEvents, sendBulkAction} from '../bookingRequests.ts';
import {createDriverChat} from '../chatFactories.ts';
import {insertBooking} from '../factories.ts';
import {createFakeSmsGateway} from '../fakeSmsGateway.ts';
import {insertTestRoute} from '../routeFactories.ts';
import {fetchRoute, insertDeliveries} from '../routeRequests.ts';
import {server, setUpTestServer} from '../testServer.ts';
import {openSocket} from '../testSocket.ts';
import {interruptWrite, startDatabaseProxy, terminateConnections} from './databaseFaults.ts';
import {startServerProcess} from './serverProcess.ts';
import {queueRouteSms} from './smsRequests.ts';

setUpTestServer(() => ({smsGateway: createFakeSmsGateway()}));

/** The server closes its sockets once it listens again, so that clients refetch what they missed. */
async function terminateConnectionsAndAwaitRecovery() {
  const client = await openSocket(server.admin.token);
  await terminateConnections();
  await client.waitForCloseCode();
  await expect.poll(async () => (await server.anonymousApi.get('/health')).status).toBe(200);
}

it('answers an interrupted request with database_unavailable', async () => {
  const booking = await insertBooking();

  const response = await interruptWrite({
    tableName: 'booking_events',
    startWrite: () => sendBulkAction('status', [booking], {status: 'cancelled'}),
    injectFault: terminateConnections,
  });

  expect(response).toHaveProperty('body.code', 'database_unavailable');
});

it('rolls back the bookings when the update of their route is interrupted', async () => {
  const bookings = await insertDeliveries([1, 2]);
  const route = await insertTestRoute(bookings);
  const booking = bookings[0]!;

  await interruptWrite({
    tableName: 'route_stops',
    startWrite: () => sendBulkAction('status', [booking], {status: 'cancelled'}),
    injectFault: terminateConnectionsAndAwaitRecovery,
  });

  expect(await fetchBooking(booking)).toMatchObject({status: 'pending'});
  expect(await fetchEvents(booking)).toEqual([]);
  expect((await fetchRoute(route)).stops).toHaveLength(2);
});

it('delivers chat to a client that reconnects', async () => {
  const chat = await createDriverChat();
  await terminateConnectionsAndAwaitRecovery();
  const client = await openSocket(server.admin.token);

  await chat.sendText('At the dock');

  expect(await client.waitForEvent('message.new')).toMatchObject({message: {text: 'At the dock'}});
});

it('runs jobs again', async () => {
  await terminateConnectionsAndAwaitRecovery();

  const listOutcomes = await queueRouteSms(server.adminApi, 1);

  await expect.poll(listOutcomes).toEqual(['sent']);
});

it('exits on SIGTERM during an outage', async () => {
  const {url, stopProxy} = await startDatabaseProxy();
  const {adminApi, sendSignal} = await startServerProcess({DATABASE_URL: url});
  stopProxy();
  await adminApi.get('/bookings').expect(503);

  expect(await sendSignal('SIGTERM')).toBe(0);
});

it('frees the pool slot of a connection that is lost as its transaction begins', async () => {
  const database = createDatabase(server.databaseUrl, server.dependencies.logger);
  onTestFinished(() => void database.$client.end());
  database.$client.once('acquire', (client: pg.Client) => client.connection.stream.destroy());

  const result = database.transaction(transaction => transaction.execute(sql`select 1`));

  await expect(result).rejects.toThrow('begin');
  expect(database.$client.totalCount).toBe(0);
});
