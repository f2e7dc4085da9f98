import {eq} from 'drizzle-orm';
import {beforeEach, expect, it, vi} from 'vitest';
import {buildAddress, insertCompany, insertDriver} from '../../../test/factories.ts';
import {insertTestRoute} from '../../../test/routeFactories.ts';
import {
  disableRouting,
  fetchRoute,
  getStopDistances,
  insertDeliveries,
  insertPointToPointDelivery,
} from '../../../test/routeRequests.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import type {BookingRow} from '../bookings/tables.ts';
import {roadLegs} from '../travel-times/tables.ts';
import {repairRoutes} from './repairRoutes.ts';
import {routes} from './tables.ts';

setUpTestServer();
beforeEach(() => insertCompany());

async function insertAssignedRoute() {
  const bookings = await insertDeliveries([2, 9, 5], {driverId: (await insertDriver()).id});
  return {bookings, middleBooking: bookings[1]!, route: await insertTestRoute(bookings)};
}

function sendBulkAction(action: string, bookings: BookingRow[], body = {}) {
  const bookingIds = bookings.map(booking => booking.id);
  const request = server.dispatcherApi.post(`/bookings/bulk/${action}`);
  return request.send({bookingIds, ...body}).expect(200);
}

function editBooking({id, updatedAt}: BookingRow, changes: object) {
  const request = server.dispatcherApi.patch(`/bookings/${id}`);
  return request.send({updatedAt, ...changes}).expect(200);
}

it.each([
  ['reschedule', {deliveryDate: '2027-01-13'}],
  ['status', {status: 'cancelled'}],
  ['unassign', {}],
])('removes the stop and recomputes the route on %s %o', async (action, body) => {
  const {route, middleBooking} = await insertAssignedRoute();

  await sendBulkAction(action, [middleBooking], body);

  expect(await fetchRoute(route)).toMatchObject({stopCount: 2, distanceKm: 5, totalAmount: 9000});
});

it('recomputes each affected route from its own legs', async () => {
  const shortRun = await insertDeliveries([1, 3]);
  const longRun = await insertDeliveries([2, 4, 7]);
  const tollFreeRun = await insertDeliveries([5, 6]);
  const testRoutes = [
    await insertTestRoute(shortRun),
    await insertTestRoute(longRun),
    await insertTestRoute(tollFreeRun),
  ];
  await server.database
    .update(routes)
    .set({avoidTolls: true})
    .where(eq(routes.id, testRoutes[2]!.id));

  await sendBulkAction('status', [shortRun[0]!, longRun[0]!, tollFreeRun[0]!], {
    status: 'cancelled',
  });

  expect(await Promise.all(testRoutes.map(fetchRoute))).toMatchObject([
    {stopCount: 1, distanceKm: 3},
    {stopCount: 2, distanceKm: 7},
    {stopCount: 1, distanceKm: 6},
  ]);
});

it('recomputes the route when a booking is deleted', async () => {
  const {route, middleBooking} = await insertAssignedRoute();

  await server.adminApi.delete(`/bookings/${middleBooking.id}`);

  expect(await fetchRoute(route)).toMatchObject({distanceKm: 5, totalAmount: 9000});
});

it('removes a booking that is given to another driver', async () => {
  const {route, middleBooking} = await insertAssignedRoute();

  await sendBulkAction('assign', [middleBooking], {driverId: (await insertDriver()).id});

  expect(getStopDistances(await fetchRoute(route))).toEqual([2, 5]);
});

it('moves the route to the driver who gets all its unfinished bookings', async () => {
  const {route, bookings} = await insertAssignedRoute();
  const {id: driverId} = await insertDriver();

  await sendBulkAction('assign', bookings, {driverId});

  expect(await fetchRoute(route)).toMatchObject({driverId, stopCount: 3});
});

it('gives a route its first driver when all its bookings are assigned', async () => {
  const bookings = await insertDeliveries([2, 5]);
  const route = await insertTestRoute(bookings);
  const {id: driverId} = await insertDriver();

  await sendBulkAction('assign', bookings, {driverId});

  expect(await fetchRoute(route)).toMatchObject({driverId, stopCount: 2});
});

