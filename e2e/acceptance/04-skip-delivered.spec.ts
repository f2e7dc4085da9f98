import {pressButton} from '../support/actions';
import {selectAllBookings, startTransit} from '../support/bookings';
import {expect, test} from '../support/fixtures';
import {createBooking, saveCompany} from '../support/records';

test('acceptance check 4: a bulk change to pending skips a delivered booking', async ({
  api,
  app,
  page,
}) => {
  await saveCompany(api);
  const booking = await createBooking(api);
  await startTransit(api, booking.id);
  await api.post('/bookings/bulk/status', {bookingIds: [booking.id], status: 'delivered'});
  await app.signIn();

  await selectAllBookings(page, 1);
  await pressButton(page, 'Status');
  await page.getByRole('dialog').getByRole('radio', {name: 'Pending'}).click();
  await pressButton(page, 'Mark pending');

  await expect(
    page.getByRole('dialog', {name: '0 updated, 1 skipped: already delivered'}),
  ).toContainText(booking.ref);
  expect(await api.get(`/bookings/${booking.id}`)).toMatchObject({status: 'delivered'});
});
