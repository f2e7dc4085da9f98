import {openTab} from '../support/actions';
import {expect, test} from '../support/fixtures';

test('acceptance check 1: an empty database shows zeros and no bookings', async ({app, page}) => {
  await app.signIn();

  for (const name of [
    'Today’s bookings, 0',
    'Completed, 0',
    'Drivers online, 0',
    'Vehicles active, 0',
    'Earnings, $0',
  ]) {
    await expect(page.getByRole('button', {name})).toBeVisible();
  }
  await openTab(page, 'Bookings');
  await expect(page.getByRole('heading', {name: 'No bookings for this day'})).toBeVisible();
});
