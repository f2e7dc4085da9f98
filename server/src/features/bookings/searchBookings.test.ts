import {eq, sql} from 'drizzle-orm';
import {range} from 'es-toolkit';
import {expect, it} from 'vitest';
import {fetchBookingIds, fetchBookingPage} from '../../../test/bookingRequests.ts';
import {buildAddress, insertBooking, insertCustomer} from '../../../test/factories.ts';
import {TODAY} from '../../../test/fakeClock.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import {customers} from '../customers/tables.ts';
import {bookings} from './tables.ts';

setUpTestServer();

it.each([
  ['reference', ['RB-77482', 'rb77482', 'rb 77482', '77482', '#77482']],
  ['customer name', ['nguyen', 'NGUYỄN', "o'brien", 'O’Brien', 'obrien thu', '王芳']],
  ['contact', ['priya', '5550 9876', '(02) 5550 9876']],
  [
    'phone number',
    ['0491 570 313', '0491-570-313', '+61 (0)491 570 313', '61491570313', '570 313'],
  ],
  ['address', ['3/45 Crown St', '45 crown street, surry hills', 'crown nguyen', 'Surry']],
])('finds a booking on any date by its %s', async (_field, queries) => {
  const customer = await insertCustomer({name: "Thu Nguyễn-O'Brien 王芳", phone: '+61491570313'});
  const booking = await insertBooking({
    ref: 'RB-77482',
    customerId: customer.id,
    contactName: 'Priya',
    contactPhone: '+61255509876',
    dropoffAddress: buildAddress(3, '3/45 Crown Street, Surry Hills NSW 2010'),
    deliveryDate: '2025-06-01',
  });
  await insertBooking({customerId: (await insertCustomer({name: 'Grace Wu'})).id});

  for (const q of queries) {
    expect(await fetchBookingIds({q}), q).toEqual([booking.id]);
  }
});

it('finds an abbreviated street type', async () => {
  const booking = await insertBooking({
    dropoffAddress: buildAddress(3, '17 Glebe Point Road, Glebe NSW 2037'),
  });

  expect(await fetchBookingIds({q: '17 Glebe Pt Rd'})).toEqual([booking.id]);
});

it('finds the references that start with one digit, newest first', async () => {
  const older = await insertBooking({ref: 'RB-79000', deliveryDate: '2027-01-01'});
  const newer = await insertBooking({ref: 'RB-70001', deliveryDate: '2027-01-02'});
  await insertBooking({ref: 'RB-17777'});

  expect(await fetchBookingIds({q: 'RB-7'})).toEqual([newer.id, older.id]);
});

it.each(['45 Crown Avenue', '45 Crown Street, Surry Hills VIC', '45 Crown Street, Surry Downs'])(
  'requires every word of "%s"',
  async q => {
    await insertBooking({dropoffAddress: buildAddress(3, '45 Crown Street, Surry Hills NSW 2010')});

    expect(await fetchBookingIds({q})).toEqual([]);
  },
);

it("finds only one driver's matches", async () => {
  const booking = await insertBooking({status: 'assigned'});
  await insertBooking({status: 'assigned'});

  expect(await fetchBookingIds({q: 'linh', driverId: booking.driverId})).toEqual([booking.id]);
});

it('matches a street number in full', async () => {
  const booking = await insertBooking({dropoffAddress: buildAddress(4)});
  await insertBooking({dropoffAddress: buildAddress(14)});
  await insertBooking({dropoffAddress: buildAddress(41)});

  expect(await fetchBookingIds({q: '4 North St'})).toEqual([booking.id]);
});

it('does not match the end of a longer street number', async () => {
  const booking = await insertBooking({dropoffAddress: buildAddress(45)});
  await insertBooking({dropoffAddress: buildAddress(145)});

  expect(await fetchBookingIds({q: '45 North St'})).toEqual([booking.id]);
});

it('does not match the warehouse address', async () => {
  await insertBooking({useWarehouse: true});

  expect(await fetchBookingIds({q: 'Alexandria'})).toEqual([]);
});

it.each(['%', '_', 'L_nh', 'L%n', '\\'])('does not treat %s as a pattern', async q => {
  await insertBooking();

  expect(await fetchBookingIds({q})).toEqual([]);
});

it("follows a change of the customer's name", async () => {
  const booking = await insertBooking();

  await server.database
    .update(customers)
    .set({name: 'Banksia Books'})
    .where(eq(customers.id, booking.customerId));

  expect(await fetchBookingIds({q: 'banksia'})).toEqual([booking.id]);
  expect(await fetchBookingIds({q: 'linh'})).toEqual([]);
});

it('follows a change of address', async () => {
  const booking = await insertBooking();

  await server.database.update(bookings).set({dropoffAddress: buildAddress(3, '9 Queen Street')});

  expect(await fetchBookingIds({q: 'queen'})).toEqual([booking.id]);
});

