import {uniq} from 'es-toolkit';
import {expect, it, vi} from 'vitest';
import type {z} from 'zod';
import {features} from '../../src/features/index.ts';
import {refreshLiveEtas} from '../../src/features/live-etas/refreshLiveEtas.ts';
import {changeEventSchemas, connectionEventSchemas} from '../../src/realtime/schemas.ts';
import {sendBulkAction} from '../bookingRequests.ts';
import {createDriverChat} from '../chatFactories.ts';
import {insertBooking} from '../factories.ts';
import {insertTrackedVehicle} from '../fleetFactories.ts';
import {insertTestRoute} from '../routeFactories.ts';
import {server, setUpTestServer} from '../testServer.ts';
import {openSocket} from '../testSocket.ts';
import {CLIENT_EVENT_ACCESS, listAllowedKeys, SERVER_EVENT_ACCESS} from './accessTable.ts';
import {clientEvents, createCallerToken} from './operations.ts';
import {queueRouteSms} from './smsRequests.ts';

type SocketClient = Awaited<ReturnType<typeof openSocket>>;

const SOCKET_CALLERS = ['admin', 'dispatcher', 'driver', 'customer'] as const;

setUpTestServer();

function listEventTypes(client: SocketClient) {
  return uniq(client.events.map(event => event.type)).sort();
}

async function causeEveryBroadcast(chat: Awaited<ReturnType<typeof createDriverChat>>) {
  const staffClient = await openSocket(server.admin.token);
  await chat.api.post('/driver-api/heartbeat');
  await chat.sendText('At the dock');
  staffClient.send({type: 'message.read', conversationId: chat.conversationId});
  await queueRouteSms(server.adminApi, 1);

  const tracker = await insertTrackedVehicle();
  const booking = await insertBooking({...tracker.assignment, status: 'in_transit'});
  await insertTestRoute([booking]);
  await tracker.sendPing(150);
  await refreshLiveEtas(server.dependencies);
  await staffClient.waitForEvent('booking.late');
  await sendBulkAction('status', [booking], {status: 'failed', failedReason: 'refused'});

  for (const type of ['message.read', 'booking.failed', 'vehicle.ping', 'driver.presence']) {
    await staffClient.waitForEvent(type);
  }
}

it('has every client event in the access table', () => {
  const types = ['ping', ...clientEvents.map(handler => handler.type)];

  expect(Object.keys(CLIENT_EVENT_ACCESS).sort()).toEqual(types.sort());
});

it('has every server event in the access table', () => {
  const schemas = [
    ...connectionEventSchemas,
    ...changeEventSchemas,
    ...features.flatMap(feature => feature.serverEvents ?? []),
  ];
  const types = schemas.map(schema => (schema as z.ZodObject).shape.type.value);

  expect(Object.keys(SERVER_EVENT_ACCESS).sort()).toEqual(types.sort());
});

it.each([
  ['anonymous', '401'],
  ['website', '403'],
  ['tracker', '403'],
] as const)('refuses the handshake of %s with %s', async (caller, status) => {
  await expect(openSocket(await createCallerToken(caller))).rejects.toThrow(status);
});

it.each(SOCKET_CALLERS)('accepts from %s the frames in the table and no others', async caller => {
  const client = await openSocket(await createCallerToken(caller));

  const acceptedTypes = [];
  for (const type of Object.keys(CLIENT_EVENT_ACCESS)) {
    client.send({type});
    const reply = await vi.waitUntil(() => client.events.shift(), 20_000);
    if (reply.code !== 'forbidden') {
      acceptedTypes.push(type);
    }
  }

  expect(acceptedTypes.sort()).toEqual(listAllowedKeys(CLIENT_EVENT_ACCESS, caller));
});

it.each(SOCKET_CALLERS)('sends %s the events in the table and no others', async caller => {
  const chat = await createDriverChat();
  const token = caller === 'driver' ? chat.token : await createCallerToken(caller);
  const client = await openSocket(token);

  await causeEveryBroadcast(chat);
  client.send({type: 'message.sync'});
  client.send({type: 'unknown'});
  client.send({type: 'ping'});
  await client.waitForEvent('pong');

  expect(listEventTypes(client)).toEqual(listAllowedKeys(SERVER_EVENT_ACCESS, caller));
});
