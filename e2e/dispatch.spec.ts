import {openTab} from './support/actions';
import {expect, test} from './support/fixtures';

test('the summary is saved for offline use when Dispatch is left before it arrives', async ({
  app,
  page,
}) => {
  await page.route('**/dispatch/summary*', async route => {
    await expect(page.getByRole('heading', {name: 'No bookings for this day'})).toBeVisible();
    await route.continue();
  });
  await app.signIn();

  await openTab(page, 'Bookings');

  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('dispatchSummary');
});
