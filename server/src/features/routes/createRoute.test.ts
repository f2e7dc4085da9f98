import {randomUUID} from 'node:crypto';
import {expect, it, vi} from 'vitest';
import {
  buildAddress,
  insertBooking,
  insertCompany,
  insertDriver,
  insertVehicle,
} from '../../../test/factories.ts';
import {TODAY} from '../../../test/fakeClock.ts';
import {getStopDistances, insertDeliveries} from '../../../test/routeRequests.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import {createNoRoadNearbyError} from '../../adapters/routing/RoutingEngine.ts';

setUpTestServer();

function postRoute(bookings: {id: string}[], overrides = {}) {
  const bookingIds = bookings.map(booking => booking.id);
  return server.dispatcherApi.post('/routes').send({date: TODAY, bookingIds, ...overrides});
}

it('creates the primary stop of each booking, in window order', async () => {
  const delivery = await insertBooking({dropoffAddress: buildAddress(3), windowStart: '11:00'});
  const collection = await insertBooking({kind: 'collection', pickupAddress: buildAddress(8)});

  const {body} = await postRoute([delivery, collection]).expect(201);

  expect(getStopDistances(body)).toEqual([8, 3]);
});

it('counts the leg from the depot, and no leg back', async () => {
  await insertCompany();

  expect((await postRoute(await insertDeliveries([4, 10]))).body.distanceKm).toBe(10);
});

it('starts at the first stop when there is no depot', async () => {
  expect((await postRoute(await insertDeliveries([4, 10]))).body.distanceKm).toBe(6);
});

it('adds road time, waiting and service time to the ETAs', async () => {
  await insertCompany();
  const bookings = await insertDeliveries([4, 10], {jobType: 'furniture'});

  const {body} = await postRoute(bookings, {startTime: '09:00'});

  expect(body.stops).toMatchObject([
    {eta: '2027-01-11T23:00:00.000Z'},
    {eta: '2027-01-11T23:26:00.000Z'},
  ]);
});

it('leaves in time for the first window by default', async () => {
  await insertCompany();
  const bookings = await insertDeliveries([12], {deliveryDate: '2027-04-04'});

  expect((await postRoute(bookings, {date: '2027-04-04'})).body.startTime).toBe('09:45');
});

it('does not default to a start time that has passed', async () => {
  server.clock.advanceMinutes(2);

  expect((await postRoute([await insertBooking()])).body.startTime).toBe('11:05');
});

it('defaults to the driver that the bookings share, with their vehicle', async () => {
  const {id: driverId} = await insertDriver();
  const vehicle = await insertVehicle({driverId});

  const {body} = await postRoute(await insertDeliveries([1, 2], {driverId}));

  expect(body).toMatchObject({driverId, vehicleId: vehicle.id});
});

it('has no driver when the bookings have different ones', async () => {
  const {body} = await postRoute(await insertDeliveries([1, 2], {status: 'assigned'}));

  expect(body.driverId).toBeNull();
});

it('creates nothing until an overload is overridden', async () => {
  const {id: driverId} = await insertDriver();
  await insertVehicle({driverId, maxStops: 1});
  const bookings = await insertDeliveries([1, 2]);

  expect((await postRoute(bookings, {driverId})).body.code).toBe('capacity_exceeded');
  expect((await postRoute(bookings, {driverId, overrideCapacity: true})).status).toBe(201);
});

it('creates one route for concurrent requests with the same id', async () => {
  const bookings = [await insertBooking()];
  const id = randomUUID();

  const responses = await Promise.all([postRoute(bookings, {id}), postRoute(bookings, {id})]);

  expect(responses.map(response => response.body.id)).toEqual([id, id]);
});

it('puts a booking on only one of two concurrent routes', async () => {
  const bookings = [await insertBooking()];

  const responses = await Promise.all([postRoute(bookings), postRoute(bookings)]);

  expect(responses.flatMap(({body}) => body.code ?? [])).toEqual(['booking_already_routed']);
});

it.each([
  [{status: 'cancelled'}, 'booking_not_routable'],
  [{deliveryDate: '2027-01-13'}, 'booking_on_other_date'],
] as const)('refuses and names a booking with %o', async (overrides, code) => {
  const booking = await insertBooking(overrides);

  expect((await postRoute([booking])).body).toMatchObject({code, subject: booking.ref});
});

it('refuses an unknown driver', async () => {
  const {body} = await postRoute([], {driverId: randomUUID()});

  expect(body.errors).toMatchObject([{field: 'driverId', code: 'crew_member_unavailable'}]);
});

it('names a stop that has no road nearby', async () => {
  await insertCompany();
  const booking = await insertBooking();
  vi.spyOn(server.dependencies.routingEngine, 'getLeg').mockRejectedValue(
    createNoRoadNearbyError(booking.dropoffAddress),
  );

  expect((await postRoute([booking])).body).toMatchObject({
    code: 'stop_unreachable',
    subject: expect.stringContaining(booking.ref),
  });
});
