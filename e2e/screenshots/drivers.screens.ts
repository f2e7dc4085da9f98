import {getVisibleText, openDrawerEntry, pressButton} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {createDriver} from '../support/records';

test('driver list and profile', async ({app, page}) => {
  await app.signIn();
  await openDrawerEntry(page, 'Drivers');
  await captureScreen(page, 'drivers');
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen(page, 'drivers-no-results');
  await pressButton(page, 'Clear filters');

  await pressButton(page, /Jack O'Brien/);
  await captureScreen(page, 'driver-profile');
  await page.getByRole('button', {name: 'Remove driver'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'driver-profile-end');
  await pressButton(page, 'Remove driver');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'driver-removal');
  await pressButton(page, 'Remove');
  await expect(page.getByRole('dialog', {name: 'Can’t remove'})).toBeVisible();
  await captureScreen(page, 'driver-removal-blocked');
  await pressButton(page.getByRole('dialog'), 'Close');

  await pressButton(page, 'Edit driver');
  await page.getByRole('radio', {name: 'Tax'}).click();
  await captureScreen(page, 'driver-edit-tax');
});

test('driver form', async ({app, page}) => {
  await app.signIn();
  await openDrawerEntry(page, 'Drivers');
  await pressButton(page, 'Add driver');
  await page.getByLabel('Full name').fill('Tahlia Morgan');
  await page.getByLabel('Mobile', {exact: true}).fill('0491 570 006');
  await captureScreen(page, 'driver-form-personal');
  await pressButton(page, 'Next: Work');
  await captureScreen(page, 'driver-form-work');
  await page.getByRole('radio', {name: 'Tax'}).click();
  await page.getByLabel('Tax file number').fill('123 456 782');
  await page.getByLabel('ABN').fill('51 824 753 557');
  await captureScreen(page, 'driver-form-tax');
  await page.getByRole('radio', {name: 'Payment'}).click();
  await captureScreen(page, 'driver-form-payment');
  await pressButton(page, 'Save driver');
  await captureScreen(page, 'driver-form-errors');
});

test('driver with a long name, offline', async ({api, app, context, page}) => {
  await createDriver(api, {name: 'Alexandria Wolfeschlegelsteinhausen Papadopoulos-Nguyễn Jr'});
  await app.signIn();
  await openDrawerEntry(page, 'Drivers');
  await captureScreen(page, 'drivers-long-name');
  await context.setOffline(true);
  await pressButton(page, /Alexandria Wolfe/);
  await expect(getVisibleText(page, 'aren’t kept on your phone')).toBeVisible();
  await captureScreen(page, 'driver-profile-offline');
});

test.describe('empty company', () => {
  test.use({dataSet: 'empty'});

  test('no drivers', async ({app, page}) => {
    await app.signIn();
    await openDrawerEntry(page, 'Drivers');
    await captureScreen(page, 'drivers-empty');
  });
});
