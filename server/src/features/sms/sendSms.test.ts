import {randomUUID} from 'node:crypto';
import {expect, it, vi} from 'vitest';
import {insertBooking, insertCustomer} from '../../../test/factories.ts';
import {insertTestRoute} from '../../../test/routeFactories.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import {openSocket} from '../../../test/testSocket.ts';
import {createFakeSmsGateway} from '../../../test/fakeSmsGateway.ts';
import {SmsError} from '../../adapters/sms/SmsGateway.ts';
import {bookingEvents} from '../bookings/tables.ts';
import type {Route} from '../routes/schemas.ts';
import {startSmsWorker} from './smsJob.ts';
import {smsLogs} from './tables.ts';

let gateway: ReturnType<typeof createFakeSmsGateway>;

setUpTestServer(() => {
  gateway = createFakeSmsGateway();
  return {smsGateway: gateway};
});

async function insertRouteForPhone(phone = '+61400000000') {
  const customer = await insertCustomer({phone});
  return insertTestRoute([await insertBooking({customerId: customer.id})]);
}

function sendSms(route: Route, overrides = {}) {
  return server.dispatcherApi
    .post(`/routes/${route.id}/sms`)
    .send({stopIds: route.stops.map(stop => stop.id), body: 'Hi {name}', ...overrides});
}

function waitForOutcome(route: Route) {
  return vi.waitUntil(
    async () => {
      const [log] = (await server.dispatcherApi.get(`/routes/${route.id}/sms`)).body.items;
      return log.status !== 'queued' && log;
    },
    {timeout: 20_000},
  );
}

it('logs a sent message with its provider id', async () => {
  const route = await insertRouteForPhone();

  await sendSms(route);

  expect(await waitForOutcome(route)).toMatchObject({
    status: 'sent',
    to: '+61400000000',
    body: 'Hi Linh Nguyen',
    providerId: 'message-1',
  });
});

it('records the send on the booking timeline', async () => {
  const route = await insertRouteForPhone();

  await sendSms(route);
  await waitForOutcome(route);

  expect(await server.database.select().from(bookingEvents)).toMatchObject([
    {
      type: 'sms',
      actorId: server.dispatcher.id,
      detail: {smsStatus: 'sent', body: 'Hi Linh Nguyen'},
    },
  ]);
});

it('announces the change to staff', async () => {
  const route = await insertRouteForPhone();
  const socket = await openSocket(server.admin.token);

  await sendSms(route);

  expect(await socket.waitForEvent('sms.changed')).toMatchObject({ids: [route.id]});
});

it.each(['+61255501234', '+64211234567'])('fails %s as not an Australian mobile', async phone => {
  const response = await sendSms(await insertRouteForPhone(phone));

  expect(response.body.items).toMatchObject([{status: 'failed', failureReason: 'not_mobile'}]);
});

it('records a refused number on the booking timeline', async () => {
  await sendSms(await insertRouteForPhone('+61255501234'));

  expect(await server.database.select().from(bookingEvents)).toMatchObject([
    {type: 'sms', detail: {smsStatus: 'failed'}},
  ]);
});

it('fails as not_configured without a gateway', async () => {
  server.dependencies.smsGateway = null;

  const response = await sendSms(await insertRouteForPhone());

  expect(response.body.items).toMatchObject([{status: 'failed', failureReason: 'not_configured'}]);
});

it('queues one message for simultaneous requests with the same id', async () => {
  const route = await insertRouteForPhone();
  const id = randomUUID();

  const responses = await Promise.all([sendSms(route, {id}), sendSms(route, {id})]);

  expect(responses.map(response => response.status)).toEqual([200, 200]);
  expect(await server.database.$count(smsLogs)).toBe(1);
});

it('lists only the newest message of a stop', async () => {
  const route = await insertRouteForPhone('+61255501234');
  await sendSms(route, {body: 'First'});
  await sendSms(route, {body: 'Second'});

  const response = await server.dispatcherApi.get(`/routes/${route.id}/sms`);

  expect(response.body.items).toMatchObject([{body: 'Second'}]);
});

it('retries the job after a connection failure', async () => {
  gateway.connect.mockRejectedValueOnce(new SmsError('carrier_unavailable', 'The bind failed'));
  const route = await insertRouteForPhone();

  await sendSms(route);

  expect(await waitForOutcome(route)).toMatchObject({status: 'sent'});
});

it('sends a message that was queued while no worker ran', async () => {
  const route = await insertRouteForPhone();
  await server.dependencies.jobQueue.offWork('sms');
  await sendSms(route);

  await startSmsWorker(server.dependencies);

  expect(await waitForOutcome(route)).toMatchObject({status: 'sent'});
});
