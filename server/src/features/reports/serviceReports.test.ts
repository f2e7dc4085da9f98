import {describe, expect, it} from 'vitest';
import {insertBooking, insertDriver} from '../../../test/factories.ts';
import {getReport} from '../../../test/reportRequests.ts';
import {setUpTestServer} from '../../../test/testServer.ts';

setUpTestServer();

describe('delivery time', () => {
  it.each([
    ['2027-01-12T09:59+11:00', 'early'],
    ['2027-01-12T10:00+11:00', 'onTime'],
    ['2027-01-12T12:00+11:00', 'onTime'],
    ['2027-01-12T12:01+11:00', 'late'],
    ['2027-04-04T12:00+10:00', 'onTime'],
    ['2027-04-04T09:59+10:00', 'early'],
    ['2027-10-03T10:00+11:00', 'onTime'],
    ['2027-10-03T12:01+11:00', 'late'],
  ])('counts a 10:00–12:00 booking delivered at %s as %s', async (instant, expectedClass) => {
    const deliveryDate = instant.slice(0, 10);
    await insertBooking({status: 'delivered', deliveryDate, deliveredAt: new Date(instant)});

    expect((await getReport('delivery-time', deliveryDate)).totals).toEqual({
      early: 0,
      onTime: 0,
      late: 0,
      [expectedClass]: 1,
    });
  });

  it('counts a delivery after Sydney midnight as late on its booked day', async () => {
    await insertBooking({
      status: 'delivered',
      deliveryDate: '2027-01-11',
      deliveredAt: new Date('2027-01-12T00:10+11:00'),
    });

    expect((await getReport('delivery-time', '2027-01-11', '2027-01-12')).days).toMatchObject([
      {late: 1},
      {late: 0},
    ]);
  });
});

describe('failed by reason', () => {
  it('gives each reason its count and share, most common first', async () => {
    for (const failedReason of ['refused', 'damaged', 'damaged', 'damaged'] as const) {
      await insertBooking({status: 'failed', failedReason});
    }

    expect((await getReport('failed-by-reason')).rows).toMatchObject([
      {key: 'damaged', failed: 3, share: 0.75},
      {key: 'refused', failed: 1, share: 0.25},
    ]);
  });
});

describe('failed by driver', () => {
  it('rates failures against delivered and failed bookings only', async () => {
    const {id: driverId} = await insertDriver();
    for (const status of ['failed', 'delivered', 'assigned', 'cancelled'] as const) {
      await insertBooking({driverId, status});
    }

    expect((await getReport('failed-by-driver')).rows).toMatchObject([
      {key: driverId, failed: 1, failureRate: 0.5},
    ]);
  });

  it('names the most common reason', async () => {
    const {id: driverId} = await insertDriver();
    for (const failedReason of ['refused', 'no_access', 'no_access'] as const) {
      await insertBooking({driverId, status: 'failed', failedReason});
    }

    expect((await getReport('failed-by-driver')).rows).toMatchObject([{mainReason: 'no_access'}]);
  });
});

describe('customer feedback', () => {
  async function insertRatings(ratings: (number | null)[]) {
    for (const feedbackRating of ratings) {
      await insertBooking({status: 'delivered', feedbackRating});
    }
  }

  it('averages the rated bookings only', async () => {
    await insertRatings([5, 2, null]);

    expect((await getReport('feedback')).totals).toEqual({ratingCount: 2, meanRating: 3.5});
  });

  it('counts every rating from 5 down to 1', async () => {
    await insertRatings([5, 5, 2]);

    expect((await getReport('feedback')).rows).toMatchObject(
      [2, 0, 0, 1, 0].map(ratingCount => ({ratingCount})),
    );
  });

  it('lists the lowest-rated booking first', async () => {
    await insertRatings([4, 1, 3]);

    expect((await getReport('feedback')).lowestRated).toMatchObject([
      {rating: 1},
      {rating: 3},
      {rating: 4},
    ]);
  });
});
