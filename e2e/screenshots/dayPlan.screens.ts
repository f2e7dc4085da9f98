import {openTab, pressButton} from '../support/actions';
import {getBookingCard} from '../support/bookings';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';

test('plan the day', async ({app, page}) => {
  await app.signIn();
  await openTab(page, 'Routes');
  await page.getByRole('radio', {name: 'Wednesday 13 January'}).click();
  await pressButton(page, 'Plan the day');
  await captureScreen(page, 'day-plan-vehicles');

  await page.route(/day-plans\/\w{8}-/, route =>
    route.fulfill({json: {status: 'running', progress: 0.6}}),
  );
  await pressButton(page, /^Plan with/);
  await captureScreen(page, 'day-plan-progress');
  await pressButton(page, 'Cancel');
  await page.unrouteAll();

  await pressButton(page, 'Clear');
  for (const index of [0, 1]) {
    await page.getByRole('checkbox').nth(index).click();
  }
  await pressButton(page, /^Plan with/);
  await expect(page.getByText('Bookings planned')).toBeVisible({timeout: 120_000});
  await captureScreen(page, 'day-plan-preview');

  await page
    .getByRole('button', {name: /% full/})
    .first()
    .click();
  await captureScreen(page, 'day-plan-stops');
  await page.getByRole('button', {name: 'Dismiss'}).click({position: {x: 100, y: 10}});
  await pressButton(page, 'View');
  await captureScreen(page, 'day-plan-unplanned');
});

test('add to route', async ({app, page}) => {
  await app.signIn();
  await openTab(page, 'Bookings');
  await page.getByRole('radio', {name: /^Pending/}).click();
  await expect(getBookingCard(page)).toContainText('Pending');
  await getBookingCard(page).click();
  await pressButton(page, /^Add to route/);
  await captureScreen(page, 'add-to-route');
});
