import {DEMO_ADDRESSES} from '../../server/dev/demoAddresses';
import {confirmPickerValue, getVisibleText, openTab, pressButton} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {getDemoAddress} from '../support/host';
import {createBooking, saveCompany} from '../support/records';
import {createRoute, openRoute, openStopMenu} from '../support/routeRecords';

test('routes', async ({app, page}) => {
  await app.signIn();
  await openTab(page, 'Routes');
  await captureScreen(page, 'routes');
  await pressButton(page, 'New route');
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'route-new');
  await page.getByRole('checkbox').first().click();
  await pressButton(page, 'Close');

  await openRoute(page);
  await captureScreen(page, 'route-editor');
  await openStopMenu(page, 5);
  await captureScreen(page, 'route-stop-menu');
  await pressButton(page, 'Edit window');
  await expect(page.getByRole('button', {name: 'Save window'})).toBeInViewport({ratio: 1});
  await pressButton(page, /^To, /);
  await confirmPickerValue(page, '05:00');
  await pressButton(page, 'Save window');
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await captureScreen(page, 'route-window-error');
});

test('route forms', async ({app, page}) => {
  await app.signIn();
  await openRoute(page);
  await pressButton(page, 'Text customers');
  await pressButton(page, 'Select all remaining stops');
  await pressButton(page, 'Expand or shrink the stop list');
  await expect(page.getByRole('checkbox').last()).toBeInViewport();
  await captureScreen(page, 'route-selection');
  await pressButton(page, 'Close');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'route-menu');
  await pressButton(page, /^Edit route/);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await captureScreen(page, 'route-edit');
});

test.describe('in a new company', () => {
  test.use({dataSet: 'empty'});

  test('empty routes', async ({app, page}) => {
    await app.signIn();
    await openTab(page, 'Routes');
    await captureScreen(page, 'routes-empty');
    await pressButton(page, 'Build a route');
    await captureScreen(page, 'route-new-empty');
    await pressButton(page, 'Create empty route');
    await expect(getVisibleText(page, 'No stops yet')).toBeVisible();
    await captureScreen(page, 'route-editor-empty');
  });

  test('a route with warnings', async ({api, app, page}) => {
    await saveCompany(api);
    await createRoute(api, [
      await createBooking(api, {
        dropoff: DEMO_ADDRESSES.northSydney,
        windowStart: '10:00',
        windowEnd: '10:45',
      }),
      await createBooking(api, {
        customerName: 'Wattle & Oak Interiors and Commercial Furniture Warehouse Co',
        useWarehouse: false,
        pickupAddress: await getDemoAddress(DEMO_ADDRESSES.glebe),
      }),
      await createBooking(api, {customerName: 'Banksia Books', dropoff: DEMO_ADDRESSES.mosman}),
      await createBooking(api, {customerName: 'Amira Haddad', dropoff: DEMO_ADDRESSES.bondi}),
    ]);
    await app.signIn();
    await openRoute(page);
    await captureScreen(page, 'route-warnings');
    await pressButton(page, 'Optimise (no tolls)');
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureScreen(page, 'route-late-stops');
    await pressButton(page, 'Done');
    await pressButton(page, 'Stop 4, Amira Haddad');
    await expect(page.getByRole('button', {name: /^4 Amira/})).toBeInViewport({ratio: 1});
    await captureScreen(page, 'route-focused-stop');
    await pressButton(page, 'Add pickup');
    await captureScreen(page, 'route-add-pickup');
  });
});
