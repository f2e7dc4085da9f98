import {openTab, pressButton} from './support/actions';
import {getBookingCard} from './support/bookings';
import {captureSharedFile} from './support/downloads';
import {expect, test} from './support/fixtures';
import {createBooking, createDriver, saveCompany} from './support/records';
import {createRoute, openRoute} from './support/routeRecords';

test('preview and share the shipping labels of a booking', async ({api, app, page}) => {
  await saveCompany(api);
  const items = [{description: 'Carton', qty: 3, weightKg: 10, volumeM3: 0.1}];
  const {ref} = await createBooking(api, {shippingLabel: true, items});
  await app.signIn();
  await openTab(page, 'Bookings');
  await getBookingCard(page, ref).click();

  await pressButton(page, /^Shipping labels/);
  await expect(page.getByRole('document', {name: `Labels for ${ref}`})).toBeVisible();
  const file = await captureSharedFile(page, 'Share');

  expect(file.content.toString().match(/\/Type \/Page\b/g)).toHaveLength(3);
});

test('preview and share a run sheet as a PDF', async ({api, app, page}) => {
  await saveCompany(api);
  await createRoute(api, [await createBooking(api)], {driverId: (await createDriver(api)).id});
  await app.signIn();
  await openRoute(page);

  await pressButton(page, 'Export');
  await pressButton(page, /^PDF/);
  await expect(page.getByRole('document', {name: 'Run sheet'})).toBeVisible();
  const file = await captureSharedFile(page, 'Share');

  expect(file.name).toBe('run-sheet-2027-01-12-Jack-OBrien.pdf');
  expect(file.content.toString()).toMatch(/^%PDF-/);
});
