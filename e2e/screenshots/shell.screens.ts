import {TEST_LOGINS} from '../../server/dev/testLogins';
import {pressButton} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';

test('sign-in', async ({app, page}) => {
  await app.open();
  await expect(page.getByLabel('Email')).toBeVisible();
  await captureScreen(page, 'sign-in');

  await page.getByLabel('Email').fill(TEST_LOGINS.admin.email);
  await page.getByLabel('Password', {exact: true}).fill('wrong-password');
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-error');
});

test('drawer', async ({app, page}) => {
  await app.signIn();
  await pressButton(page, 'Open menu');
  await expect(page.getByRole('menuitem', {name: 'Calendar'})).toBeInViewport({ratio: 1});
  await captureScreen(page, 'drawer');
});
