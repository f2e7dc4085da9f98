import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {fetchBooking, fetchEvents} from '../../../test/bookingRequests.ts';
import {insertBooking, insertDriver} from '../../../test/factories.ts';
import {NOW} from '../../../test/fakeClock.ts';
import {insertTestRoute} from '../../../test/routeFactories.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import {insertBookingEvents} from './insertBookingEvents.ts';

setUpTestServer();

it('includes the customer and the allowed statuses', async () => {
  expect(await fetchBooking(await insertBooking())).toMatchObject({
    customer: {name: 'Linh Nguyen', phone: '+61491570006'},
    allowedStatuses: ['assigned', 'cancelled'],
    driver: null,
    vehicle: null,
    route: null,
  });
});

it("gives the position of the booking's primary stop on its route", async () => {
  const booking = await insertBooking({useWarehouse: false});
  const {id: otherId} = await insertBooking();
  const route = await insertTestRoute([booking], {
    stops: [{bookingId: booking.id, kind: 'pickup'}, {bookingId: booking.id}, {bookingId: otherId}],
  });

  expect((await fetchBooking(booking)).route).toEqual({
    id: route.id,
    stopSeq: 2,
    stopCount: 3,
    eta: route.stops[1]!.eta!.toISOString(),
    liveEta: null,
  });
});

it.each([
  ['2027-01-12T09:59:00+11:00', 'early'],
  ['2027-01-12T10:00:00+11:00', 'on_time'],
  ['2027-01-12T12:00:00+11:00', 'on_time'],
  ['2027-01-12T12:20:00+11:00', 'late'],
  ['2027-01-13T11:00:00+11:00', 'late'],
])('classes a delivery at %s in the 10:00–12:00 window as %s', async (deliveredAt, expected) => {
  const booking = await insertBooking({status: 'delivered', deliveredAt: new Date(deliveredAt)});

  expect((await fetchBooking(booking)).timeliness).toBe(expected);
});

it('names a staff member, a removed driver and no actor on the timeline', async () => {
  const booking = await insertBooking();
  const driver = await insertDriver({active: false});
  for (const actorId of [server.admin.id, driver.id, null]) {
    await insertBookingEvents(server.database, {actorId, at: NOW}, [
      {bookingId: booking.id, type: 'edited'},
    ]);
  }

  expect(await fetchEvents(booking)).toMatchObject([
    {actorName: server.admin.name},
    {actorName: driver.name},
    {actorName: null},
  ]);
});

it.each(['', '/events'])('answers 404 at /bookings/{id}%s for an unknown id', async suffix => {
  expect((await server.adminApi.get(`/bookings/${randomUUID()}${suffix}`)).status).toBe(404);
});
