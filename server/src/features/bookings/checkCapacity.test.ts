import {beforeEach, expect, it} from 'vitest';
import {fetchBooking, fetchEvents, sendBulkAction} from '../../../test/bookingRequests.ts';
import {insertBooking, insertDriver, insertVehicle} from '../../../test/factories.ts';
import {NOW} from '../../../test/fakeClock.ts';
import {insertTestRoute} from '../../../test/routeFactories.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import {driverPresence} from '../drivers/tables.ts';

setUpTestServer();

let driverId: string;

beforeEach(async () => {
  driverId = (await insertDriver()).id;
  await insertVehicle({driverId, capacityM3: 10, maxWeightKg: 100, maxStops: 3});
});

function insertCargo(volumeM3: number, overrides: Parameters<typeof insertBooking>[0] = {}) {
  return insertBooking({
    items: [{description: 'Crate', qty: 1, weightKg: 1, volumeM3}],
    ...overrides,
  });
}

async function fetchLoad(bookings: {id: string}[]) {
  const {body} = await sendBulkAction('assignment-options', bookings).expect(200);
  return body.items.find((option: {driverId: string}) => option.driverId === driverId);
}

it('refuses an overload with the figures, and assigns nothing', async () => {
  await insertCargo(6, {driverId});
  const booking = await insertCargo(5);

  const response = await sendBulkAction('assign', [booking], {driverId});

  expect(response.body).toMatchObject({
    status: 422,
    code: 'capacity_exceeded',
    overloads: [{peakVolumeM3: 11, vehicle: {capacityM3: 10}, exceededLimits: ['volume']}],
  });
  expect((await fetchBooking(booking)).status).toBe('pending');
});

it.each([
  [11, true],
  [10, undefined],
])('records the override for %d of 10 m³ as %s', async (volumeM3, expected) => {
  const booking = await insertCargo(volumeM3);

  await sendBulkAction('assign', [booking], {driverId, overrideCapacity: true});

  expect((await fetchEvents(booking))[0].detail.overrideCapacity).toBe(expected);
});

it('accepts an exact fit despite floating-point error', async () => {
  const bookings = [await insertCargo(0.3), await insertCargo(7.9), await insertCargo(1.8)];

  expect(await fetchLoad(bookings)).toMatchObject({peakVolumeM3: 10, exceededLimits: []});
});

it('multiplies unit weight by quantity', async () => {
  const booking = await insertBooking({
    items: [{description: 'Tiles', qty: 3, weightKg: 40, volumeM3: 0}],
  });

  expect(await fetchLoad([booking])).toMatchObject({peakWeightKg: 120, exceededLimits: ['weight']});
});

it("adds unrouted bookings to the stops of the driver's route", async () => {
  await insertTestRoute([await insertCargo(1, {driverId}), await insertCargo(1, {driverId})]);
  await insertCargo(1, {driverId});

  expect(await fetchLoad([await insertCargo(1)])).toMatchObject({
    stopCount: 4,
    exceededLimits: ['stops'],
  });
});

it('ignores finished bookings and other days', async () => {
  await insertCargo(6, {driverId, status: 'delivered'});
  await insertCargo(6, {driverId, deliveryDate: '2027-01-13'});

  expect(await fetchLoad([await insertCargo(5)])).toMatchObject({peakVolumeM3: 5, stopCount: 1});
});

it.each([
  ['delivery', 'collection', 8],
  ['collection', 'delivery', 16],
] as const)(
  'finds the peak of a route with a %s and then a %s',
  async (firstKind, secondKind, expected) => {
    const bookings = [
      await insertCargo(8, {kind: firstKind}),
      await insertCargo(8, {kind: secondKind}),
    ];
    await insertTestRoute(bookings);

    expect((await fetchLoad(bookings)).peakVolumeM3).toBe(expected);
  },
);

it.each([
  ['assigned', 8],
  ['delivered', 1],
] as const)(
  'with the last stop %s, finds a peak of %i m³ after a finished collection',
  async (status, expected) => {
    await insertTestRoute([
      await insertCargo(6, {driverId, kind: 'collection', status: 'delivered'}),
      await insertCargo(1, {driverId, status}),
    ]);

    expect((await fetchLoad([await insertCargo(1)])).peakVolumeM3).toBe(expected);
  },
);

it('counts a booking that the driver already has once', async () => {
  const booking = await insertCargo(6, {driverId});

  expect((await fetchLoad([booking])).peakVolumeM3).toBe(6);
});

it('reports the fullest day of a selection that spans days', async () => {
  const bookings = [await insertCargo(6), await insertCargo(7, {deliveryDate: '2027-01-13'})];

  expect(await fetchLoad(bookings)).toMatchObject({date: '2027-01-13', peakVolumeM3: 7});
});

it('offers only active drivers, with their presence', async () => {
  await insertDriver({active: false});
  await server.database.insert(driverPresence).values({driverId, lastSeen: NOW});

  const response = await sendBulkAction('assignment-options', [await insertCargo(1)]);

  expect(response.body.items).toMatchObject([{driverId, online: true}]);
});
