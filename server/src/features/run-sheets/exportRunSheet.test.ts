import {range, zipObject} from 'es-toolkit';
import {readSheet} from 'read-excel-file/node';
import {describe, expect, it} from 'vitest';
import {buildAddress, insertBooking, insertCustomer} from '../../../test/factories.ts';
import {readPdf} from '../../../test/readPdf.ts';
import {insertTestRoute} from '../../../test/routeFactories.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';

setUpTestServer();

async function downloadRunSheet(route: {id: string}, format: string): Promise<Buffer> {
  const response = await server.dispatcherApi
    .get(`/routes/${route.id}/export`)
    .query({format})
    .responseType('blob');
  return response.body;
}

describe('Excel', () => {
  async function readRows(route: {id: string}) {
    const [headers, ...rows] = await readSheet(await downloadRunSheet(route, 'xlsx'));
    return rows.map(row => zipObject(headers as string[], row));
  }

  it('has one row per stop in sequence', async () => {
    const olderBooking = await insertBooking();
    const newerBooking = await insertBooking();

    const rows = await readRows(await insertTestRoute([newerBooking, olderBooking]));

    expect(rows).toMatchObject([
      {Stop: 1, Reference: newerBooking.ref},
      {Stop: 2, Reference: olderBooking.ref},
    ]);
  });

  it('types numbers, dates, times and phone numbers', async () => {
    const booking = await insertBooking({paymentType: 'cod', codAmount: 18_050});

    const [row] = await readRows(await insertTestRoute([booking]));

    expect(row).toMatchObject({
      COD: 180.5,
      Date: new Date('2027-01-12'),
      'Window end': new Date('1899-12-30T12:00Z'),
      Phone: '0491 570 006',
    });
  });

  it.each(['=1+1', '@SUM(A1:A2)', '<b>Gate & "dog"</b>'])(
    'keeps the note %s as text',
    async notes => {
      const [row] = await readRows(await insertTestRoute([await insertBooking({notes})]));

      expect(row!.Notes).toBe(notes);
    },
  );

  it('counts the amounts of a booking with two stops once', async () => {
    const booking = await insertBooking({paymentType: 'cod', codAmount: 6400});
    const route = await insertTestRoute([booking], {
      stops: [{bookingId: booking.id, kind: 'pickup'}, {bookingId: booking.id}],
    });

    expect(await readRows(route)).toMatchObject([
      {COD: null, Amount: null},
      {COD: 64, Amount: 45},
    ]);
  });
});

describe('PDF', () => {
  async function readPages(bookings: Parameters<typeof insertTestRoute>[0]) {
    const {pages} = await readPdf(await downloadRunSheet(await insertTestRoute(bookings), 'pdf'));
    return pages;
  }

  it.each(["Kate O'Brien", 'Linh Nguyễn', '王芳'])('prints the name %s', async name => {
    const customer = await insertCustomer({name});

    const [page] = await readPages([await insertBooking({customerId: customer.id})]);

    expect(page).toContain(name);
  });

  it('prints the unit number', async () => {
    const booking = await insertBooking({
      dropoffAddress: buildAddress(3, 'Unit 5/88-92 Crown St, Surry Hills'),
    });

    expect((await readPages([booking]))[0]).toContain('Unit 5/88-92 Crown St');
  });

  it('prints a pickup address that is not on the route', async () => {
    const booking = await insertBooking({useWarehouse: false, pickupAddress: buildAddress(3)});

    expect((await readPages([booking]))[0]).toContain('Pick up from 3 North Street');
  });

  it('repeats the header and numbers every page', async () => {
    const pages = await readPages(await Promise.all(range(12).map(() => insertBooking())));

    expect(pages).toEqual([
      expect.stringMatching(/Customer and address.*Page 1 of 2/),
      expect.stringMatching(/Customer and address.*Page 2 of 2/),
    ]);
  });

  it('prints every item of the largest booking', async () => {
    const items = range(50).map(index => ({
      description: `${'Large crate '.repeat(9)}No${index}`,
      qty: 1,
      weightKg: 1,
      volumeM3: 0.1,
    }));

    const pages = await readPages([await insertBooking({items})]);

    expect(pages.join().match(/No\d+/g)).toHaveLength(50);
  });
});

it('refuses an unknown format', async () => {
  const route = await insertTestRoute([await insertBooking()]);

  const response = await server.dispatcherApi.get(`/routes/${route.id}/export?format=csv`);

  expect(response.body.errors).toMatchObject([{field: 'format'}]);
});
