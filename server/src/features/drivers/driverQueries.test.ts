import {expect, it} from 'vitest';
import {insertDriver, insertVehicle} from '../../../test/factories.ts';
import {NOW} from '../../../test/fakeClock.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import {driverPresence} from './tables.ts';

setUpTestServer();

const TAX_AND_PAYMENT_PATTERN = /tfn|abn|bank/i;

async function listDrivers() {
  return (await server.dispatcherApi.get('/drivers')).body.items;
}

it('lists active drivers by name, ignoring case and accents', async () => {
  await insertDriver({name: 'Zoe Park'});
  await insertDriver({name: 'émile Roux'});
  await insertDriver({name: 'Adam Lee', active: false});

  expect(await listDrivers()).toMatchObject([{name: 'émile Roux'}, {name: 'Zoe Park'}]);
});

it('lists a driver without a heartbeat or vehicle as offline', async () => {
  await insertDriver();

  expect(await listDrivers()).toMatchObject([{online: false, lastSeen: null, vehicle: null}]);
});

it("lists the driver's vehicle", async () => {
  const {id, rego} = await insertVehicle({driverId: (await insertDriver()).id});

  expect(await listDrivers()).toMatchObject([{vehicle: {id, rego}}]);
});

it.each([
  [5, true],
  [5.1, false],
])('reports a heartbeat %d minutes old as online: %s', async (minuteCount, expectedOnline) => {
  const driver = await insertDriver();
  await server.database.insert(driverPresence).values({driverId: driver.id, lastSeen: NOW});
  server.clock.advanceMinutes(minuteCount);

  expect(await listDrivers()).toMatchObject([{online: expectedOnline}]);
});

it('omits the tax and payment details for a dispatcher', async () => {
  const driver = await insertDriver({abn: '51824753556'});

  const response = await server.dispatcherApi.get(`/drivers/${driver.id}`).expect(200);

  expect(response.text).not.toMatch(TAX_AND_PAYMENT_PATTERN);
});

it("omits the tax and payment details from an administrator's list", async () => {
  await insertDriver({abn: '51824753556'});

  const response = await server.adminApi.get('/drivers').expect(200);

  expect(response.text).not.toMatch(TAX_AND_PAYMENT_PATTERN);
});
