import {describe, expect, it} from 'vitest';
import {insertBooking, insertDriver} from '../../../test/factories.ts';
import {NOW} from '../../../test/fakeClock.ts';
import {getReport} from '../../../test/reportRequests.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import {bookingEvents} from '../bookings/tables.ts';

setUpTestServer();

describe('driver summary', () => {
  it('gives a driver their finished counts, on-time rate and rating', async () => {
    const {id: driverId} = await insertDriver();
    await insertBooking({driverId, status: 'delivered', feedbackRating: 5});
    await insertBooking({driverId, status: 'delivered', feedbackRating: 2, windowEnd: '10:30'});
    await insertBooking({driverId, status: 'failed'});
    await insertBooking({status: 'pending'});

    expect((await getReport('drivers')).rows).toMatchObject([
      {key: driverId, bookingCount: 3, delivered: 2, failed: 1, onTimeRate: 0.5, rating: 3.5},
    ]);
  });
});

describe('staff report', () => {
  async function insertEvents(
    actorId: string,
    events: Pick<typeof bookingEvents.$inferInsert, 'type' | 'detail'>[],
  ) {
    const booking = await insertBooking();
    await server.database
      .insert(bookingEvents)
      .values(events.map(event => ({...event, bookingId: booking.id, actorId, at: NOW})));
    return booking;
  }

  it('counts a booking once however often one person edits it', async () => {
    await insertEvents(server.dispatcher.id, [
      {type: 'created'},
      {type: 'edited'},
      {type: 'edited'},
    ]);

    expect((await getReport('staff')).rows).toMatchObject([
      {label: server.dispatcher.name, created: 1, edited: 1, assigned: 0},
    ]);
  });

  it('keeps earlier actions when the same person acts on a booking again', async () => {
    const booking = await insertEvents(server.dispatcher.id, [{type: 'created'}]);
    const {id: driverId} = await insertDriver();

    await server.dispatcherApi
      .post('/bookings/bulk/assign')
      .send({bookingIds: [booking.id], driverId});

    expect((await getReport('staff')).totals).toMatchObject({created: 1, assigned: 1});
  });

  it('counts a rescheduled booking on its new date', async () => {
    const booking = await insertEvents(server.dispatcher.id, [{type: 'created'}]);
    const deliveryDate = '2027-03-01';

    await server.dispatcherApi
      .post('/bookings/bulk/reschedule')
      .send({bookingIds: [booking.id], deliveryDate});

    const response = await server.adminApi
      .get('/reports/staff')
      .query({from: deliveryDate, to: deliveryDate});
    expect(response.body.totals.created).toBe(1);
  });

  it('counts each sent SMS, and no failed one', async () => {
    await insertEvents(
      server.admin.id,
      (['sent', 'sent', 'failed'] as const).map(smsStatus => ({type: 'sms', detail: {smsStatus}})),
    );

    expect((await getReport('staff')).totals.smsSent).toBe(2);
  });

  it('counts capacity overrides among the assignments', async () => {
    await insertEvents(server.admin.id, [{type: 'assigned', detail: {overrideCapacity: true}}]);
    await insertEvents(server.admin.id, [{type: 'assigned'}]);

    expect((await getReport('staff')).totals).toMatchObject({assigned: 2, overrides: 1});
  });
});
