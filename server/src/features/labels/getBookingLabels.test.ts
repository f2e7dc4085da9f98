import {expect, it} from 'vitest';
import {
  buildAddress,
  DEPOT_ADDRESS,
  insertBooking,
  insertCompany,
  insertCustomer,
} from '../../../test/factories.ts';
import {readPdf} from '../../../test/readPdf.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';

setUpTestServer();

const carton = {description: 'Carton', qty: 1, weightKg: 10, volumeM3: 0.1};

async function downloadLabels(overrides: Parameters<typeof insertBooking>[0] = {}) {
  const {id} = await insertBooking({shippingLabel: true, ...overrides});
  const response = await server.dispatcherApi.get(`/bookings/${id}/labels`).responseType('blob');
  return readPdf(response.body);
}

it('prints on 100 × 150 mm pages', async () => {
  expect((await downloadLabels()).pageSizeMm).toEqual([100, 150]);
});

it('prints one numbered label per unit', async () => {
  const {pages} = await downloadLabels({
    items: [
      {...carton, qty: 2},
      {...carton, description: 'Lamp'},
    ],
  });

  expect(pages).toEqual([
    expect.stringMatching(/1 of 3.*Carton/),
    expect.stringMatching(/2 of 3.*Carton/),
    expect.stringMatching(/3 of 3.*Lamp/),
  ]);
});

it.each(["Kate O'Brien", 'Linh Nguyễn', '王芳'])('prints the name %s', async name => {
  const customer = await insertCustomer({name});

  expect((await downloadLabels({customerId: customer.id})).pages[0]).toContain(name);
});

it.each(['3/45 Bourke St', 'Unit 5/88-92 Crown St'])('prints the unit of %s', async street => {
  const {pages} = await downloadLabels({
    dropoffAddress: buildAddress(3, `${street}, Surry Hills NSW 2010`),
  });

  expect(pages[0]).toContain(street);
});

it('addresses a collection to the warehouse', async () => {
  await insertCompany();

  const {pages} = await downloadLabels({
    kind: 'collection',
    pickupAddress: buildAddress(3),
    dropoffAddress: DEPOT_ADDRESS,
  });

  expect(pages[0]).toMatch(/DELIVER TO Harbour City Couriers.*FROM Linh Nguyen/);
});

it('keeps the longest name and address on one label', async () => {
  const customer = await insertCustomer({name: 'W'.repeat(120)});

  const {pages} = await downloadLabels({
    customerId: customer.id,
    dropoffAddress: buildAddress(3, 'Long Road '.repeat(20)),
  });

  expect(pages).toHaveLength(1);
});

it.each([
  ['labels_not_enabled', {shippingLabel: false}],
  ['too_many_labels', {shippingLabel: true, items: [{...carton, qty: 501}]}],
])('refuses with %s', async (expectedCode, overrides) => {
  const {id} = await insertBooking(overrides);

  expect((await server.dispatcherApi.get(`/bookings/${id}/labels`)).body.code).toBe(expectedCode);
});
