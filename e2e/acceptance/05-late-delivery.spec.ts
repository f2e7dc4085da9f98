import {
  confirmPickerValue,
  getVisibleText,
  openDrawerEntry,
  openTab,
  pressButton,
} from '../support/actions';
import {getBookingCard, startTransit} from '../support/bookings';
import {expect, test} from '../support/fixtures';
import {createBooking, saveCompany} from '../support/records';

test('acceptance check 5: a delivery at 12:20 in a 10:00–12:00 window is reported late', async ({
  api,
  app,
  page,
  server,
}) => {
  await saveCompany(api);
  const booking = await createBooking(api, {windowStart: '10:00', windowEnd: '12:00'});
  await startTransit(api, booking.id);
  await server.setTime('2027-01-12T12:45:00+11:00');
  await app.signIn();

  await openTab(page, 'Bookings');
  await getBookingCard(page).click();
  await pressButton(page, 'Update status');
  await page.getByRole('dialog').getByRole('radio', {name: 'Delivered'}).click();
  await pressButton(page, /^Delivered at/);
  await confirmPickerValue(page, '12:20');
  await pressButton(page, 'Mark delivered');
  await pressButton(page, 'Confirm');
  await expect(getVisibleText(page, 'Delivered 12:20, 20 min after the window')).toBeVisible();
  await pressButton(page, 'Back');
  await openDrawerEntry(page, 'Reports');
  await pressButton(page, /^Delivery time/);

  await expect(
    page.getByRole('button', {name: "Jack O'Brien, On time 0, Early 0, Late 1"}),
  ).toBeVisible();
});
