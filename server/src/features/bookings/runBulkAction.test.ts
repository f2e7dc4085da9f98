import {randomUUID} from 'node:crypto';
import {range} from 'es-toolkit';
import {describe, expect, it} from 'vitest';
import {fetchBooking, fetchEvents, sendBulkAction} from '../../../test/bookingRequests.ts';
import {buildAddress, insertBooking, insertCompany, insertDriver} from '../../../test/factories.ts';
import {TODAY} from '../../../test/fakeClock.ts';
import {insertTestRoute} from '../../../test/routeFactories.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import {getRoute} from '../routes/getRoute.ts';

setUpTestServer();

const TOMORROW = '2027-01-13';

/** A route from the depot through stops 5, 10 and 15 km away, at $45 each. */
async function insertRoutedBookings() {
  await insertCompany();
  const {id: driverId} = await insertDriver();
  const bookings = await Promise.all(
    [5, 10, 15].map(distanceKm =>
      insertBooking({driverId, dropoffAddress: buildAddress(distanceKm)}),
    ),
  );
  return {bookings, lastBooking: bookings[2]!, routeId: (await insertTestRoute(bookings)).id};
}

it('reports each booking as updated or skipped', async () => {
  const pending = await insertBooking();
  const delivered = await insertBooking({status: 'delivered'});
  const missing = {id: randomUUID()};

  const response = await sendBulkAction('status', [pending, delivered, missing], {
    status: 'cancelled',
  });

  expect(response.body).toEqual({
    updatedIds: [pending.id],
    skipped: [
      {id: delivered.id, reason: 'already_delivered'},
      {id: missing.id, reason: 'not_found'},
    ],
    removedFromRouteIds: [],
  });
});

it('changes a repeated id once', async () => {
  const booking = await insertBooking();

  await sendBulkAction('status', [booking, booking], {status: 'cancelled'});

  expect(await fetchEvents(booking)).toHaveLength(1);
});

it.each([
  [0, 422],
  [200, 200],
  [201, 422],
])('answers %i ids with status %i', async (idCount, expectedStatus) => {
  const response = await sendBulkAction(
    'unassign',
    range(idCount).map(() => ({id: randomUUID()})),
  );

  expect(response.status).toBe(expectedStatus);
});

it('applies only one of two simultaneous final statuses', async () => {
  const booking = await insertBooking({status: 'in_transit'});

  await Promise.all(
    ['delivered', 'cancelled'].map(status =>
      sendBulkAction('status', [booking], {status}).expect(200),
    ),
  );

  expect(await fetchEvents(booking)).toHaveLength(1);
});

it('moves a route with all of its bookings to another driver', async () => {
  const {bookings, routeId} = await insertRoutedBookings();
  const {id: driverId} = await insertDriver();

  const response = await sendBulkAction('assign', bookings, {driverId});

  expect(response.body.removedFromRouteIds).toEqual([]);
  expect(await getRoute(server.database, routeId)).toMatchObject({driverId});
});

describe('reschedule', () => {
  it('changes the date and keeps the driver', async () => {
    const booking = await insertBooking({status: 'assigned'});

    await sendBulkAction('reschedule', [booking], {deliveryDate: TOMORROW});

    expect(await fetchBooking(booking)).toMatchObject({
      deliveryDate: TOMORROW,
      driverId: booking.driverId,
    });
  });

  it('records both dates on the timeline', async () => {
    const booking = await insertBooking();

    await sendBulkAction('reschedule', [booking], {deliveryDate: TOMORROW});

    expect(await fetchEvents(booking)).toMatchObject([
      {type: 'rescheduled', detail: {fromDate: TODAY, toDate: TOMORROW}},
    ]);
  });

  it.each(['in_transit', 'delivered', 'failed', 'cancelled'] as const)(
    'skips a booking that is %s',
    async status => {
      const booking = await insertBooking({status});

      const response = await sendBulkAction('reschedule', [booking], {deliveryDate: TOMORROW});

      expect(response.body.skipped).toEqual([{id: booking.id, reason: `already_${status}`}]);
    },
  );

  it('skips a booking that is already on the date', async () => {
    const booking = await insertBooking();

    const response = await sendBulkAction('reschedule', [booking], {deliveryDate: TODAY});

    expect(response.body.skipped).toEqual([{id: booking.id, reason: 'same_date'}]);
  });

  it('removes the stop from its route and says so', async () => {
    const {lastBooking, routeId} = await insertRoutedBookings();

    const response = await sendBulkAction('reschedule', [lastBooking], {deliveryDate: TOMORROW});

    expect(response.body.removedFromRouteIds).toEqual([lastBooking.id]);
    expect(await getRoute(server.database, routeId)).toMatchObject({
      stops: {length: 2},
      distanceKm: 10,
      totalAmount: 9000,
    });
  });
});

describe('delete', () => {
  it('removes the booking and recomputes its route', async () => {
    const {lastBooking, routeId} = await insertRoutedBookings();

    await server.adminApi.delete(`/bookings/${lastBooking.id}`).expect(204);

    await server.adminApi.get(`/bookings/${lastBooking.id}`).expect(404);
    expect(await getRoute(server.database, routeId)).toMatchObject({
      distanceKm: 10,
      totalAmount: 9000,
    });
  });

  it('refuses a dispatcher', async () => {
    const booking = await insertBooking();

    expect((await server.dispatcherApi.delete(`/bookings/${booking.id}`)).status).toBe(403);
  });

  it('answers 404 for an unknown booking', async () => {
    expect((await server.adminApi.delete(`/bookings/${randomUUID()}`)).status).toBe(404);
  });
});
