import {openTab, pressButton} from './support/actions';
import {getBookingCard, startTransit} from './support/bookings';
import {expect, test} from './support/fixtures';
import {createBooking, saveCompany} from './support/records';

test('a failed delivery that is rebooked as COD counts as cash to collect', async ({
  api,
  app,
  page,
}) => {
  await saveCompany(api);
  const {id} = await createBooking(api, {amount: 4500});
  await startTransit(api, id);
  await api.post('/bookings/bulk/status', {
    bookingIds: [id],
    status: 'failed',
    failedReason: 'customer_absent',
  });
  await app.signIn();
  await openTab(page, 'Bookings');
  await getBookingCard(page).click();

  await pressButton(page, 'Book again');
  await pressButton(page, 'Edit payment');
  await page.getByRole('radio', {name: 'COD'}).click();
  await pressButton(page, 'Next: Review');
  await pressButton(page, 'Save booking');
  await expect(page.getByRole('button', {name: 'Update status'})).toBeVisible();
  await app.open();
  await pressButton(page, 'Reports');
  await pressButton(page, /^COD summary/);

  await expect(page.getByRole('button', {name: 'To collect $45', exact: true})).toBeVisible();
});
