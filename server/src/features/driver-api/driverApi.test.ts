import {beforeEach, expect, it} from 'vitest';
import {insertBooking, insertDriver} from '../../../test/factories.ts';
import {NOW} from '../../../test/fakeClock.ts';
import {insertTestRoute} from '../../../test/routeFactories.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';

setUpTestServer();

let driverId: string;
let driverApi: typeof server.adminApi;
beforeEach(async () => {
  driverId = (await insertDriver()).id;
  driverApi = server.createClient(
    (await server.adminApi.post(`/drivers/${driverId}/token`)).body.token,
  );
});

function changeStatus(booking: {id: string}, status: string) {
  return driverApi.post(`/driver-api/bookings/${booking.id}/status`).send({status});
}

it('marks the driver as online on a heartbeat', async () => {
  await driverApi.post('/driver-api/heartbeat').expect(204);

  expect((await server.adminApi.get(`/drivers/${driverId}`)).body.online).toBe(true);
});

it('issues no token for a removed driver', async () => {
  const {id} = await insertDriver({active: false});

  expect((await server.adminApi.post(`/drivers/${id}/token`)).status).toBe(404);
});

it('lists only the caller’s bookings of today', async () => {
  const {id} = await insertBooking({driverId});
  await insertBooking({driverId, deliveryDate: '2027-01-13'});
  await insertBooking({status: 'assigned'});

  expect((await driverApi.get('/driver-api/bookings')).body.items).toMatchObject([{id}]);
});

it('omits the price of a booking', async () => {
  await insertBooking({driverId});

  expect((await driverApi.get('/driver-api/bookings')).body.items[0]).not.toHaveProperty('amount');
});

it('lists only the caller’s routes', async () => {
  const {id} = await insertTestRoute([await insertBooking({driverId})]);
  await insertTestRoute([await insertBooking({status: 'assigned'})]);

  expect((await driverApi.get('/driver-api/routes')).body.items).toMatchObject([{id}]);
});

it('delivers a booking at the current time', async () => {
  const response = await changeStatus(
    await insertBooking({driverId, status: 'in_transit'}),
    'delivered',
  );

  expect(response.body).toMatchObject({status: 'delivered', deliveredAt: NOW.toISOString()});
});

it('records one event, by the driver, when a change is retried', async () => {
  const booking = await insertBooking({driverId});

  await changeStatus(booking, 'in_transit').expect(200);
  await changeStatus(booking, 'in_transit').expect(200);

  const {body} = await server.adminApi.get(`/bookings/${booking.id}/events`);
  expect(body.items).toMatchObject([{type: 'status', actorId: driverId}]);
});

it.each([
  ['assigned', 'delivered', 'invalid_transition'],
  ['delivered', 'in_transit', 'invalid_transition'],
  ['in_transit', 'failed', 'failed_reason_required'],
  ['assigned', 'cancelled', 'validation_failed'],
] as const)('refuses a change from %s to %s with %s', async (status, nextStatus, expectedCode) => {
  const response = await changeStatus(await insertBooking({driverId, status}), nextStatus);

  expect(response.body.code).toBe(expectedCode);
});

it('answers 404 for another driver’s booking', async () => {
  const response = await changeStatus(await insertBooking({status: 'assigned'}), 'in_transit');

  expect(response.status).toBe(404);
});
