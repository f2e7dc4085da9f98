import {beforeEach, expect, it} from 'vitest';
import {buildAddress, insertBooking, insertCompany} from '../../../test/factories.ts';
import {insertTestRoute} from '../../../test/routeFactories.ts';
import {
  disableRouting,
  getStopDistances,
  insertDeliveries,
  insertPointToPointDelivery,
  sendRouteEdit,
} from '../../../test/routeRequests.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import type {Route} from './schemas.ts';

setUpTestServer();
beforeEach(() => insertCompany());

async function addStop(route: Route, input: object) {
  return (await sendRouteEdit(route, 'post', '/stops', input)).body;
}

async function removeStop({id, stops, updatedAt}: Route, stopIndex: number) {
  const request = server.dispatcherApi.delete(`/routes/${id}/stops/${stops[stopIndex]!.id}`);
  return (await request.query({updatedAt})).body;
}

async function setFirstWindow(route: Route, windowStart: string, windowEnd: string) {
  const subpath = `/stops/${route.stops[0]!.id}`;
  return (await sendRouteEdit(route, 'patch', subpath, {windowStart, windowEnd})).body;
}

async function insertRouteWithBothEnds() {
  const booking = await insertPointToPointDelivery(3, 6);
  return addStop(await insertTestRoute([booking]), {type: 'other_end', bookingId: booking.id});
}

it('reports an other end that is neither the warehouse nor on the route', async () => {
  const bookings = [await insertPointToPointDelivery(3, 6), await insertBooking()];

  const {stops} = await insertTestRoute(bookings);

  expect(stops.map(stop => stop.missingOtherEnd)).toEqual([buildAddress(3), null]);
});

it('adds a pickup before its drop-off even if a later index is closer', async () => {
  const booking = await insertPointToPointDelivery(9, 2);
  const route = await insertTestRoute([booking, ...(await insertDeliveries([8]))]);

  const savedRoute = await addStop(route, {type: 'other_end', bookingId: booking.id});

  expect(getStopDistances(savedRoute)).toEqual([9, 2, 8]);
});

it("adds a collection's drop-off after its pickup", async () => {
  const booking = await insertBooking({
    kind: 'collection',
    useWarehouse: false,
    pickupAddress: buildAddress(20),
  });
  const route = await insertTestRoute([booking]);

  const savedRoute = await addStop(route, {type: 'other_end', bookingId: booking.id});

  expect(getStopDistances(savedRoute)).toEqual([20, 10]);
});

it('counts a booking with two stops once in the total', async () => {
  expect(await insertRouteWithBothEnds()).toMatchObject({stopCount: 2, totalAmount: 4500});
});

it.each([
  [{type: 'warehouse'}, [0, 2, 8]],
  [{type: 'address', address: buildAddress(5)}, [2, 5, 8]],
])('adds a pickup of type $type', async (input, expectedDistances) => {
  const route = await insertTestRoute(await insertDeliveries([2, 8]));

  expect(getStopDistances(await addStop(route, input))).toEqual(expectedDistances);
});

it('removes both ends of a booking with its primary stop', async () => {
  expect((await removeStop(await insertRouteWithBothEnds(), 1)).stops).toEqual([]);
});

it('keeps the primary stop when the other end is removed', async () => {
  expect(getStopDistances(await removeStop(await insertRouteWithBothEnds(), 0))).toEqual([6]);
});

it('removes a stop while routing is unavailable', async () => {
  const route = await insertTestRoute(await insertDeliveries([2, 8]));
  disableRouting();

  expect(await removeStop(route, 0)).toMatchObject({stopCount: 1, isPathEstimated: true});
});

it("copies a stop's new window to its booking and timeline", async () => {
  const booking = await insertBooking();

  await setFirstWindow(await insertTestRoute([booking]), '13:00', '15:00');

  const {body: savedBooking} = await server.dispatcherApi.get(`/bookings/${booking.id}`);
  const {body: events} = await server.dispatcherApi.get(`/bookings/${booking.id}/events`);
  expect(savedBooking).toMatchObject({windowStart: '13:00', windowEnd: '15:00'});
  expect(events.items).toMatchObject([{type: 'edited', detail: {changes: [{to: '13:00–15:00'}]}}]);
});

it('refuses a window under 30 minutes', async () => {
  const route = await insertTestRoute([await insertBooking()]);

  expect((await setFirstWindow(route, '13:00', '13:29')).code).toBe('window_too_short');
});

it('refuses a new window for a finished stop', async () => {
  const route = await insertTestRoute([await insertBooking({status: 'delivered'})]);

  expect((await setFirstWindow(route, '13:00', '15:00')).code).toBe('stop_finished');
});