it('keeps an assigned booking on a route without a driver when it is edited', async () => {
  const bookings = await insertDeliveries([2, 5], {status: 'assigned'});
  const route = await insertTestRoute(bookings, {driverId: null});

  await editBooking(bookings[0]!, {notes: 'Side gate'});

  expect((await fetchRoute(route)).stopCount).toBe(2);
});

it.each([
  ['address', {dropoffAddress: buildAddress(3)}, {distanceKm: 5}],
  ['amount', {amount: 1000}, {totalAmount: 10_000}],
  ['window', {windowStart: '07:00', windowEnd: '08:00'}, {lateStopCount: 1}],
  ['kind', {kind: 'collection', pickupAddress: buildAddress(4)}, {stopCount: 3, distanceKm: 5}],
])("follows an edit of a booking's %s", async (_field, changes, expectedRoute) => {
  const {route, middleBooking} = await insertAssignedRoute();

  await editBooking(middleBooking, changes);

  expect(await fetchRoute(route)).toMatchObject(expectedRoute);
});

it('queues travel times for a stop that moves', async () => {
  const bookings = await insertDeliveries([1, 2, 3, 4, 5]);
  await insertTestRoute(bookings);
  const insertJobs = vi.spyOn(server.dependencies.jobQueue, 'insert');

  await editBooking(bookings[0]!, {dropoffAddress: buildAddress(7)});

  expect(insertJobs).toHaveBeenCalledExactlyOnceWith(
    'travel-matrix',
    expect.anything(),
    expect.anything(),
  );
});

it('queues no travel times when a stop is removed', async () => {
  const bookings = await insertDeliveries([1, 2, 3, 4, 5]);
  await insertTestRoute(bookings);
  const insertJobs = vi.spyOn(server.dependencies.jobQueue, 'insert');

  await sendBulkAction('status', bookings.slice(0, 1), {status: 'cancelled'});

  expect(insertJobs).not.toHaveBeenCalled();
});

it.each([1, 2])(
  'removes %i adjacent stops with legs that a background job stored',
  async stopCount => {
    const bookings = await insertDeliveries([1, 2, 3, 4]);
    await insertTestRoute(bookings);
    // 4 legs of the path, 3 past one stop and 2 past two stops.
    await expect.poll(() => server.database.$count(roadLegs)).toBe(9);
    const getLeg = vi.spyOn(server.dependencies.routingEngine, 'getLeg');

    await sendBulkAction('status', bookings.slice(1, 1 + stopCount), {status: 'cancelled'});

    expect(getLeg).not.toHaveBeenCalled();
  },
);

it('moves the window to the pickup when a delivery with two stops becomes a collection', async () => {
  const booking = await insertPointToPointDelivery(2, 5);
  const route = await insertTestRoute([booking], {
    stops: [
      {bookingId: booking.id, kind: 'pickup'},
      {bookingId: booking.id, kind: 'dropoff'},
    ],
  });

  await editBooking(booking, {kind: 'collection'});

  expect((await fetchRoute(route)).stops).toMatchObject([
    {windowStart: '10:00'},
    {windowStart: null},
  ]);
});

it('delays the later stops when a parcel becomes a removal', async () => {
  const {route, middleBooking} = await insertAssignedRoute();

  await editBooking(middleBooking, {jobType: 'removal'});

  const delayMs =
    Date.parse((await fetchRoute(route)).stops[2].eta) - route.stops[2]!.eta!.getTime();
  expect(delayMs).toBe(55 * 60_000);
});

it('keeps its version when a booking only progresses', async () => {
  const {route, middleBooking} = await insertAssignedRoute();

  await sendBulkAction('status', [middleBooking], {status: 'in_transit'});

  expect((await fetchRoute(route)).updatedAt).toBe(route.updatedAt.toISOString());
});

it('estimates the path while routing is unavailable, until it is repaired', async () => {
  const {route, middleBooking} = await insertAssignedRoute();
  disableRouting();
  await sendBulkAction('status', [middleBooking], {status: 'cancelled'});
  expect(await fetchRoute(route)).toMatchObject({isPathEstimated: true, drivingMinutes: 8});

  await repairRoutes(server.dependencies);

  expect(await fetchRoute(route)).toMatchObject({isPathEstimated: false, drivingMinutes: 5});
});
