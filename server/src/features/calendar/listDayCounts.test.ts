import {expect, it} from 'vitest';
import {insertBooking} from '../../../test/factories.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';

setUpTestServer();

it('lists every day of the month, and no other', async () => {
  const {body} = await server.dispatcherApi.get('/calendar?month=2027-02');

  expect(body.items).toHaveLength(28);
});

it('counts a day by kind and by status, including cancelled bookings', async () => {
  await insertBooking({deliveryDate: '2027-01-31', status: 'delivered'});
  await insertBooking({deliveryDate: '2027-01-31', status: 'cancelled'});
  await insertBooking({deliveryDate: '2027-01-31', kind: 'collection'});

  const {body} = await server.dispatcherApi.get('/calendar?month=2027-01');

  expect(body.items.at(-1)).toEqual({
    date: '2027-01-31',
    bookingCount: 3,
    deliveryCount: 2,
    collectionCount: 1,
    statusCounts: {pending: 1, assigned: 0, in_transit: 0, delivered: 1, failed: 0, cancelled: 1},
  });
});

it('refuses an impossible month', async () => {
  expect((await server.dispatcherApi.get('/calendar?month=2027-13')).status).toBe(422);
});
