import {beforeEach, expect, it} from 'vitest';
import {insertCompany} from '../../../test/factories.ts';
import {insertTestRoute} from '../../../test/routeFactories.ts';
import {
  disableRouting,
  getStopDistances,
  insertDeliveries,
  insertPointToPointDelivery,
  sendRouteEdit,
} from '../../../test/routeRequests.ts';
import {setUpTestServer} from '../../../test/testServer.ts';
import type {Route} from './schemas.ts';

setUpTestServer();
beforeEach(() => insertCompany());

async function setOrder(route: Route, stopIndexes: number[], overrides = {}) {
  const stopIds = stopIndexes.map(index => route.stops[index]!.id);
  return (await sendRouteEdit(route, 'put', '/stop-order', {stopIds, ...overrides})).body;
}

async function getReversedDistances(route: Route) {
  return getStopDistances((await sendRouteEdit(route, 'post', '/reverse')).body);
}

/** Inserts stops at 1, 2 and 3 km, of which the first two are one booking's pickup and drop-off. */
async function insertRouteWithPair() {
  const {id: bookingId} = await insertPointToPointDelivery(1, 2);
  const [delivery] = await insertDeliveries([3]);
  return insertTestRoute([], {
    stops: [{bookingId, kind: 'pickup'}, {bookingId}, {bookingId: delivery!.id}],
  });
}

it('recomputes the distance for a new order', async () => {
  const route = await insertTestRoute(await insertDeliveries([2, 8]));

  expect((await setOrder(route, [1, 0])).distanceKm).toBe(14);
});

it('refuses a drop-off above its pickup, naming the booking', async () => {
  const route = await insertRouteWithPair();

  expect(await setOrder(route, [1, 0, 2])).toMatchObject({
    code: 'pickup_after_dropoff',
    subject: route.stops[0]!.booking!.ref,
  });
});

it.each([[[0]], [[0, 0]], [[0, 1, 1]]])('refuses the stop indexes %j', async stopIndexes => {
  const route = await insertTestRoute(await insertDeliveries([2, 8]));

  expect((await setOrder(route, stopIndexes)).errors).toMatchObject([{field: 'stopIds'}]);
});

it('keeps avoidTolls through a later edit', async () => {
  const route = await insertTestRoute(await insertDeliveries([2, 8]));
  const tollFreeRoute = await setOrder(route, [0, 1], {avoidTolls: true});

  expect((await setOrder(tollFreeRoute, [1, 0])).avoidTolls).toBe(true);
});

it('refuses a new order while routing is unavailable', async () => {
  const route = await insertTestRoute(await insertDeliveries([2, 8]));
  disableRouting();

  expect((await setOrder(route, [1, 0])).code).toBe('routing_unavailable');
});

it('keeps each pickup before its drop-off when reversing', async () => {
  expect(await getReversedDistances(await insertRouteWithPair())).toEqual([3, 1, 2]);
});

it('does not reverse finished stops', async () => {
  const route = await insertTestRoute([
    ...(await insertDeliveries([1], {status: 'delivered'})),
    ...(await insertDeliveries([2, 3, 4])),
  ]);

  expect(await getReversedDistances(route)).toEqual([1, 4, 3, 2]);
});

it('does not reverse a leading warehouse pickup', async () => {
  const route = await insertTestRoute(await insertDeliveries([1, 2]));
  const {body} = await sendRouteEdit(route, 'post', '/stops', {type: 'warehouse'});

  expect(await getReversedDistances(body)).toEqual([0, 2, 1]);
});
