import {TEST_LOGINS} from '../server/dev/testLogins';
import {pressButton} from './support/actions';
import {expect, test} from './support/fixtures';

test('a wrong password is refused', async ({app, page}) => {
  await app.open();

  await page.getByLabel('Email').fill(TEST_LOGINS.admin.email);
  await page.getByLabel('Password', {exact: true}).fill('wrong-password');
  await pressButton(page, 'Sign in');

  await expect(page.getByRole('alert')).toHaveText('Wrong email or password');
});

test('the session survives a restart', async ({app, page}) => {
  await app.signIn();

  await page.reload();

  await expect(page.getByRole('heading', {name: 'Dispatch'})).toBeVisible();
});

test('an expired session returns to sign-in', async ({app, page, server}) => {
  await app.signIn();

  await server.setTime('2027-01-12T23:00:00+11:00');
  await page.reload();

  await expect(page.getByRole('heading', {name: 'Sign in'})).toBeVisible();
});
