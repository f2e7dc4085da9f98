import {DEMO_ADDRESSES} from '../../server/dev/demoAddresses';
import {openDrawerEntry, pressButton} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';

test('staff', async ({app, page}) => {
  await app.signIn();
  await openDrawerEntry(page, 'Staff');
  await captureScreen(page, 'staff');
  await pressButton(page, 'New staff account');
  await captureScreen(page, 'staff-form');
  await pressButton(page, 'Close');
  await pressButton(page, /Sam Reid/);
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'staff-menu');
  await pressButton(page, 'Reset password');
  await expect(page.getByRole('dialog', {name: 'Reset password'})).toBeVisible();
  await captureScreen(page, 'staff-password-reset');
});

test('company details', async ({app, page}) => {
  await app.signIn();
  await openDrawerEntry(page, 'Company details');
  await captureScreen(page, 'company-details');
  await pressButton(page, /^Depot address,/);
  await page.getByRole('searchbox').fill(DEMO_ADDRESSES.newtown);
  await expect(page.getByRole('button', {name: /^46 King Street/}).first()).toBeVisible();
  await captureScreen(page, 'company-depot-search');
  await page
    .getByRole('button', {name: /^46 King Street/})
    .first()
    .click();
  await captureScreen(page, 'company-depot-moved');
});

test('settings', async ({app, page}) => {
  page.on('dialog', dialog => void dialog.accept());
  await app.signIn();
  await openDrawerEntry(page, 'Settings');
  await captureScreen(page, 'settings');
  await pressButton(page, 'Change password');
  await captureScreen(page, 'settings-password');
  await pressButton(page, 'Close');
  await page.getByRole('button', {name: 'Sign out'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');

  await page.getByRole('switch', {name: 'Sign in with Face ID'}).click();
  await expect(page.getByText('You can now sign in with Face ID')).toBeVisible();
  await pressButton(page, 'Sign out');
  await expect(page.getByRole('button', {name: 'Use Face ID'})).toBeVisible();
  await captureScreen(page, 'sign-in-biometric');
});
