import {DEMO_ADDRESSES} from '../server/dev/demoAddresses';
import {TODAY} from '../server/dev/e2e-host/startTime';
import {getVisibleText, openTab, pressButton} from './support/actions';
import {getBookingCard} from './support/bookings';
import {expect, test} from './support/fixtures';
import {createBooking, createDriver, createVehicle, saveCompany} from './support/records';

const {glebe, newtown, bondi, randwick, balmain} = DEMO_ADDRESSES;

test.beforeEach(async ({api}) => {
  await saveCompany(api);
  for (const [name, rego] of [
    ['Mia Thompson', 'DK42QP'],
    ['Luca Romano', 'EB07TR'],
  ]) {
    await createVehicle(api, {rego, maxStops: 2, driverId: (await createDriver(api, {name})).id});
  }
});

test('a dispatcher plans the day, reviews it and creates the routes', async ({api, app, page}) => {
  for (const dropoff of [glebe, newtown, bondi, randwick]) {
    await createBooking(api, {dropoff});
  }
  await createBooking(api, {items: [{description: 'House', qty: 1, weightKg: 900, volumeM3: 34}]});
  await app.signIn();
  await openTab(page, 'Routes');

  await pressButton(page, 'Plan the day');
  await pressButton(page, 'Plan with 2 vehicles');
  await expect(getVisibleText(page, '4 of 5')).toBeVisible();
  await expect(getVisibleText(page, '1 booking couldn’t be planned')).toBeVisible();
  await pressButton(page, 'Create 2 routes');

  await expect(page.getByRole('button', {name: /Mia Thompson.*0 of 2/})).toBeVisible();
  await expect(page.getByRole('button', {name: /Luca Romano.*0 of 2/})).toBeVisible();
});

test('a plan is refused after one of its bookings is cancelled', async ({api, app, page}) => {
  const booking = await createBooking(api);
  await app.signIn();
  await openTab(page, 'Routes');
  await pressButton(page, 'Plan the day');
  await pressButton(page, 'Plan with 2 vehicles');
  await expect(getVisibleText(page, '1 of 1')).toBeVisible();

  await api.post('/bookings/bulk/status', {bookingIds: [booking.id], status: 'cancelled'});
  await pressButton(page, 'Create 1 route');

  await expect(
    getVisibleText(page, `${booking.ref} changed since this plan was made.`),
  ).toBeVisible();
});

test('a dispatcher adds a late booking at its best position', async ({api, app, page}) => {
  await api.post('/routes', {
    date: TODAY,
    bookingIds: [(await createBooking(api, {dropoff: balmain})).id],
  });
  const lateBooking = await createBooking(api, {dropoff: glebe, customerName: 'Grace Wu'});
  await app.signIn();
  await openTab(page, 'Bookings');

  await getBookingCard(page, lateBooking.ref).click();
  await pressButton(page, /^Add to route/);
  await pressButton(page, 'Add to this route');

  await expect(page.getByRole('button', {name: 'Stop 1, Grace Wu', exact: true})).toBeVisible();
});

test('a dispatcher starts a route for a booking that no route can take', async ({
  api,
  app,
  page,
}) => {
  await createBooking(api, {customerName: 'Grace Wu'});
  await app.signIn();
  await openTab(page, 'Bookings');

  await getBookingCard(page).click();
  await pressButton(page, /^Add to route/);
  await pressButton(page, 'Start a new route');

  await expect(page.getByRole('button', {name: 'Stop 1, Grace Wu', exact: true})).toBeVisible();
});
