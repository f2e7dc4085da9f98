import readExcelFile from 'read-excel-file/node';
import {expect, it} from 'vitest';
import {insertBooking, insertDriver} from '../../../test/factories.ts';
import {TODAY} from '../../../test/fakeClock.ts';
import {getReport} from '../../../test/reportRequests.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';

setUpTestServer();

const OPERATIONAL_REPORTS = [
  'cod',
  'daily',
  'bookings',
  'drivers',
  'failed-by-reason',
  'failed-by-driver',
  'delivery-time',
  'feedback',
  'capacity',
];
const range = {from: TODAY, to: TODAY};

async function exportReport(name: string, api = server.adminApi) {
  const response = await api
    .get(`/reports/${name}/export`)
    .query(range)
    .responseType('blob')
    .expect(200);
  return readExcelFile(response.body);
}

it.each([...OPERATIONAL_REPORTS, 'staff'])(
  'gives %s only zero or unknown totals without bookings',
  async name => {
    const {totals} = await getReport(name);

    expect(Object.values(totals).filter(Boolean)).toEqual([]);
  },
);

it.each(OPERATIONAL_REPORTS)('gives a dispatcher no earnings in %s or its export', async name => {
  await insertBooking({status: 'delivered', amount: 9_876_543});

  const {text} = await server.dispatcherApi.get(`/reports/${name}`).query(range).expect(200);
  const sheets = await exportReport(name, server.dispatcherApi);

  expect(text + JSON.stringify(sheets)).not.toMatch(/earnings|98765\.?43/i);
});

it.each(['/reports/staff', '/reports/staff/export'])('refuses %s to a dispatcher', async path => {
  expect((await server.dispatcherApi.get(path).query(range)).status).toBe(403);
});

it('accepts a range of 366 days', async () => {
  expect((await getReport('daily', '2026-01-12', TODAY)).rows).toHaveLength(366);
});

it.each([
  ['2026-01-11', 'range_too_long'],
  ['2027-01-13', 'range_reversed'],
])('refuses a range from %s to today as %s', async (from, code) => {
  const {body} = await server.adminApi.get('/reports/daily').query({from, to: TODAY});

  expect(body.errors).toMatchObject([{field: 'to', code}]);
});

it('exports amounts as dollars and a name like a formula as text', async () => {
  const driver = await insertDriver({name: '=1+1'});
  await insertBooking({
    status: 'delivered',
    driverId: driver.id,
    paymentType: 'cod',
    codAmount: 12_050,
  });

  const [sheet] = await exportReport('cod');

  expect(sheet?.data).toEqual([
    ['Driver', 'Bookings', 'Collected', 'Still to collect', 'Lost to failures'],
    ['=1+1', 1, 120.5, 0, 0],
  ]);
});

it.each([
  ['bookings', 'bookingCount', {}],
  [
    'cod',
    'bookingCount',
    {paymentType: 'cod', status: 'pending,assigned,in_transit,delivered,failed'},
  ],
  ['failed-by-reason', 'failed', {status: 'failed'}],
  ['delivery-time', 'onTime', {timeliness: 'on_time'}],
])('gives %s a total %s equal to its booking list', async (name, measure, filters) => {
  for (const status of ['pending', 'delivered', 'failed', 'cancelled'] as const) {
    await insertBooking({status});
    await insertBooking({status, paymentType: 'cod', codAmount: 100});
    await insertBooking({status, deliveryDate: '2027-01-11'});
  }

  const list = await server.adminApi.get('/bookings').query({...range, ...filters});

  expect(list.body.items).toHaveLength((await getReport(name)).totals[measure]);
});
