import type {Locator} from '@playwright/test';
import type {Booking, Route} from '@/shared/api/generated/api.schemas';
import {DEMO_ADDRESSES} from '../server/dev/demoAddresses';
import {getVisibleText, openTab, pressButton} from './support/actions';
import {expect, test} from './support/fixtures';
import {getDemoAddress} from './support/host';
import {createBooking, createDriver, createVehicle, saveCompany} from './support/records';
import {createRoute, dragStopUp, openRoute} from './support/routeRecords';

async function isDirectlyAbove(upperRow: Locator, lowerRow: Locator) {
  const upperBox = (await upperRow.boundingBox())!;
  const lowerBox = (await lowerRow.boundingBox())!;
  return Math.abs(upperBox.y + upperBox.height - lowerBox.y) <= 2;
}

test.beforeEach(({api}) => saveCompany(api));

test('a dispatcher builds a route from the Routes tab', async ({api, app, page}) => {
  await createBooking(api);
  await app.signIn();
  await openTab(page, 'Routes');

  await pressButton(page, 'New route');
  await page.getByRole('checkbox', {name: /Linh Nguyen/}).click();
  await pressButton(page, 'Create route with 1 stop');

  await expect(page.getByRole('button', {name: 'Stop 1, Linh Nguyen'})).toBeVisible();
});

test('a dispatcher drags the last stop to the top', async ({api, app, page}) => {
  const {id} = await createRoute(api, [
    await createBooking(api, {customerName: 'Amira', dropoff: DEMO_ADDRESSES.newtown}),
    await createBooking(api, {customerName: 'Bao', dropoff: DEMO_ADDRESSES.glebe}),
    await createBooking(api, {customerName: 'Chloe', dropoff: DEMO_ADDRESSES.bondi}),
  ]);
  await app.signIn();
  await openRoute(page);

  await dragStopUp(page, 3, 1);

  await expect(page.getByRole('button', {name: 'Stop 1, Chloe'})).toBeVisible();
  await expect(async () => {
    const {stops} = await api.get<Route>(`/routes/${id}`);
    expect(stops.map(stop => stop.booking?.customerName)).toEqual(['Chloe', 'Amira', 'Bao']);
  }).toPass();
});

test('a drop-off dragged above its pickup goes back', async ({api, app, page}) => {
  const booking = await createBooking(api, {
    useWarehouse: false,
    pickupAddress: await getDemoAddress(DEMO_ADDRESSES.glebe),
  });
  await createRoute(api, [booking]);
  await app.signIn();
  await openRoute(page);
  await pressButton(page, 'Add it');
  const pickupRow = page.getByRole('button', {name: /^1 Linh Nguyen Pickup/});
  const dropoffRow = page.getByRole('button', {name: /^2 Linh Nguyen/});
  await expect.poll(() => isDirectlyAbove(pickupRow, dropoffRow)).toBe(true);

  await dragStopUp(page, 2, 1);

  await expect(getVisibleText(page, `${booking.ref} must be picked up before`)).toBeVisible();
  await expect.poll(() => isDirectlyAbove(pickupRow, dropoffRow)).toBe(true);
});

test("a dispatcher moves a sick driver's run to another driver", async ({api, app, page}) => {
  const sickDriver = await createDriver(api);
  const reliefDriver = await createDriver(api, {name: 'Mia Thompson', licenceNo: '87654321'});
  const vehicle = await createVehicle(api, {driverId: reliefDriver.id});
  const booking = await createBooking(api);
  await createRoute(api, [booking], {driverId: sickDriver.id});
  await app.signIn();
  await openRoute(page);

  await pressButton(page, 'More actions');
  await pressButton(page, /^Change driver/);
  await page.getByRole('radio', {name: /Mia Thompson/}).click();

  await expect(page.getByRole('heading', {name: 'Mia Thompson'})).toBeVisible();
  await expect(page.getByRole('button', {name: 'Stop 1, Linh Nguyen'})).toBeVisible();
  expect(await api.get<Booking>(`/bookings/${booking.id}`)).toMatchObject({
    driverId: reliefDriver.id,
    vehicleId: vehicle.id,
  });
});
