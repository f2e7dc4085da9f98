import {beforeEach, expect, it} from 'vitest';
import {
  buildAddress,
  DEPOT_ADDRESS,
  insertBooking,
  insertCompany,
} from '../../../test/factories.ts';
import {insertTestRoute} from '../../../test/routeFactories.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import {getBooking} from '../bookings/getBooking.ts';
import {getRoute} from '../routes/getRoute.ts';
import {routeStops} from '../routes/tables.ts';

setUpTestServer();

const NEW_DEPOT_ADDRESS = buildAddress(4);

beforeEach(async () => {
  await insertCompany();
});

function saveDepot(depotAddress = NEW_DEPOT_ADDRESS) {
  return server.adminApi
    .put('/company')
    .send({name: 'Harbour Couriers', phone: '02 5550 1234', depotAddress})
    .expect(200);
}

it.each([
  ['2027-01-11', 10],
  ['2027-01-12', 6],
  ['2027-01-20', 6],
])('leaves a 10 km route on %s at %i km', async (deliveryDate, expectedDistanceKm) => {
  const route = await insertTestRoute([await insertBooking({deliveryDate})]);

  await saveDepot();

  expect((await getRoute(server.database, route.id)).distanceKm).toBe(expectedDistanceKm);
});

it("moves a route's warehouse pickup", async () => {
  const route = await insertTestRoute([await insertBooking()]);
  await server.database
    .insert(routeStops)
    .values({routeId: route.id, seq: 0, kind: 'pickup', address: DEPOT_ADDRESS});

  await saveDepot();

  const {stops} = await getRoute(server.database, route.id);
  expect(stops[0]).toMatchObject({address: NEW_DEPOT_ADDRESS, isWarehouse: true});
});

it.each([
  ['delivery', 'pickupAddress'],
  ['collection', 'dropoffAddress'],
] as const)(
  'moves the warehouse end of an unfinished %s at the same price',
  async (kind, field) => {
    const booking = await insertBooking({kind});

    await saveDepot();

    expect(await getBooking(server.database, booking.id)).toMatchObject({
      [field]: NEW_DEPOT_ADDRESS,
      amount: booking.amount,
    });
  },
);

it("records the move on the booking's timeline", async () => {
  const booking = await insertBooking();

  await saveDepot();

  const {body} = await server.adminApi.get(`/bookings/${booking.id}/events`);
  expect(body.items[0].detail.changes).toEqual([
    {field: 'pickupAddress', from: DEPOT_ADDRESS.text, to: NEW_DEPOT_ADDRESS.text},
  ]);
});

it.each([{status: 'delivered'}, {useWarehouse: false}] as const)(
  'leaves a booking with %j unchanged',
  async overrides => {
    const booking = await insertBooking(overrides);

    await saveDepot();

    expect((await getBooking(server.database, booking.id)).updatedAt).toEqual(booking.updatedAt);
  },
);

it('changes no route when the depot stays the same', async () => {
  const route = await insertTestRoute([await insertBooking()]);

  await saveDepot(DEPOT_ADDRESS);

  expect((await getRoute(server.database, route.id)).updatedAt).toEqual(route.updatedAt);
});
