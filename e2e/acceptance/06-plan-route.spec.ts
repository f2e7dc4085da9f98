import {DEMO_ADDRESSES} from '../../server/dev/demoAddresses';
import {getVisibleText, pressButton} from '../support/actions';
import {selectAllBookings} from '../support/bookings';
import {expect, test} from '../support/fixtures';
import {createBooking, saveCompany} from '../support/records';

test('acceptance check 6: three selected bookings become a route with pins and a distance', async ({
  api,
  app,
  page,
}) => {
  await saveCompany(api);
  for (const dropoff of [DEMO_ADDRESSES.newtown, DEMO_ADDRESSES.glebe, DEMO_ADDRESSES.balmain]) {
    await createBooking(api, {dropoff});
  }
  await app.signIn();

  await selectAllBookings(page, 3);
  await pressButton(page, 'Plan route');

  const pins = page.locator('.leaflet-marker-pane').getByRole('button', {name: /^Stop \d/});
  await expect(pins).toHaveText(['1', '2', '3']);
  await expect(getVisibleText(page, /3 stops · [1-9]\d*\.\d km/)).toBeVisible();
});
