import {openDrawerEntry, pressButton} from './support/actions';
import {expect, test} from './support/fixtures';

test.beforeEach(async ({app, page}) => {
  page.on('dialog', dialog => void dialog.accept());
  await app.signIn();
  await openDrawerEntry(page, 'Settings');
  await page.getByRole('switch', {name: 'Sign in with Face ID'}).click();
  await expect(page.getByText('You can now sign in with Face ID')).toBeVisible();
});

test('Face ID signs in after the session has expired', async ({page, server}) => {
  await server.setTime('2027-01-13T08:00:00+11:00');
  await page.reload();

  await pressButton(page, 'Use Face ID');

  await expect(page.getByRole('heading', {name: 'Dispatch'})).toBeVisible();
});

test('Face ID falls back to the password after a password reset', async ({api, page}) => {
  await api.post(`/staff/${api.user.id}/password`, {password: 'a new passphrase'});

  await pressButton(page, 'Use Face ID');
  await expect(page.getByRole('alert')).toContainText('Use your password');
  await page.getByLabel('Password', {exact: true}).fill('a new passphrase');
  await pressButton(page, 'Sign in');

  await expect(page.getByRole('heading', {name: 'Dispatch'})).toBeVisible();
});
