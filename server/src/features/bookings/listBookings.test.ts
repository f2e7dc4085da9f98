import {expect, it} from 'vitest';
import {fetchBookingIds, fetchBookingPage, sendBulkAction} from '../../../test/bookingRequests.ts';
import {insertBooking, insertVehicle} from '../../../test/factories.ts';
import {TODAY} from '../../../test/fakeClock.ts';
import {insertTestRoute} from '../../../test/routeFactories.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';

setUpTestServer();

it('pages through one day in window order, then by reference', async () => {
  const second = await insertBooking();
  const third = await insertBooking();
  const first = await insertBooking({windowStart: '08:00'});
  await insertBooking({deliveryDate: '2027-01-13'});

  expect(await fetchBookingIds({date: TODAY, limit: 1})).toEqual([first.id, second.id, third.id]);
});

it('pages through a date range with the newest first', async () => {
  const dates = ['2027-01-09', '2027-01-10', '2027-01-11', '2027-01-12'];
  const bookings = await Promise.all(dates.map(deliveryDate => insertBooking({deliveryDate})));

  const ids = await fetchBookingIds({from: '2027-01-10', to: '2027-01-11', limit: 1});

  expect(ids).toEqual([bookings[2]!.id, bookings[1]!.id]);
});

it.each([
  [{status: ['failed', 'cancelled']}, {status: 'cancelled'}],
  [{paymentType: 'account'}, {paymentType: 'account'}],
  [{jobType: ['pallet', 'removal']}, {jobType: 'pallet'}],
  [{kind: 'collection'}, {kind: 'collection'}],
  [{failedReason: 'damaged'}, {status: 'failed', failedReason: 'damaged'}],
  [{timeliness: 'on_time'}, {status: 'delivered'}],
  [{feedbackRating: 4}, {status: 'delivered', feedbackRating: 4}],
] as const)('filters by %j', async (filter, values) => {
  const booking = await insertBooking(values);
  await insertBooking();

  expect(await fetchBookingIds(filter)).toEqual([booking.id]);
});

it.each(['driverId', 'vehicleId', 'customerId'] as const)('filters by %s', async field => {
  const booking = await insertBooking({status: 'assigned', vehicleId: (await insertVehicle()).id});
  await insertBooking({status: 'assigned'});

  expect(await fetchBookingIds({[field]: booking[field]})).toEqual([booking.id]);
});

it('filters by whether a booking is on a route', async () => {
  const routed = await insertBooking();
  const unrouted = await insertBooking();
  await insertTestRoute([routed]);

  expect(await fetchBookingIds({isUnrouted: true})).toEqual([unrouted.id]);
  expect(await fetchBookingIds({isUnrouted: false})).toEqual([routed.id]);
});

it("filters by an actor's events", async () => {
  const rescheduled = await insertBooking();
  await sendBulkAction('reschedule', [rescheduled], {deliveryDate: '2027-01-13'});
  await sendBulkAction('status', [await insertBooking()], {status: 'cancelled'});

  expect(await fetchBookingIds({actorId: server.dispatcher.id, eventType: 'rescheduled'})).toEqual([
    rescheduled.id,
  ]);
  expect(await fetchBookingIds({actorId: server.admin.id})).toEqual([]);
});

it('counts statuses under every filter except status', async () => {
  await insertBooking({jobType: 'pallet'});
  await insertBooking({jobType: 'pallet', status: 'delivered'});
  await insertBooking({jobType: 'parcel'});

  const page = await fetchBookingPage({date: TODAY, jobType: 'pallet', status: 'pending'});

  expect(page.statusCounts).toEqual({
    pending: 1,
    assigned: 0,
    in_transit: 0,
    delivered: 1,
    failed: 0,
    cancelled: 0,
  });
});

it.each([{cursor: 'abc'}, {date: '2027-02-30'}, {status: 'lost'}, {driverId: '7'}])(
  'refuses %j',
  async query => {
    expect((await server.dispatcherApi.get('/bookings').query(query)).status).toBe(422);
  },
);
