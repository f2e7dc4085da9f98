import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {insertBooking, insertDriver, insertToken, insertVehicle} from '../../../test/factories.ts';
import {TODAY} from '../../../test/fakeClock.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import {routes} from '../routes/tables.ts';
import {vehicles} from '../vehicles/tables.ts';

setUpTestServer();

function removeDriver(id: string) {
  return server.adminApi.delete(`/drivers/${id}`);
}

it.each([
  ['assigned', '2027-01-20'],
  ['in_transit', '2027-01-05'],
] as const)('is blocked by a booking that is %s for %s', async (status, deliveryDate) => {
  const driver = await insertDriver();
  await insertBooking({driverId: driver.id, status, deliveryDate});

  const response = await removeDriver(driver.id);

  expect(response.body).toMatchObject({
    status: 422,
    code: 'driver_has_work',
    unfinishedBookingCount: 1,
  });
});

it.each([
  ['driverId', false],
  ['jockeyId', true],
])("is blocked by today's route that has the driver as %s", async (column, isJockey) => {
  const driver = await insertDriver();
  const id = randomUUID();
  await server.database
    .insert(routes)
    .values({id, date: TODAY, startTime: '08:00', [column]: driver.id});

  const response = await removeDriver(driver.id);

  expect(response.body.routes).toEqual([{id, date: TODAY, isJockey}]);
});

it('is not blocked by a route after midnight in Sydney', async () => {
  const driver = await insertDriver();
  await server.database
    .insert(routes)
    .values({date: '2027-01-11', startTime: '08:00', driverId: driver.id});
  server.clock.set('2027-01-11T13:30:00Z');

  expect((await removeDriver(driver.id)).status).toBe(204);
});

it('keeps the record of a driver with finished bookings', async () => {
  const driver = await insertDriver();
  await insertBooking({driverId: driver.id, status: 'delivered'});

  await removeDriver(driver.id);

  const response = await server.adminApi.get(`/drivers/${driver.id}`);
  expect(response.body).toMatchObject({name: driver.name, active: false});
});

it('frees the vehicle', async () => {
  const driver = await insertDriver();
  await insertVehicle({driverId: driver.id});

  await removeDriver(driver.id);

  expect(await server.database.select().from(vehicles)).toMatchObject([{driverId: null}]);
});

it("revokes the driver's token", async () => {
  const driver = await insertDriver();
  const driverApi = server.createClient(await insertToken('driver', driver.id));

  await removeDriver(driver.id);

  expect((await driverApi.post('/driver-api/heartbeat').send({})).status).toBe(401);
});

it('answers 404 for an unknown driver', async () => {
  expect((await removeDriver(randomUUID())).status).toBe(404);
});
