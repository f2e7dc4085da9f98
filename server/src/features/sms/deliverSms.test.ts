import {randomUUID} from 'node:crypto';
import {noop} from 'es-toolkit';
import {expect, it} from 'vitest';
import {insertBooking} from '../../../test/factories.ts';
import {NOW} from '../../../test/fakeClock.ts';
import {createFakeSmsGateway} from '../../../test/fakeSmsGateway.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import {SmsError} from '../../adapters/sms/SmsGateway.ts';
import {getFirstRow} from '../../db/database.ts';
import {deliverSms} from './deliverSms.ts';
import {smsLogs, type SmsLogRow} from './tables.ts';

setUpTestServer();

const unavailableError = new SmsError('carrier_unavailable', 'The bind failed');

async function setUpDelivery(overrides: Partial<SmsLogRow> = {}) {
  const id = randomUUID();
  await server.database.insert(smsLogs).values({
    id,
    batchId: randomUUID(),
    routeId: randomUUID(),
    stopId: randomUUID(),
    bookingId: (await insertBooking()).id,
    to: '+61491570006',
    body: 'Hello',
    status: 'queued',
    createdAt: NOW,
    ...overrides,
  });
  const smsGateway = createFakeSmsGateway();
  return {
    smsGateway,
    runAttempt: () => deliverSms({...server.dependencies, smsGateway}, id).catch(noop),
  };
}

async function getSmsLog() {
  return getFirstRow(await server.database.select().from(smsLogs));
}

it('does not resubmit a message whose process ended mid-send', async () => {
  const {smsGateway, runAttempt} = await setUpDelivery({submittedAt: NOW});

  await runAttempt();

  expect(smsGateway.send).not.toHaveBeenCalled();
  expect(await getSmsLog()).toMatchObject({status: 'failed', failureReason: 'unconfirmed'});
});

it('submits once when two attempts run at the same time', async () => {
  const {smsGateway, runAttempt} = await setUpDelivery();

  await Promise.all([runAttempt(), runAttempt()]);

  expect(smsGateway.send).toHaveBeenCalledTimes(1);
});

it.each(['unconfirmed', 'rejected'] as const)(
  'does not retry a message that is %s',
  async failureReason => {
    const {smsGateway, runAttempt} = await setUpDelivery();
    smsGateway.send.mockRejectedValueOnce(new SmsError(failureReason, 'submit_sm failed'));

    await runAttempt();
    await runAttempt();

    expect(await getSmsLog()).toMatchObject({status: 'failed', failureReason});
  },
);

it('retries a message of which the carrier accepted nothing', async () => {
  const {smsGateway, runAttempt} = await setUpDelivery();
  smsGateway.send.mockRejectedValueOnce(unavailableError);

  await runAttempt();
  await runAttempt();

  expect(await getSmsLog()).toMatchObject({status: 'sent'});
});

it('fails a message when the carrier is still unavailable after 10 minutes', async () => {
  const {smsGateway, runAttempt} = await setUpDelivery({
    createdAt: new Date(NOW.getTime() - 10 * 60_000),
  });
  smsGateway.connect.mockRejectedValue(unavailableError);

  await runAttempt();

  expect(await getSmsLog()).toMatchObject({status: 'failed', failureReason: 'carrier_unavailable'});
});
