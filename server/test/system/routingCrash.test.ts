import type {ChildProcess} from 'node:child_process';
import {subscribe, unsubscribe} from 'node:diagnostics_channel';
import {once} from 'node:events';
import {afterEach, beforeEach, expect, it, vi} from 'vitest';
import {DEMO_ADDRESSES} from '../../dev/demoAddresses.ts';
import {buildDemoTiles, getDemoAddress} from '../../dev/demoMap.ts';
import {createValhallaEngine} from '../../src/adapters/routing/valhalla/createValhallaEngine.ts';
import {insertCustomer} from '../factories.ts';
import {server, setUpTestServer} from '../testServer.ts';

const tilesDirectory = await buildDemoTiles();
let childProcesses: ChildProcess[] = [];

setUpTestServer(() => ({routingEngine: createValhallaEngine(tilesDirectory, 'interactive')}));

function recordChildProcess(message: unknown) {
  childProcesses.push((message as {process: ChildProcess}).process);
}

beforeEach(() => {
  childProcesses = [];
  subscribe('child_process', recordChildProcess);
});

afterEach(async () => {
  unsubscribe('child_process', recordChildProcess);
  await server.dependencies.routingEngine.close();
});

async function killRoutingProcess() {
  const child = await vi.waitUntil(() => childProcesses.pop(), {timeout: 20_000, interval: 1});
  child.kill('SIGKILL');
  await once(child, 'exit');
}

async function requestQuote(dropoffAddress: string) {
  const customer = await insertCustomer({isBusiness: true});
  return await server.dispatcherApi.post('/bookings/quote').send({
    customerId: customer.id,
    kind: 'delivery',
    pickupAddress: getDemoAddress(DEMO_ADDRESSES.depot),
    dropoffAddress: getDemoAddress(dropoffAddress),
    items: [{description: 'Carton', qty: 1, weightKg: 10, volumeM3: 0.1}],
  });
}

it('fails only the request whose routing process dies', async () => {
  const [interruptedQuote] = await Promise.all([
    requestQuote(DEMO_ADDRESSES.glebe),
    killRoutingProcess(),
  ]);

  const repeatedQuote = await requestQuote(DEMO_ADDRESSES.glebe);

  expect(interruptedQuote.body).toMatchObject({status: 503, code: 'routing_unavailable'});
  expect(repeatedQuote.status).toBe(200);
});

it('fails no request when an idle routing process dies', async () => {
  await requestQuote(DEMO_ADDRESSES.glebe);
  await killRoutingProcess();

  const quote = await requestQuote(DEMO_ADDRESSES.bondi);

  expect(quote.status).toBe(200);
});
