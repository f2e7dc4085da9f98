import {DEMO_ADDRESSES} from '../server/dev/demoAddresses';
import {TODAY} from '../server/dev/e2e-host/startTime';
import {getVisibleText, openTab, pressButton} from './support/actions';
import {expect, test} from './support/fixtures';
import {createBooking, createDriver, createVehicle, saveCompany} from './support/records';
import {issueTrackerToken, sendPosition} from './support/tracking';

test('add a vehicle, set up its tracker and see it come online', async ({app, page, server}) => {
  await app.signIn();
  await openTab(page, 'Vehicles');
  await pressButton(page, 'Add vehicle');
  await page.getByLabel('Rego').fill('cx-81-lm');
  await page.getByLabel('Capacity').fill('18');
  await page.getByLabel('Max weight').fill('1,500');
  await page.getByLabel('Max stops a day').fill('20');
  await pressButton(page, 'Save vehicle');
  await pressButton(page, /^Tracker Not set up/);
  const token = await page.getByText(/^[\w-]{43}$/).innerText();
  await pressButton(page, 'Done');

  await sendPosition(server.url, token, DEMO_ADDRESSES.newtown);

  await expect(getVisibleText(page, /^Online · Updated/)).toBeVisible();
  await expect(page.getByRole('button', {name: 'CX81LM · 42 km/h'})).toBeVisible();
});

test('watch a marker move on the fleet map', async ({api, app, page, server}) => {
  const token = await issueTrackerToken(api, (await createVehicle(api)).id);
  await sendPosition(server.url, token, DEMO_ADDRESSES.newtown);
  await app.signIn();
  await openTab(page, 'Vehicles');
  await pressButton(page, 'Fleet map');
  const marker = page.getByRole('button', {name: 'CX81LM, Online'});
  await marker.click();
  const {y: initialY} = (await marker.boundingBox())!;

  await server.setTime(`${TODAY}T10:45:00+11:00`);
  await sendPosition(server.url, token, DEMO_ADDRESSES.glebe);

  await expect.poll(async () => (await marker.boundingBox())?.y).toBeLessThan(initialY - 50);
});

test('see a silent vehicle go offline', async ({api, app, page, server}) => {
  const token = await issueTrackerToken(api, (await createVehicle(api)).id);
  await app.signIn();
  await openTab(page, 'Vehicles');
  await sendPosition(server.url, token, DEMO_ADDRESSES.newtown);
  await expect(getVisibleText(page, '1 of 1 online')).toBeVisible();

  await server.setTime(`${TODAY}T10:48:00+11:00`);

  await expect(getVisibleText(page, '0 of 1 online')).toBeVisible();
});

test('learn of a late arrival before the window ends', async ({api, app, page, server}) => {
  await saveCompany(api);
  const {id: driverId} = await createDriver(api);
  const token = await issueTrackerToken(api, (await createVehicle(api, {driverId})).id);
  const booking = await createBooking(api, {
    dropoff: DEMO_ADDRESSES.bondi,
    windowStart: '09:00',
    windowEnd: '11:00',
  });
  await api.post('/routes', {date: TODAY, startTime: '09:00', bookingIds: [booking.id], driverId});
  await server.setTime(`${TODAY}T10:55:00+11:00`);
  await app.signIn();
  await expect(getVisibleText(page, '1 vehicle offline')).toBeVisible();
  await expect(getVisibleText(page, 'running late')).toBeHidden();

  await sendPosition(server.url, token, DEMO_ADDRESSES.mosman);

  await pressButton(page, new RegExp(`^1 running late ${booking.ref} due by 11:00, ETA 11:`));
  await pressButton(page, 'Open route');
  await expect(page.getByRole('heading', {name: "Jack O'Brien"})).toBeVisible();
});

test('assign a driver from Needs attention', async ({api, app, page}) => {
  await saveCompany(api);
  await createDriver(api);
  await createBooking(api);
  await app.signIn();

  await pressButton(page, /^1 without a driver/);
  await pressButton(page, 'Assign driver');
  await page.getByRole('radio', {name: "Jack O'Brien"}).click();

  await expect(page.getByRole('heading', {name: 'All on track'})).toBeVisible();
});
