import {TEST_LOGINS} from '../server/dev/testLogins';
import {confirmPickerValue, getVisibleText, openTab, pressButton} from './support/actions';
import {createApiClient} from './support/apiClient';
import {getBookingCard, startTransit} from './support/bookings';
import {expect, test} from './support/fixtures';
import {createBooking, createDriver, createVehicle, saveCompany} from './support/records';

test.beforeEach(({api}) => saveCompany(api));

test('a booking cancelled by a second client updates the list unprompted', async ({
  api,
  app,
  page,
  server,
}) => {
  const booking = await createBooking(api);
  const secondClient = await createApiClient(server.url, TEST_LOGINS.admin.email);
  await app.signIn();
  await openTab(page, 'Bookings');
  await expect(getBookingCard(page)).toContainText('Pending');

  await secondClient.post('/bookings/bulk/status', {bookingIds: [booking.id], status: 'cancelled'});

  await expect(getBookingCard(page)).toContainText('Cancelled');
  await expect(page.getByRole('radio', {name: 'Pending 0'})).toBeVisible();
});

test('an overridden capacity warning is recorded on the timeline', async ({api, app, page}) => {
  await createVehicle(api, {driverId: (await createDriver(api)).id});
  await createBooking(api, {
    items: [{description: 'House lot', qty: 1, weightKg: 900, volumeM3: 21.4}],
  });
  await app.signIn();
  await openTab(page, 'Bookings');
  await getBookingCard(page).click();

  await pressButton(page, 'Assign');
  await page.getByRole('radio', {name: "Jack O'Brien"}).click();
  await expect(page.getByRole('dialog')).toContainText('CX81LM would be 3.4 m³ over capacity');
  await pressButton(page, 'Assign anyway');

  await expect(getVisibleText(page, 'Capacity warning overridden')).toBeVisible();
});

test('a delivery is recorded with the time that the driver reported', async ({api, app, page}) => {
  const booking = await createBooking(api, {windowStart: '08:00', windowEnd: '10:00'});
  await startTransit(api, booking.id);
  await app.signIn();
  await openTab(page, 'Bookings');
  await getBookingCard(page).click();

  await pressButton(page, 'Update status');
  await page.getByRole('radio', {name: 'Delivered'}).click();
  await pressButton(page, /^Delivered at/);
  await confirmPickerValue(page, '10:20');
  await pressButton(page, 'Mark delivered');
  await pressButton(page, 'Confirm');

  await expect(getVisibleText(page, 'Delivered 10:20, 20 min after the window')).toBeVisible();
});

test("a caller's booking on another day is found by phone number and deleted", async ({
  api,
  app,
  page,
}) => {
  const booking = await createBooking(api, {deliveryDate: '2027-02-03'});
  await app.signIn();
  await openTab(page, 'Bookings');
  await expect(getVisibleText(page, 'No bookings for this day')).toBeVisible();

  await pressButton(page, 'Search bookings');
  await page.getByRole('searchbox').fill('0491-570-006');
  await expect(getBookingCard(page)).toContainText('Wed 3 Feb');
  await getBookingCard(page).click();
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete');
  await pressButton(page.getByRole('dialog', {name: `Delete ${booking.ref}?`}), 'Delete');

  await expect(getVisibleText(page, 'Nothing matches')).toBeVisible();
});

test('a failure note survives dismissing its sheet by accident', async ({api, app, page}) => {
  await startTransit(api, (await createBooking(api)).id);
  await app.signIn();
  await openTab(page, 'Bookings');
  await getBookingCard(page).click();
  await pressButton(page, 'Update status');
  await page.getByRole('radio', {name: 'Failed'}).click();
  await page.getByRole('textbox', {name: 'Note (optional)'}).fill('Gate locked');

  await page.getByRole('button', {name: 'Dismiss'}).click({position: {x: 20, y: 20}});
  await pressButton(page, 'Keep editing');

  await expect(page.getByRole('textbox', {name: 'Note (optional)'})).toHaveValue('Gate locked');
});