it('pages through the matches with the newest first', async () => {
  const matches = await Promise.all(
    range(5).map(index => insertBooking({deliveryDate: `2027-01-0${9 - index}`})),
  );

  expect(await fetchBookingIds({q: 'linh', limit: 2})).toEqual(matches.map(match => match.id));
});

it.each([{date: TODAY, limit: 1}, {limit: 3}])(
  'counts the matches of every status with %o',
  async query => {
    for (const status of ['pending', 'pending', 'delivered'] as const) {
      await insertBooking({status});
    }
    await insertBooking({customerId: (await insertCustomer({name: 'Grace Wu'})).id});

    const page = await fetchBookingPage({q: 'linh', status: 'pending', ...query});

    expect(page.statusCounts).toMatchObject({pending: 2, delivered: 1});
  },
);

it('omits the counts when the matches of all dates exceed one page', async () => {
  await insertBooking({status: 'pending'});
  await insertBooking({status: 'delivered'});

  const page = await fetchBookingPage({q: 'linh', status: 'pending', limit: 1});

  expect(page).not.toHaveProperty('statusCounts');
});

it.each(['linh', 'RB-7'])('searches one date for "%s", in window order', async q => {
  const later = await insertBooking({ref: 'RB-70001', windowStart: '14:00', windowEnd: '16:00'});
  const earlier = await insertBooking({ref: 'RB-70002', windowStart: '08:00', windowEnd: '10:00'});
  await insertBooking({ref: 'RB-70003', deliveryDate: '2027-02-01'});

  expect(await fetchBookingIds({q, date: TODAY, limit: 1})).toEqual([earlier.id, later.id]);
});

it.each([undefined, TODAY])('matches a reference with no other text, with date %s', async date => {
  await insertBooking({contactName: 'Barb', dropoffAddress: buildAddress(3, '70 King Street')});

  expect(await fetchBookingIds({q: 'RB-70', date})).toEqual([]);
});

it('searches a range of dates', async () => {
  const dates = ['2026-11-30', '2026-12-01', '2026-12-31', '2027-01-01'];
  const [, first, last] = await Promise.all(
    dates.map(deliveryDate => insertBooking({deliveryDate})),
  );

  const ids = await fetchBookingIds({q: 'linh', from: '2026-12-01', to: '2026-12-31'});

  expect(ids).toEqual([last!.id, first!.id]);
});

async function insertCopies(booking: {id: string}, copyCount: number) {
  const columns = sql`kind, customer_id, pickup_address, dropoff_address, job_type, items,
    payment_type, amount, status, delivery_date, window_start, window_end`;
  await server.database.execute(sql`
    insert into bookings (${columns})
    select ${columns} from bookings, generate_series(1, ${copyCount}) where id = ${booking.id}`);
  await server.database.execute(sql`analyze booking_search`);
}

it.each([1, 2, 3, 4, 5, 50])(
  'pages through matches that 5,000 other bookings separate, with limit %i',
  async limit => {
    const customer = await insertCustomer({name: 'Grace Wu'});
    await insertCopies(
      await insertBooking({customerId: customer.id, deliveryDate: '2027-01-15'}),
      5000,
    );
    const dates = [
      '2030-06-01',
      '2027-02-01',
      '2027-01-31',
      '2027-01-01',
      '2026-12-31',
      '2026-10-01',
      '2026-09-30',
      '2024-01-01',
    ];
    const matches = await Promise.all(dates.map(deliveryDate => insertBooking({deliveryDate})));

    expect(await fetchBookingIds({q: 'linh', limit})).toEqual(matches.map(match => match.id));
  },
);

it.each([
  ['Nguyenovich', {contactName: 'Nguyenovich'}, {contactName: 'Tranenovich'}],
  ['0491 573 846', {contactPhone: '+61491573846'}, {contactPhone: '+61255573846'}],
])('requires the common letters or digits of "%s"', async (q, match, nearMatch) => {
  await insertCopies(await insertBooking(), 100);
  const booking = await insertBooking(match);
  await insertBooking(nearMatch);

  expect(await fetchBookingIds({q})).toEqual([booking.id]);
});

it('pages through a term with 2,500 matches', async () => {
  await insertCopies(await insertBooking(), 2499);

  const ids = await fetchBookingIds({q: 'linh', limit: 200});

  const dayIds = await fetchBookingIds({date: TODAY, limit: 200});
  expect(ids).toEqual(dayIds.toReversed());
});

it('lists the one cancelled booking of a common term', async () => {
  const cancelled = await insertBooking({deliveryDate: '2025-01-01', status: 'cancelled'});
  await insertCopies(await insertBooking(), 2499);

  expect(await fetchBookingIds({q: 'linh', status: 'cancelled'})).toEqual([cancelled.id]);
});
