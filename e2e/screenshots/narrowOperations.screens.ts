import {DEMO_ADDRESSES} from '../../server/dev/demoAddresses';
import {getVisibleText, openTab, pressButton} from '../support/actions';
import type {ApiClient} from '../support/apiClient';
import {getBookingCard} from '../support/bookings';
import {captureScreen} from '../support/captureScreen';
import {createDriverApp, openThread} from '../support/chat';
import {expect, test} from '../support/fixtures';
import {createBooking, createDriver, createVehicle, saveCompany} from '../support/records';
import {createRoute, openStopMenu} from '../support/routeRecords';
import {issueTrackerToken, sendPosition} from '../support/tracking';

const DRIVER_NAME = 'Maximilian Alexander Featherstonehaugh-Papadopoulos the Third';
const CUSTOMER_NAME = 'Wattle & Oak Interiors and Commercial Furniture Warehouse Co';
const {newtown, glebe, balmain, northSydney, mosman, bondi, randwick} = DEMO_ADDRESSES;

test.use({dataSet: 'empty', viewport: {width: 320, height: 640}});
test.beforeEach(({api}) => saveCompany(api));

async function createBookings(api: ApiClient, overrides = {}) {
  const bookings = [];
  for (const dropoff of [newtown, glebe, balmain, northSydney, mosman, bondi, randwick]) {
    bookings.push(
      await createBooking(api, {
        customerName: CUSTOMER_NAME,
        dropoff,
        amount: 165_050,
        ...overrides,
      }),
    );
  }
  return bookings;
}

test('a late van on a small phone', async ({api, app, page, server}) => {
  const driverApp = await createDriverApp(api, server.url, {name: DRIVER_NAME});
  const vehicle = await createVehicle(api, {driverId: driverApp.id});
  const bookings = await createBookings(api, {windowStart: '10:00', windowEnd: '11:45'});
  await createRoute(api, bookings, {driverId: driverApp.id, startTime: '10:00'});
  await sendPosition(server.url, await issueTrackerToken(api, vehicle.id), newtown);
  await driverApp.sendMessage('The dock is closed and security wants the paperwork.');
  await app.signIn();

  await pressButton(page, /^\d running late/);
  await captureScreen(page, 'narrow-attention');
  await page.getByRole('button', {name: 'Open route'}).first().click();
  await expect(page.getByRole('button', {name: /^\d Wattle.*late$/}).first()).toBeAttached();
  await expect(page.locator('[role=button][aria-selected=true]')).toBeInViewport();
  await captureScreen(page, 'narrow-route-editor');
  await openStopMenu(page, 7);
  await captureScreen(page, 'narrow-route-stop-menu');
  await pressButton(page, 'Send SMS');
  await expect(page.getByRole('button', {name: 'Send 1 message'})).toBeVisible();
  await captureScreen(page, 'narrow-sms');
  await pressButton(page, 'Send 1 message');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await openTab(page, 'Routes');
  await captureScreen(page, 'narrow-routes');
  await openTab(page, 'Vehicles');
  await captureScreen(page, 'narrow-vehicles');
  await pressButton(page, /^CX81LM/);
  await captureScreen(page, 'narrow-vehicle-detail');
  await pressButton(page, 'Back');
  await openTab(page, 'Inbox');
  await captureScreen(page, 'narrow-inbox');
  await openThread(page, /^Maximilian/);
  await captureScreen(page, 'narrow-thread');
});

test('planning on a small phone', async ({api, app, page}) => {
  const driver = await createDriver(api, {name: DRIVER_NAME});
  await createVehicle(api, {driverId: driver.id, maxStops: 6});
  await createBookings(api);
  await app.signIn();
  await openTab(page, 'Routes');

  await pressButton(page, 'Plan the day');
  await captureScreen(page, 'narrow-day-plan-vehicles');
  await pressButton(page, /^Plan with/);
  await expect(getVisibleText(page, 'Bookings planned')).toBeVisible({timeout: 120_000});
  await captureScreen(page, 'narrow-day-plan-preview');
  await pressButton(page, /% full/);
  await captureScreen(page, 'narrow-day-plan-stops');
  await page.getByRole('button', {name: 'Dismiss'}).click({position: {x: 100, y: 10}});
  await pressButton(page, 'Create 1 route');

  await openTab(page, 'Bookings');
  await page.getByRole('radio', {name: /^Pending/}).click();
  await expect(getBookingCard(page)).toContainText('Pending');
  await getBookingCard(page).click();
  await pressButton(page, /^Add to route/);
  await captureScreen(page, 'narrow-add-to-route');
});
