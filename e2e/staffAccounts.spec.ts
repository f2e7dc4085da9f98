import {TEST_LOGINS, TEST_PASSWORD} from '../server/dev/testLogins';
import {openDrawerEntry, pressButton} from './support/actions';
import {expect, test} from './support/fixtures';

const NEW_PASSWORD = 'a new passphrase';

test('an administrator issues an account and the dispatcher signs in', async ({app, page}) => {
  await app.signIn();
  await openDrawerEntry(page, 'Staff');

  await pressButton(page, 'New staff account');
  await page.getByLabel('Full name').fill('Alex Chen');
  await page.getByLabel('Email').fill('Alex@example.com');
  await page.getByLabel('Password', {exact: true}).fill(NEW_PASSWORD);
  await pressButton(page, 'Issue account');
  await expect(page.getByRole('button', {name: /Alex Chen.*Dispatcher/})).toBeVisible();
  await pressButton(page, 'Back');
  await openDrawerEntry(page, 'Settings');
  await pressButton(page, 'Sign out');
  await app.signIn('alex@example.com', NEW_PASSWORD);

  await pressButton(page, 'Open menu');
  await expect(page.getByRole('menuitem', {name: 'Settings'})).toBeVisible();
  await expect(page.getByRole('menuitem', {name: 'Staff'})).toHaveCount(0);
});

test('a dispatcher whose account is disabled returns to sign-in', async ({api, app, page}) => {
  const {id, updatedAt} = await api.post<{id: string; updatedAt: string}>('/staff', {
    ...TEST_LOGINS.dispatcher,
    password: TEST_PASSWORD,
  });
  await app.signIn(TEST_LOGINS.dispatcher.email);

  await api.patch(`/staff/${id}`, {active: false, updatedAt});

  await expect(page.getByRole('heading', {name: 'Sign in'})).toBeVisible();
});
