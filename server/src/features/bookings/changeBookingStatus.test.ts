import {describe, expect, it} from 'vitest';
import {insertBooking, insertVehicle} from '../../../test/factories.ts';
import {NOW} from '../../../test/fakeClock.ts';
import {fetchBooking, fetchEvents, sendBulkAction} from '../../../test/bookingRequests.ts';
import {setUpTestServer} from '../../../test/testServer.ts';
import {BOOKING_STATUSES, FINAL_STATUSES} from './fieldSchemas.ts';

setUpTestServer();

it.each([
  ['pending', 'cancelled'],
  ['assigned', 'pending'],
  ['assigned', 'in_transit'],
  ['assigned', 'cancelled'],
  ['in_transit', 'delivered'],
  ['in_transit', 'failed'],
  ['in_transit', 'cancelled'],
] as const)('moves a booking from %s to %s', async (initialStatus, status) => {
  const booking = await insertBooking({status: initialStatus});

  await sendBulkAction('status', [booking], {status, failedReason: 'refused'});

  expect((await fetchBooking(booking)).status).toBe(status);
});

it.each([
  ['pending', 'pending', 'already_pending'],
  ['pending', 'assigned', 'no_driver'],
  ['pending', 'in_transit', 'no_driver'],
  ['pending', 'delivered', 'no_driver'],
  ['pending', 'failed', 'no_driver'],
  ['assigned', 'assigned', 'already_assigned'],
  ['assigned', 'delivered', 'not_in_transit'],
  ['assigned', 'failed', 'not_in_transit'],
  ['in_transit', 'pending', 'already_in_transit'],
  ['in_transit', 'assigned', 'already_in_transit'],
  ['in_transit', 'in_transit', 'already_in_transit'],
  ...FINAL_STATUSES.flatMap(finalStatus =>
    BOOKING_STATUSES.map(status => [finalStatus, status, `already_${finalStatus}`] as const),
  ),
] as const)('skips a change from %s to %s as %s', async (initialStatus, status, reason) => {
  const booking = await insertBooking({status: initialStatus});

  const response = await sendBulkAction('status', [booking], {status, failedReason: 'refused'});

  expect(response.body.skipped).toEqual([{id: booking.id, reason}]);
  expect((await fetchBooking(booking)).status).toBe(initialStatus);
});

describe('delivered', () => {
  it('defaults deliveredAt to now', async () => {
    const booking = await insertBooking({status: 'in_transit'});

    await sendBulkAction('status', [booking], {status: 'delivered'});

    expect((await fetchBooking(booking)).deliveredAt).toBe(NOW.toISOString());
  });

  it('stores an entered deliveredAt', async () => {
    const booking = await insertBooking({status: 'in_transit'});

    await sendBulkAction('status', [booking], {
      status: 'delivered',
      deliveredAt: '2027-01-12T10:20:00+11:00',
    });

    expect((await fetchBooking(booking)).deliveredAt).toBe('2027-01-11T23:20:00.000Z');
  });

  it('refuses a deliveredAt in the future', async () => {
    const booking = await insertBooking({status: 'in_transit'});

    const response = await sendBulkAction('status', [booking], {
      status: 'delivered',
      deliveredAt: '2027-01-12T11:01:00+11:00',
    });

    expect(response.body.errors).toMatchObject([
      {field: 'deliveredAt', code: 'delivered_at_in_future'},
    ]);
  });
});

describe('failed', () => {
  it('requires a reason', async () => {
    const booking = await insertBooking({status: 'in_transit'});

    const response = await sendBulkAction('status', [booking], {status: 'failed'});

    expect(response.body.errors).toMatchObject([
      {field: 'failedReason', code: 'failed_reason_required'},
    ]);
  });

  it('records the reason and note on the booking and its timeline', async () => {
    const booking = await insertBooking({status: 'in_transit'});
    const failure = {status: 'failed', failedReason: 'no_access', failedNote: 'Gate locked'};

    await sendBulkAction('status', [booking], failure);

    expect(await fetchBooking(booking)).toMatchObject(failure);
    expect(await fetchEvents(booking)).toMatchObject([{type: 'status', detail: failure}]);
  });

  it('ignores a reason that is sent with another status', async () => {
    const booking = await insertBooking();

    await sendBulkAction('status', [booking], {status: 'cancelled', failedReason: 'refused'});

    expect((await fetchBooking(booking)).failedReason).toBeNull();
  });
});

describe('unassign', () => {
  it('clears the driver and the vehicle', async () => {
    const booking = await insertBooking({
      status: 'assigned',
      vehicleId: (await insertVehicle()).id,
    });

    await sendBulkAction('unassign', [booking]);

    expect(await fetchBooking(booking)).toMatchObject({
      status: 'pending',
      driver: null,
      vehicle: null,
    });
  });

  it('names the former driver on the timeline', async () => {
    const booking = await insertBooking({status: 'assigned'});

    await sendBulkAction('unassign', [booking]);

    expect(await fetchEvents(booking)).toMatchObject([
      {type: 'unassigned', detail: {driverName: "Jack O'Brien"}},
    ]);
  });
});
