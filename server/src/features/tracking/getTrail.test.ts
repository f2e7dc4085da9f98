import {beforeEach, expect, it, vi} from 'vitest';
import {TODAY} from '../../../test/fakeClock.ts';
import {getTimestamp, insertTrackedVehicle} from '../../../test/fleetFactories.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import {RoutingError} from '../../adapters/routing/RoutingEngine.ts';

setUpTestServer();

let tracker: Awaited<ReturnType<typeof insertTrackedVehicle>>;
beforeEach(async () => {
  tracker = await insertTrackedVehicle();
});

/** Sends one ping a minute, each at a distance north of the depot. */
async function sendPings(distancesKm: number[]) {
  for (const distanceKm of distancesKm) {
    server.clock.advanceMinutes(1);
    await tracker.sendPing(distanceKm);
  }
}

async function getTrail(date = TODAY) {
  return (await server.dispatcherApi.get(`/vehicles/${tracker.vehicleId}/trail`).query({date}))
    .body;
}

it('is empty for a day without positions', async () => {
  expect(await getTrail()).toMatchObject({distanceKm: 0, startedAt: null, sections: []});
});

it('stays intact around a ping at (0, 0)', async () => {
  await sendPings([0, 1]);
  await tracker.sendPing(0, {lat: 0, lon: 0, timestamp: getTimestamp(-0.5)});

  expect(await getTrail()).toMatchObject({distanceKm: 1, sections: [{isMatched: true}]});
});

it('stays intact around an impossible jump', async () => {
  await sendPings([0, 1, 900, 901, 2, 3]);

  expect(await getTrail()).toMatchObject({distanceKm: 3, sections: [{isMatched: true}]});
});

it('leaves a gap where the tracker was silent', async () => {
  await sendPings([0, 1]);
  server.clock.advanceMinutes(20);
  await sendPings([10, 11]);

  expect(await getTrail()).toMatchObject({distanceKm: 2, sections: [{}, {}]});
});

it('reports drift as one parked period with no distance', async () => {
  await sendPings([0, 0.03, -0.02, 0.04, -0.03]);

  expect(await getTrail()).toMatchObject({
    distanceKm: 0,
    parkedPeriods: [{startedAt: '2027-01-12T00:01:00.000Z', endedAt: '2027-01-12T00:05:00.000Z'}],
  });
});

it('divides days at midnight in Sydney', async () => {
  await tracker.sendPing(0, {timestamp: '2027-01-11T23:59:00+11:00'});
  await tracker.sendPing(1, {timestamp: '2027-01-12T00:00:00+11:00'});

  expect((await getTrail('2027-01-11')).endedAt).toBe('2027-01-11T12:59:00.000Z');
});

it('draws straight lines while routing is unavailable', async () => {
  vi.spyOn(server.dependencies.routingEngine, 'matchTrace').mockRejectedValue(
    new RoutingError('routing_unavailable', 'Timeout'),
  );
  await sendPings([0, 1, 2]);

  expect(await getTrail()).toMatchObject({distanceKm: 2, sections: [{isMatched: false}]});
});

it('matches an unchanged trip once', async () => {
  const matchTrace = vi.spyOn(server.dependencies.routingEngine, 'matchTrace');
  await sendPings([0, 1]);

  await getTrail();
  await getTrail();

  expect(matchTrace).toHaveBeenCalledOnce();
});

it('includes a ping that arrives after its trip was matched', async () => {
  await sendPings([0, 1]);
  await getTrail();

  await tracker.sendPing(1.5, {timestamp: getTimestamp(-0.5)});

  expect((await getTrail()).distanceKm).toBe(2);
});
