import {beforeEach, expect, it, vi} from 'vitest';
import {buildAddress, insertBooking, insertCompany} from '../../../test/factories.ts';
import {insertTrackedVehicle} from '../../../test/fleetFactories.ts';
import {insertTestRoute} from '../../../test/routeFactories.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import {openSocket} from '../../../test/testSocket.ts';
import {RoutingError} from '../../adapters/routing/RoutingEngine.ts';
import {toBusinessTime} from '../../lib/businessTime.ts';
import {publishEvent} from '../../realtime/publishEvent.ts';
import {getRoute} from '../routes/getRoute.ts';
import type {Route} from '../routes/schemas.ts';
import {refreshLiveEtas} from './refreshLiveEtas.ts';

setUpTestServer();

let tracker: Awaited<ReturnType<typeof insertTrackedVehicle>>;
let route: Route;

// The time is 11:00. The stops are 10 and 20 minutes north of the depot, both due by 12:00.
beforeEach(async () => {
  await insertCompany();
  tracker = await insertTrackedVehicle();
  const fields = {...tracker.assignment, status: 'in_transit', windowStart: '08:00'} as const;
  route = await insertTestRoute([
    await insertBooking({...fields, dropoffAddress: buildAddress(10)}),
    await insertBooking({...fields, dropoffAddress: buildAddress(20)}),
  ]);
});

async function refreshAndListEtas() {
  await refreshLiveEtas(server.dependencies);
  const {stops} = await getRoute(server.database, route.id);
  return stops.map(stop => stop.liveEta && toBusinessTime(stop.liveEta));
}

async function predictFrom(distanceKm: number, elapsedMinutes = 0) {
  server.clock.advanceMinutes(elapsedMinutes);
  await tracker.sendPing(distanceKm);
  return refreshAndListEtas();
}

/** Returns the `booking.late` events that `action` causes. */
async function collectLateEvents(action: () => Promise<unknown>) {
  const socket = await openSocket(server.dispatcher.token);
  await action();
  await publishEvent(server.database, ['staff'], {type: 'sentinel'});
  await socket.waitForEvent('sentinel');
  return socket.events.filter(event => event.type === 'booking.late');
}

it('predicts from the position, the road time and the service time', async () => {
  expect(await predictFrom(4)).toEqual(['11:06', '11:21']);
});

it('skips a finished stop', async () => {
  await server.dispatcherApi
    .post('/bookings/bulk/status')
    .send({bookingIds: [route.stops[0]!.bookingId], status: 'delivered'});

  expect(await predictFrom(12)).toEqual([null, '11:08']);
});

it('counts the time already spent at a stop', async () => {
  await predictFrom(10);

  expect(await predictFrom(10, 4)).toEqual(['11:00', '11:15']);
});

it('predicts nothing earlier than the plan before the route starts', async () => {
  server.clock.set('2027-01-12T08:00:00+11:00');

  expect(await predictFrom(0)).toEqual(['09:10', '09:25']);
});

it('does not store a movement of one minute', async () => {
  await predictFrom(4);

  expect(await predictFrom(4, 1)).toEqual(['11:06', '11:21']);
});

it('does not advance the route’s updatedAt', async () => {
  await predictFrom(4);

  expect((await getRoute(server.database, route.id)).updatedAt).toEqual(route.updatedAt);
});

it('drops the ETAs when the position is stale', async () => {
  await predictFrom(4);

  server.clock.advanceMinutes(6);

  expect(await refreshAndListEtas()).toEqual([null, null]);
});

it('drops the ETAs when the position cannot be routed', async () => {
  await predictFrom(4);
  vi.spyOn(server.dependencies.backgroundRoutingEngine, 'getLeg').mockRejectedValue(
    new RoutingError('no_road_nearby', 'No road'),
  );

  expect(await predictFrom(5, 1)).toEqual([null, null]);
});

it('announces a late arrival once while it gets later', async () => {
  const events = await collectLateEvents(async () => {
    await predictFrom(-40);
    await predictFrom(-40, 3);
  });

  expect(events).toMatchObject([
    {bookingId: route.stops[1]!.bookingId, eta: '2027-01-12T01:05:00.000Z', windowEnd: '12:00'},
  ]);
});

it('announces an arrival again if it recovers and then becomes late', async () => {
  const events = await collectLateEvents(async () => {
    await predictFrom(-40);
    await predictFrom(-20, 6);
    await predictFrom(-20, 12);
  });

  expect(events).toHaveLength(2);
});
