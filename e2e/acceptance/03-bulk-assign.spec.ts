import {range} from 'es-toolkit';
import {pressButton} from '../support/actions';
import {selectAllBookings} from '../support/bookings';
import {expect, test} from '../support/fixtures';
import {createBooking, createDriver, saveCompany} from '../support/records';

test('acceptance check 3: five pending bookings are assigned together', async ({
  api,
  app,
  page,
}) => {
  await saveCompany(api);
  await createDriver(api);
  await Promise.all(range(5).map(() => createBooking(api)));
  await app.signIn();

  await selectAllBookings(page, 5);
  await pressButton(page, 'Assign');
  await page.getByRole('radio', {name: "Jack O'Brien"}).click();
  await pressButton(page, "Assign to Jack O'Brien");

  await expect(page.getByRole('button', {name: /RB-\d+ Assigned/})).toHaveCount(5);
  await expect(page.getByRole('radio', {name: 'Assigned 5'})).toBeVisible();
  await expect(page.getByRole('radio', {name: 'Pending 0'})).toBeVisible();
});
