import {expect, it} from 'vitest';
import {insertBooking, insertDriver, insertVehicle} from '../../../test/factories.ts';
import {insertTestRoute} from '../../../test/routeFactories.ts';
import {
  getStopDistances,
  insertDeliveries,
  insertPointToPointDelivery,
  sendRouteEdit,
} from '../../../test/routeRequests.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';

setUpTestServer();

async function fetchBooking({id}: {id: string}) {
  return (await server.dispatcherApi.get(`/bookings/${id}`)).body;
}

it('moves only the unfinished bookings to a new driver', async () => {
  const delivered = await insertBooking({status: 'delivered'});
  const inTransit = await insertBooking({status: 'in_transit', driverId: delivered.driverId});
  const route = await insertTestRoute([delivered, inTransit]);
  const {id: driverId} = await insertDriver();
  const {id: vehicleId} = await insertVehicle({driverId});

  const {body} = await sendRouteEdit(route, 'patch', '', {driverId});

  expect(body).toMatchObject({driverId, vehicleId, stopCount: 2});
  expect(await fetchBooking(inTransit)).toMatchObject({driverId, vehicleId});
  expect(await fetchBooking(delivered)).toMatchObject({driverId: delivered.driverId});
});

it('clears the jockey who becomes the driver', async () => {
  const {id: jockeyId} = await insertDriver();
  const route = await insertTestRoute([], {jockeyId});

  const {body} = await sendRouteEdit(route, 'patch', '', {driverId: jockeyId});

  expect(body).toMatchObject({driverId: jockeyId, jockeyId: null});
});

it('refuses the driver as jockey', async () => {
  const route = await insertTestRoute([await insertBooking({status: 'assigned'})]);

  const {body} = await sendRouteEdit(route, 'patch', '', {jockeyId: route.driverId});

  expect(body.code).toBe('jockey_is_driver');
});

it('returns the bookings to pending when the driver is removed', async () => {
  const route = await insertTestRoute([await insertBooking({status: 'assigned'})]);

  const {body} = await sendRouteEdit(route, 'patch', '', {driverId: null});

  expect(body.stops).toMatchObject([{booking: {status: 'pending'}}]);
});

it('keeps the driver while a booking is in transit', async () => {
  const route = await insertTestRoute([await insertBooking({status: 'in_transit'})]);

  const {body} = await sendRouteEdit(route, 'patch', '', {driverId: null});

  expect(body.code).toBe('route_in_progress');
});

it('recalculates lateness from a new start time', async () => {
  const route = await insertTestRoute([await insertBooking()]);

  const {body} = await sendRouteEdit(route, 'patch', '', {startTime: '12:18'});

  expect(body).toMatchObject({lateStopCount: 1, stops: [{lateMinutes: 18}]});
});

it('accepts only one of two concurrent edits', async () => {
  const route = await insertTestRoute([]);

  const responses = await Promise.all(
    ['07:00', '08:00'].map(startTime => sendRouteEdit(route, 'patch', '', {startTime})),
  );

  expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
});

it('adds a booking by its window, after the finished stops', async () => {
  const route = await insertTestRoute([
    ...(await insertDeliveries([1], {status: 'delivered'})),
    ...(await insertDeliveries([2])),
  ]);
  const [booking] = await insertDeliveries([3], {windowStart: '08:00'});

  const {body} = await sendRouteEdit(route, 'post', '/bookings', {bookingIds: [booking!.id]});

  expect(getStopDistances(body)).toEqual([1, 3, 2]);
});

it("assigns an added booking to the route's driver", async () => {
  const route = await insertTestRoute([await insertBooking({status: 'assigned'})]);
  const booking = await insertBooking();

  await sendRouteEdit(route, 'post', '/bookings', {bookingIds: [booking.id]});

  expect(await fetchBooking(booking)).toMatchObject({status: 'assigned', driverId: route.driverId});
});

it('inserts the two ends of a booking at the given indexes', async () => {
  const route = await insertTestRoute(await insertDeliveries([2, 4]));
  const {id: bookingId} = await insertPointToPointDelivery(1, 3);
  const stops = [
    {kind: 'dropoff', index: 2},
    {kind: 'pickup', index: 0},
  ];

  const {body} = await sendRouteEdit(route, 'post', '/insertions', {bookingId, stops});

  expect(getStopDistances(body)).toEqual([1, 2, 3, 4]);
});

it('keeps the bookings of a deleted route with their driver', async () => {
  const booking = await insertBooking({status: 'assigned'});
  const route = await insertTestRoute([booking]);

  await server.dispatcherApi.delete(`/routes/${route.id}`).expect(204);

  expect(await fetchBooking(booking)).toMatchObject({driverId: booking.driverId, route: null});
});
