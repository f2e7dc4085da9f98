import {getVisibleText, openTab} from './support/actions';
import {expect, test} from './support/fixtures';
import {createBooking, saveCompany} from './support/records';

const OFFLINE_BANNER = /^Offline, last updated 10:4\d$/;

test.beforeEach(async ({api, app, page}) => {
  await saveCompany(api);
  await createBooking(api, {customerName: 'Grace Wu'});
  await app.signIn();
  await openTab(page, 'Bookings');
  await expect(getVisibleText(page, 'Grace Wu')).toBeVisible();
});

test('a cold start without the server shows the cached day', async ({page, server}) => {
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('pageParams');
  await page.route(`${server.url}/**`, route => route.abort());
  await page.routeWebSocket(/\/ws$/, socket => socket.close());

  await page.reload();

  await expect(page.getByRole('button', {name: 'Today’s bookings, 1'})).toBeVisible();
  await expect(getVisibleText(page, OFFLINE_BANNER)).toBeVisible();
  await openTab(page, 'Bookings');
  await expect(getVisibleText(page, 'Grace Wu')).toBeVisible();
});

test('a booking made while the phone was offline appears on reconnect', async ({
  api,
  context,
  page,
}) => {
  await context.setOffline(true);
  await expect(getVisibleText(page, OFFLINE_BANNER)).toBeVisible();
  await createBooking(api, {customerName: 'Amira Haddad'});

  await context.setOffline(false);

  await expect(getVisibleText(page, 'Amira Haddad')).toBeVisible();
  await expect(getVisibleText(page, OFFLINE_BANNER)).toHaveCount(0);
});
