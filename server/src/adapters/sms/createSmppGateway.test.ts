import {once} from 'node:events';
import {noop} from 'es-toolkit';
import smpp from 'smpp';
import {expect, it, onTestFinished} from 'vitest';
import {respondWithStatus, startSmppTestServer} from '../../../test/smppTestServer.ts';
import {createSmppGateway} from './createSmppGateway.ts';

const MOBILE = '+61491570006';
const TWO_SEGMENT_BODY = `${'a'.repeat(153)}second part`;

async function setUpGateway(overrides = {}) {
  const carrier = await startSmppTestServer();
  const gateway = createSmppGateway({
    url: carrier.url,
    sender: 'HarbourCity',
    throttleDelayMs: 1,
    ...overrides,
  });
  onTestFinished(() => gateway.close());
  return {carrier, gateway};
}

it('binds once as SMPP 3.4 with the credentials of the URL', async () => {
  const {carrier, gateway} = await setUpGateway();

  await Promise.all([gateway.send(MOBILE, 'First'), gateway.send(MOBILE, 'Second')]);

  expect(carrier.handleBind.mock.calls.map(([pdu]) => pdu)).toMatchObject([
    {system_id: 'runboard', password: 'p@ss', interface_version: 0x34},
  ]);
});

it('returns the message id of the carrier', async () => {
  const {gateway} = await setUpGateway();

  expect(await gateway.send(MOBILE, 'Hello')).toBe('message-1');
});

it.each([
  ["O'Brien owes $45 @ 10:00", 0],
  ['Hi Nguyễn and 王芳', 8],
])('submits "%s" with data_coding %i', async (message, dataCoding) => {
  const {carrier, gateway} = await setUpGateway();

  await gateway.send(MOBILE, message);

  expect(carrier.acceptedPdus).toMatchObject([
    {destination_addr: '61491570006', data_coding: dataCoding, short_message: {message}},
  ]);
});

it.each([
  ['HarbourCity', {source_addr: 'HarbourCity', source_addr_ton: 5}],
  ['0491 570 156', {source_addr: '61491570156', source_addr_ton: 1}],
])('addresses the sender %s', async (sender, expectedFields) => {
  const {carrier, gateway} = await setUpGateway({sender});

  await gateway.send(MOBILE, 'Hello');

  expect(carrier.acceptedPdus).toMatchObject([expectedFields]);
});

it('numbers the segments of a long message under one reference', async () => {
  const {carrier, gateway} = await setUpGateway();

  await gateway.send(MOBILE, TWO_SEGMENT_BODY);

  const headers = carrier.acceptedPdus.map(pdu => [
    ...(pdu.short_message as {udh: [Buffer]}).udh[0],
  ]);
  const reference = headers[0]![2];
  expect(headers).toEqual([
    [0, 3, reference, 2, 1],
    [0, 3, reference, 2, 2],
  ]);
});

it('reconnects after the carrier unbinds', async () => {
  const {carrier, gateway} = await setUpGateway();
  await gateway.connect();
  carrier.sessions[0]!.send(new smpp.PDU('unbind'));
  await once(carrier.sessions[0]!, 'close');

  expect(await gateway.send(MOBILE, 'Hello')).toBe('message-1');
});

it('submits a throttled segment again', async () => {
  const {carrier, gateway} = await setUpGateway();
  carrier.handleSubmit.mockImplementationOnce(respondWithStatus(smpp.ESME_RTHROTTLED));

  expect(await gateway.send(MOBILE, 'Hello')).toBe('message-1');
});

it('reports a refused bind as carrier_unavailable', async () => {
  const {carrier, gateway} = await setUpGateway();
  carrier.handleBind.mockImplementation(respondWithStatus(smpp.ESME_RINVPASWD));

  await expect(gateway.connect()).rejects.toMatchObject({reason: 'carrier_unavailable'});
});

it('reports a bind timeout as carrier_unavailable', async () => {
  const {carrier, gateway} = await setUpGateway({responseTimeoutMs: 50});
  carrier.handleBind.mockImplementation(noop);

  await expect(gateway.connect()).rejects.toMatchObject({reason: 'carrier_unavailable'});
});

it.each([
  ['ESME_RINVDSTADR', 'rejected'],
  ['ESME_RTHROTTLED', 'carrier_unavailable'],
] as const)('reports a persistent %s as %s', async (statusName, reason) => {
  const {carrier, gateway} = await setUpGateway();
  carrier.handleSubmit.mockImplementation(respondWithStatus(smpp[statusName]));

  await expect(gateway.send(MOBILE, 'Hello')).rejects.toMatchObject({reason});
});

it('reports a disconnect after submission as unconfirmed', async () => {
  const {carrier, gateway} = await setUpGateway();
  carrier.handleSubmit.mockImplementation((_pdu, session) => session.destroy());

  await expect(gateway.send(MOBILE, 'Hello')).rejects.toMatchObject({reason: 'unconfirmed'});
});

it('reports a refusal after an accepted segment as unconfirmed', async () => {
  const {carrier, gateway} = await setUpGateway();
  carrier.handleSubmit
    .mockImplementationOnce(respondWithStatus(smpp.ESME_ROK))
    .mockImplementation(respondWithStatus(smpp.ESME_RTHROTTLED));

  await expect(gateway.send(MOBILE, TWO_SEGMENT_BODY)).rejects.toMatchObject({
    reason: 'unconfirmed',
  });
});
