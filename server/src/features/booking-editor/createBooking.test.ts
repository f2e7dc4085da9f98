import {randomUUID} from 'node:crypto';
import {beforeEach, expect, it, vi} from 'vitest';
import {
  buildAddress,
  DEPOT_ADDRESS,
  insertCompany,
  insertCustomer,
  insertRateCard,
} from '../../../test/factories.ts';
import {TODAY} from '../../../test/fakeClock.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import {RoutingError} from '../../adapters/routing/RoutingEngine.ts';
import {bookingEvents} from '../bookings/tables.ts';
import {company} from '../company/tables.ts';

setUpTestServer();
beforeEach(insertCompany);

async function postBooking(overrides = {}, customerOverrides = {}) {
  return server.dispatcherApi.post('/bookings').send({
    kind: 'delivery',
    customerId: (await insertCustomer(customerOverrides)).id,
    useWarehouse: true,
    dropoffAddress: buildAddress(10),
    jobType: 'parcel',
    items: [{description: 'Carton', qty: 2, weightKg: 10, volumeM3: 0.1}],
    paymentType: 'prepaid',
    amount: 9900,
    deliveryDate: TODAY,
    windowStart: '10:00',
    windowEnd: '10:30',
    ...overrides,
  });
}

function failRouting(code: RoutingError['code']) {
  vi.spyOn(server.dependencies.routingEngine, 'getLeg').mockImplementation((_from, to) =>
    Promise.reject(new RoutingError(code, code, {point: to})),
  );
}

it('creates a pending booking with the entered amount', async () => {
  const response = await postBooking();

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({status: 'pending', amount: 9900, distanceKm: 10});
});

it('prices a business booking from its rate card, whatever amount is sent', async () => {
  expect((await postBooking({}, {isBusiness: true})).body.amount).toBe(4500);
});

it('records who created the booking', async () => {
  await postBooking();

  expect(await server.database.select().from(bookingEvents)).toMatchObject([
    {type: 'created', actorId: server.dispatcher.id},
  ]);
});

it('creates one booking from simultaneous requests with the same id', async () => {
  const id = randomUUID();

  const responses = await Promise.all([postBooking({id}), postBooking({id})]);

  expect(responses.map(response => response.body.id)).toEqual([id, id]);
  expect(await server.database.$count(bookingEvents)).toBe(1);
});

it.each([
  ['delivery', 'pickupAddress'],
  ['collection', 'dropoffAddress'],
])('makes the depot the warehouse end of a %s', async (kind, warehouseField) => {
  const response = await postBooking({kind, pickupAddress: buildAddress(3)});

  expect(response.body[warehouseField]).toEqual(DEPOT_ADDRESS);
});

it('ignores codAmount unless the payment is COD', async () => {
  expect((await postBooking({codAmount: 500})).body.codAmount).toBeNull();
});

it.each([
  ['amount', 'required', {amount: null}],
  ['codAmount', 'required', {paymentType: 'cod'}],
  ['pickupAddress', 'required', {useWarehouse: false}],
  ['dropoffAddress.lat', 'required', {dropoffAddress: {...buildAddress(1), lat: undefined}}],
  ['windowEnd', 'window_too_short', {windowEnd: '10:29'}],
  ['items', 'too_small', {items: []}],
  ['contactPhone', 'invalid_phone', {contactPhone: '123'}],
  ['customerId', 'customer_not_found', {customerId: randomUUID()}],
])('reports %s as %s', async (field, code, overrides) => {
  expect((await postBooking(overrides)).body.errors).toMatchObject([{field, code}]);
});

it('refuses the warehouse before the company has a depot', async () => {
  await server.database.delete(company);

  expect((await postBooking()).body.code).toBe('warehouse_not_set');
});

it('refuses a rate above the largest amount', async () => {
  const {id: rateCardId} = await insertRateCard({perKm: 100_000_000});

  expect((await postBooking({}, {isBusiness: true, rateCardId})).body.code).toBe('rate_too_high');
});

it('names the address that has no road nearby', async () => {
  failRouting('no_road_nearby');

  expect((await postBooking()).body.errors).toMatchObject([
    {field: 'dropoffAddress', code: 'no_road_nearby'},
  ]);
});

it('refuses a business booking while routing is unavailable', async () => {
  failRouting('routing_unavailable');

  expect((await postBooking({}, {isBusiness: true})).body.code).toBe('routing_unavailable');
});

it('saves any other booking without a distance while routing is unavailable', async () => {
  failRouting('routing_unavailable');

  expect((await postBooking()).body).toMatchObject({amount: 9900, distanceKm: null});
});
