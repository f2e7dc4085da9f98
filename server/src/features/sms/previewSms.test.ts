import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {
  buildAddress,
  insertBooking,
  insertCompany,
  insertCustomer,
} from '../../../test/factories.ts';
import {TODAY} from '../../../test/fakeClock.ts';
import {insertTestRoute} from '../../../test/routeFactories.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import {toInstant} from '../../lib/businessTime.ts';
import type {Route} from '../routes/schemas.ts';
import {routeStops} from '../routes/tables.ts';

setUpTestServer();

async function requestPreview(
  route: Route,
  body: string,
  stopIds = route.stops.map(stop => stop.id),
) {
  const response = await server.dispatcherApi
    .post(`/routes/${route.id}/sms/preview`)
    .send({stopIds, body});
  return response.body;
}

async function insertRouteWithBothEnds(overrides = {}) {
  const booking = await insertBooking(overrides);
  return insertTestRoute([booking], {
    stops: [{bookingId: booking.id, kind: 'pickup'}, {bookingId: booking.id}],
  });
}

it('fills every placeholder', async () => {
  await insertCompany();
  const route = await insertTestRoute([await insertBooking({ref: 'RB-1'})]);
  await server.database.update(routeStops).set({liveEta: toInstant(TODAY, '11:18')});

  const {items} = await requestPreview(
    route,
    '{name}, {reference}, {date}, {window}, {eta}, {company}',
  );

  expect(items[0].message.body).toBe(
    'Linh Nguyen, RB-1, Tue 12 Jan, 10:00-12:00, 11:18, Harbour City Couriers',
  );
});

it.each(['{Name}', '{ name }', '{{name}}'])('accepts the placeholder %s', async body => {
  const route = await insertTestRoute([await insertBooking()]);

  expect((await requestPreview(route, body)).items[0].message.body).toBe('Linh Nguyen');
});

it('keeps braces in a name literal', async () => {
  const customer = await insertCustomer({name: '{eta} $& Co'});
  const route = await insertTestRoute([await insertBooking({customerId: customer.id})]);

  expect((await requestPreview(route, 'Hi {name}')).items[0].message.body).toBe('Hi {eta} $& Co');
});

it('keeps typographic punctuation from adding segments', async () => {
  const route = await insertTestRoute([await insertBooking()]);

  const {items} = await requestPreview(route, 'We’re close – “really”. '.repeat(6));

  expect(items[0].message.segmentCount).toBe(1);
});

it.each([
  ['mobile', '+61491570156', {recipientName: 'Sam', to: '+61491570156'}],
  ['landline', '+61255501234', {recipientName: 'Linh Nguyen', to: '+61491570006'}],
])('chooses the recipient when the contact has a %s', async (_type, contactPhone, expected) => {
  const route = await insertTestRoute([await insertBooking({contactName: 'Sam', contactPhone})]);

  expect((await requestPreview(route, 'Hello')).items[0].message).toMatchObject(expected);
});

it('skips a warehouse pickup', async () => {
  await insertCompany();
  const route = await insertRouteWithBothEnds();

  expect((await requestPreview(route, 'Hello')).items[0].skipReason).toBe('no_customer');
});

it('composes one message for the two stops of a booking', async () => {
  const route = await insertRouteWithBothEnds({
    useWarehouse: false,
    pickupAddress: buildAddress(3),
  });

  expect((await requestPreview(route, 'Hello')).items).toMatchObject([
    {skipReason: 'same_booking'},
    {skipReason: null},
  ]);
});

it.each([
  ['Arriving at {eta}', 'stop_finished'],
  ['Thank you', null],
])('gives "%s" at a delivered stop the skip reason %s', async (body, expectedReason) => {
  const route = await insertTestRoute([await insertBooking({status: 'delivered'})]);

  expect((await requestPreview(route, body)).items[0].skipReason).toBe(expectedReason);
});

it.each([
  ['unknown_placeholder', 'Hi {nmae}'],
  ['sms_too_long', `王${'{name}'.repeat(70)}`],
  ['required', ''],
])('refuses a body with %s', async (code, body) => {
  const route = await insertTestRoute([await insertBooking()]);

  expect((await requestPreview(route, body)).errors).toMatchObject([{field: 'body', code}]);
});

it('refuses a stop that is not on the route', async () => {
  const route = await insertTestRoute([await insertBooking()]);

  expect((await requestPreview(route, 'Hello', [randomUUID()])).code).toBe('sms_stop_not_found');
});
