import {randomUUID} from 'node:crypto';
import {sql} from 'drizzle-orm';
import {countBy, identity, noop} from 'es-toolkit';
import {expect, it} from 'vitest';
import {fetchBooking, fetchEvents} from '../bookingRequests.ts';
import {createDriverChat} from '../chatFactories.ts';
import {insertBooking, insertDriver} from '../factories.ts';
import {startSmppTestServer} from '../smppTestServer.ts';
import {server, setUpTestServer} from '../testServer.ts';
import {openSocket} from '../testSocket.ts';
import {interruptWrite} from './databaseFaults.ts';
import {startServerProcess} from './serverProcess.ts';
import {queueRouteSms} from './smsRequests.ts';

/** The messages that a process submits before it waits for the carrier. */
const SMS_WINDOW_SIZE = 8;

setUpTestServer();

/** Skips the wait for the heartbeats of a killed process to expire. */
async function expireJobHeartbeats() {
  await server.database.execute(sql`
    update pgboss.job set heartbeat_on = heartbeat_on - interval '1 minute';
    update pgboss.queue set monitor_claim_on = null, monitor_on = null
  `);
  await server.dependencies.jobQueue.supervise('sms');
}

it('keeps an acknowledged bulk action and no part of an interrupted one', async () => {
  const {adminApi, sendSignal} = await startServerProcess();
  const {id: driverId} = await insertDriver();
  const acknowledgedBooking = await insertBooking();
  const interruptedBooking = await insertBooking();
  const assignBooking = ({id}: {id: string}) =>
    adminApi.post('/bookings/bulk/assign').send({bookingIds: [id], driverId});
  await assignBooking(acknowledgedBooking).expect(200);

  await interruptWrite({
    tableName: 'booking_events',
    startWrite: () => assignBooking(interruptedBooking),
    injectFault: () => sendSignal('SIGKILL'),
  });

  const retry = await server.adminApi
    .post('/bookings/bulk/assign')
    .send({bookingIds: [interruptedBooking.id], driverId});
  expect(await fetchBooking(acknowledgedBooking)).toMatchObject({status: 'assigned', driverId});
  expect(retry.body.updatedIds).toEqual([interruptedBooking.id]);
  expect(await fetchEvents(interruptedBooking)).toHaveLength(1);
});

it('stores each chat message once when the sender repeats them after a crash', async () => {
  const serverProcess = await startServerProcess();
  const {conversationId, api: driverApi} = await createDriverChat();
  const buildFrame = (text: string) => ({
    type: 'message.send',
    clientId: randomUUID(),
    conversationId,
    text,
  });
  const acknowledgedFrame = buildFrame('Acknowledged');
  const interruptedFrame = buildFrame('Interrupted');
  const client = await serverProcess.openSocket(server.admin.token);
  client.send(acknowledgedFrame);
  await client.waitForEvent('message.new');
  await interruptWrite({
    tableName: 'conversations',
    startWrite: () => client.send(interruptedFrame),
    injectFault: () => serverProcess.sendSignal('SIGKILL'),
  });

  const reconnectedClient = await openSocket(server.admin.token);
  reconnectedClient.send(interruptedFrame);
  reconnectedClient.send(acknowledgedFrame);

  await expect.poll(() => reconnectedClient.events).toHaveLength(2);
  expect((await driverApi.get('/driver-api/messages')).body.items).toMatchObject([
    {sequence: 2, text: 'Interrupted'},
    {sequence: 1, text: 'Acknowledged'},
  ]);
});

it('sends the queued SMS after a restart, and repeats none that the carrier received', async () => {
  await server.dependencies.jobQueue.offWork('sms');
  const carrier = await startSmppTestServer();
  carrier.handleSubmit.mockImplementation(noop);
  const environment = {SMPP_URL: carrier.url, SMS_SENDER: 'Runboard'};
  const {adminApi, sendSignal} = await startServerProcess(environment);
  const listOutcomes = await queueRouteSms(adminApi, SMS_WINDOW_SIZE + 3);
  await expect.poll(() => carrier.handleSubmit).toHaveBeenCalledTimes(SMS_WINDOW_SIZE);

  await sendSignal('SIGKILL');
  await expireJobHeartbeats();
  carrier.handleSubmit.mockReset();
  await startServerProcess(environment);

  await expect
    .poll(async () => countBy(await listOutcomes(), identity))
    .toEqual({unconfirmed: SMS_WINDOW_SIZE, sent: 3});
  expect(carrier.acceptedPdus).toHaveLength(3);
});
