import {expect, it} from 'vitest';
import {buildAddress, insertBooking, insertCustomer} from '../../../test/factories.ts';
import {TODAY} from '../../../test/fakeClock.ts';
import {insertTestRoute} from '../../../test/routeFactories.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import {addDays} from '../../lib/businessTime.ts';
import {bookingEvents, type BookingRow} from '../bookings/tables.ts';
import {rateCards} from '../rate-cards/tables.ts';
import {getRoute} from '../routes/getRoute.ts';

setUpTestServer();

const TOMORROW = addDays(TODAY, 1);
const cartons = {description: 'Carton', qty: 2, weightKg: 10, volumeM3: 0.1};

async function insertBusinessBooking() {
  const customer = await insertCustomer({isBusiness: true});
  return insertBooking({customerId: customer.id, items: [cartons], distanceKm: 10, amount: 4500});
}

function patchBooking({id, updatedAt}: BookingRow, changes: object) {
  return server.dispatcherApi.patch(`/bookings/${id}`).send({...changes, updatedAt});
}

function listEvents() {
  return server.database.select().from(bookingEvents);
}

it.each([
  ['drop-off', {dropoffAddress: buildAddress(20)}, 6000],
  ['items', {items: [{...cartons, qty: 3}]}, 5000],
])('reprices a business booking after an edit of its %s', async (_name, changes, expected) => {
  const response = await patchBooking(await insertBusinessBooking(), changes);

  expect(response.body.amount).toBe(expected);
});

it('keeps the rate through any other edit, even after its rate card changed', async () => {
  const booking = await insertBusinessBooking();
  await server.database.update(rateCards).set({baseFee: 9000});

  const response = await patchBooking(booking, {...booking, notes: 'Rear lane', amount: 1});

  expect(response.body).toMatchObject({notes: 'Rear lane', amount: 4500});
});

it('records what changed', async () => {
  await patchBooking(await insertBusinessBooking(), {dropoffAddress: buildAddress(20)});

  const changes = [
    {field: 'dropoffAddress', from: buildAddress(10).text, to: buildAddress(20).text},
    {field: 'amount', from: 4500, to: 6000},
  ];
  expect(await listEvents()).toMatchObject([{type: 'edited', detail: {changes}}]);
});

it('records a new date as rescheduled', async () => {
  await patchBooking(await insertBooking(), {deliveryDate: TOMORROW});

  expect(await listEvents()).toMatchObject([
    {type: 'rescheduled', detail: {fromDate: TODAY, toDate: TOMORROW}},
  ]);
});

it('writes nothing if nothing changed', async () => {
  const booking = await insertBooking();

  const response = await patchBooking(booking, booking);

  expect(response.body.updatedAt).toBe(booking.updatedAt.toISOString());
});

it('clears a field that is sent as null and keeps an omitted one', async () => {
  const booking = await insertBooking({notes: 'Rear lane', contactName: 'Tom'});

  const response = await patchBooking(booking, {notes: null});

  expect(response.body).toMatchObject({notes: null, contactName: 'Tom'});
});

it('accepts one of two simultaneous edits', async () => {
  const booking = await insertBooking();

  const responses = await Promise.all([
    patchBooking(booking, {notes: 'First'}),
    patchBooking(booking, {notes: 'Second'}),
  ]);

  expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
});

it('edits the notes and manual amount of a final booking', async () => {
  const changes = {notes: 'Waited 20 minutes', amount: 6500};

  const response = await patchBooking(await insertBooking({status: 'delivered'}), changes);

  expect(response.body).toMatchObject(changes);
});

it.each(['delivered', 'failed', 'cancelled'] as const)(
  'refuses any other edit of a %s booking',
  async status => {
    const response = await patchBooking(await insertBooking({status}), {windowEnd: '15:00'});

    expect(response.body.errors).toMatchObject([{field: 'windowEnd', code: 'booking_final'}]);
  },
);

it('refuses a new date for a booking in transit', async () => {
  const booking = await insertBooking({status: 'in_transit'});

  const response = await patchBooking(booking, {deliveryDate: TOMORROW});

  expect(response.body.code).toBe('booking_in_transit');
});

it("updates the stop and total of the booking's route", async () => {
  const booking = await insertBusinessBooking();
  const route = await insertTestRoute([booking]);

  await patchBooking(booking, {dropoffAddress: buildAddress(20)});

  expect(await getRoute(server.database, route.id)).toMatchObject({
    totalAmount: 6000,
    stops: [{address: buildAddress(20)}],
  });
});

it('reports that a new date removed the booking from its route', async () => {
  const booking = await insertBooking();
  await insertTestRoute([booking]);

  const response = await patchBooking(booking, {deliveryDate: TOMORROW});

  expect(response.body).toMatchObject({wasRemovedFromRoute: true, route: null});
});
