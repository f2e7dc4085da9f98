import {expect, it} from 'vitest';
import {insertBooking, insertDriver, insertVehicle} from '../../../test/factories.ts';
import {NOW} from '../../../test/fakeClock.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import {driverPresence} from '../drivers/tables.ts';
import {vehicleStates} from '../vehicles/tables.ts';

setUpTestServer();

async function getSummary(api = server.adminApi) {
  return (await api.get('/dispatch/summary')).body;
}

it('reports zeros for an empty database', async () => {
  expect(await getSummary()).toMatchObject({
    bookingCount: 0,
    completedCount: 0,
    onlineDriverCount: 0,
    activeVehicleCount: 0,
    offlineVehicleCount: 0,
    earnings: 0,
  });
});

it('counts bookings of every status, and only delivered ones as completed', async () => {
  for (const status of ['delivered', 'failed', 'cancelled'] as const) {
    await insertBooking({status});
  }

  expect(await getSummary()).toMatchObject({bookingCount: 3, completedCount: 1});
});

it('sums the amounts of delivered bookings as earnings, without COD', async () => {
  await insertBooking({status: 'delivered', amount: 4500, paymentType: 'cod', codAmount: 90_000});
  await insertBooking({status: 'failed', amount: 1000});

  expect((await getSummary()).earnings).toBe(4500);
});

it('omits earnings for a dispatcher', async () => {
  expect(await getSummary(server.dispatcherApi)).not.toHaveProperty('earnings');
});

it('covers the seven days that end on the date', async () => {
  await insertBooking({deliveryDate: '2027-01-05'});
  await insertBooking({deliveryDate: '2027-01-06'});

  const {lastSevenDays} = await getSummary();

  expect(lastSevenDays.map((day: {bookingCount: number}) => day.bookingCount)).toEqual([
    1, 0, 0, 0, 0, 0, 0,
  ]);
});

it('turns the date over at Sydney midnight', async () => {
  server.clock.set('2027-01-11T12:59:59Z');
  const before = await getSummary();
  server.clock.set('2027-01-11T13:00:00Z');
  const after = await getSummary();

  expect([before.date, after.date]).toEqual(['2027-01-11', '2027-01-12']);
});

it.each([
  [5, {onlineDriverCount: 1, activeVehicleCount: 1, offlineVehicleCount: 0}],
  [6, {onlineDriverCount: 0, activeVehicleCount: 0, offlineVehicleCount: 1}],
])('counts presence after %i silent minutes', async (minuteCount, expectedCounts) => {
  await server.database
    .insert(driverPresence)
    .values({driverId: (await insertDriver()).id, lastSeen: NOW});
  await server.database
    .insert(vehicleStates)
    .values({vehicleId: (await insertVehicle()).id, lastPingAt: NOW});

  server.clock.advanceMinutes(minuteCount);

  expect(await getSummary()).toMatchObject(expectedCounts);
});

it('leaves out removed drivers and retired vehicles', async () => {
  await insertDriver({active: false});
  await insertVehicle({active: false});

  expect(await getSummary()).toMatchObject({driverCount: 0, offlineVehicleCount: 0});
});

it('lists the days before the earliest accepted date', async () => {
  const response = await server.dispatcherApi.get('/dispatch/summary?date=2000-01-01');

  expect(response.body.lastSevenDays[0].date).toBe('1999-12-26');
});
