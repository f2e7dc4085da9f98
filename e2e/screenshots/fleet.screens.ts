import {confirmPickerValue, getVisibleText, openTab, pressButton} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';

test.use({dataSet: 'empty'});

test('first vehicle', async ({app, page}) => {
  await app.signIn();
  await openTab(page, 'Vehicles');
  await captureScreen(page, 'vehicles-empty');
  await pressButton(page, 'Add vehicle');
  await pressButton(page, 'Save vehicle');
  await captureScreen(page, 'vehicle-form-errors');

  await page.getByLabel('Rego').fill('CX81LM');
  await page.getByLabel('Capacity').fill('18');
  await page.getByLabel('Max weight').fill('1500');
  await page.getByLabel('Max stops a day').fill('20');
  await pressButton(page, 'Save vehicle');
  await expect(getVisibleText(page, 'No trail for this day')).toBeVisible();
  await captureScreen(page, 'vehicle-untracked');
  await pressButton(page, /^Tracker Not set up/);
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'vehicle-tracker-key');
});

test.describe('demo fleet', () => {
  test.use({dataSet: 'demo'});
  test.beforeEach(({app}) => app.signIn());

  test('vehicle list and map', async ({page}) => {
    await openTab(page, 'Vehicles');
    await captureScreen(page, 'vehicles');
    await page.getByRole('searchbox').fill('zzz');
    await captureScreen(page, 'vehicles-no-results');
    await pressButton(page, 'Fleet map');
    await captureScreen(page, 'fleet-map');
    await page.getByRole('button', {name: 'CX81LM, Online'}).dispatchEvent('click');
    await captureScreen(page, 'fleet-map-selected');
  });

  test('vehicle detail', async ({page}) => {
    await openTab(page, 'Vehicles');
    await pressButton(page, /^CX81LM/);
    await captureScreen(page, 'vehicle-detail');
    await pressButton(page, 'Trail date, Today');
    await confirmPickerValue(page, '2027-01-11');
    await expect(page.getByRole('dialog')).toBeHidden();
    await page.getByRole('button', {name: /^Tracker/}).scrollIntoViewIfNeeded();
    await captureScreen(page, 'vehicle-past-trail');
    await pressButton(page, 'Edit vehicle');
    await captureScreen(page, 'vehicle-form');
    await pressButton(page, 'Retire vehicle');
    await captureScreen(page, 'vehicle-retire');
  });

  test('vehicles loading, failed and offline', async ({context, page}) => {
    await page.route('**/vehicles', () => {});
    await openTab(page, 'Vehicles');
    await captureScreen(page, 'vehicles-loading', {isLoadingState: true});

    await page.route('**/vehicles', route =>
      route.fulfill({
        status: 500,
        contentType: 'application/problem+json',
        json: {status: 500, code: 'internal_error'},
      }),
    );
    await page.reload();
    await openTab(page, 'Vehicles');
    await captureScreen(page, 'vehicles-error');

    await page.unrouteAll();
    await pressButton(page, 'Retry');
    await expect(page.getByRole('button', {name: /^CX81LM/})).toBeVisible();
    await context.setOffline(true);
    await captureScreen(page, 'vehicles-offline');
    await pressButton(page, /^CX81LM/);
    await captureScreen(page, 'vehicle-detail-offline');
  });

  test('needs attention', async ({page}) => {
    await page.getByRole('button', {name: /vehicles? offline/}).scrollIntoViewIfNeeded();
    await captureScreen(page, 'attention-card');
    await pressButton(page, /^See all/);
    await captureScreen(page, 'attention');
    await page.getByRole('radio', {name: 'Offline'}).click();
    await captureScreen(page, 'attention-offline');
  });
});
