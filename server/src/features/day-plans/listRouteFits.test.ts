import {beforeEach, expect, it} from 'vitest';
import {insertCrewedVehicle, insertTomorrowBooking, TOMORROW} from '../../../test/dayPlans.ts';
import {buildAddress, insertCompany} from '../../../test/factories.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';

setUpTestServer();

beforeEach(async () => {
  await insertCompany();
});

async function createRoute(distancesKm: number[], driverId?: string | null) {
  const bookingIds = [];
  for (const [index, distanceKm] of distancesKm.entries()) {
    bookingIds.push(
      (
        await insertTomorrowBooking({
          dropoffAddress: buildAddress(distanceKm),
          windowStart: `10:0${index}`,
        })
      ).id,
    );
  }
  const response = await server.dispatcherApi
    .post('/routes')
    .send({date: TOMORROW, bookingIds, driverId, startTime: '10:00'})
    .expect(201);
  return {...response.body, bookingIds};
}

async function listFits(overrides: Parameters<typeof insertTomorrowBooking>[0]) {
  const booking = await insertTomorrowBooking(overrides);
  return (await server.dispatcherApi.get(`/bookings/${booking.id}/route-fits`).expect(200)).body
    .items;
}

it('ranks the routes by added minutes', async () => {
  const southRoute = await createRoute([-10]);
  const northRoute = await createRoute([10]);

  expect(await listFits({dropoffAddress: buildAddress(15)})).toMatchObject([
    {routeId: northRoute.id, addedMinutes: 5},
    {routeId: southRoute.id, addedMinutes: 25},
  ]);
});

it('places the booking between the stops that it lies between', async () => {
  await createRoute([10, 20]);

  expect(await listFits({dropoffAddress: buildAddress(15)})).toMatchObject([
    {stops: [{kind: 'dropoff', index: 1}]},
  ]);
});

it('places the booking after a finished stop', async () => {
  const {bookingIds} = await createRoute([20], (await insertCrewedVehicle()).driverId);
  for (const status of ['in_transit', 'delivered']) {
    await server.dispatcherApi.post('/bookings/bulk/status').send({bookingIds, status});
  }

  expect(await listFits({dropoffAddress: buildAddress(5)})).toMatchObject([{stops: [{index: 1}]}]);
});

it('reports the lateness that it would cause', async () => {
  await createRoute([60]);

  expect(await listFits({dropoffAddress: buildAddress(40), windowEnd: '10:30'})).toMatchObject([
    {addedLateMinutes: 10},
  ]);
});

it('reports the overload that it would cause', async () => {
  await createRoute([10], (await insertCrewedVehicle({maxStops: 1})).driverId);

  expect(await listFits({})).toMatchObject([{overload: {exceededLimits: ['stops']}}]);
});
