import {getVisibleText, openDrawerEntry, pressButton} from './support/actions';
import {expect, test} from './support/fixtures';
import {createDriver} from './support/records';

test('an administrator adds a driver and sees the numbers masked', async ({app, page}) => {
  await app.signIn();
  await openDrawerEntry(page, 'Drivers');

  await pressButton(page, 'Add driver');
  await page.getByLabel('Full name').fill('Mia Thompson');
  await page.getByLabel('Mobile', {exact: true}).fill('+61 (0)491 570 006');
  await pressButton(page, 'Next: Work');
  await page.getByLabel('Licence number').fill('20481357');
  await page.getByRole('radio', {name: 'Contractor'}).click();
  await pressButton(page, 'Next: Tax');
  await page.getByLabel('Tax file number').fill('123 456 782');
  await page.getByLabel('ABN').fill('51 824 753 556');
  await pressButton(page, 'Next: Payment');
  await page.getByLabel('BSB').fill('062-000');
  await page.getByLabel('Account number').fill('0020 3040');
  await pressButton(page, 'Save driver');
  await pressButton(page, /Mia Thompson.*No vehicle/);

  await expect(getVisibleText(page, '••• ••• 782')).toBeVisible();
  await expect(getVisibleText(page, '•••••040')).toBeVisible();
});

test('an administrator removes a driver who has no work', async ({api, app, page}) => {
  await createDriver(api);
  await app.signIn();
  await openDrawerEntry(page, 'Drivers');

  await pressButton(page, /Jack O'Brien/);
  await pressButton(page, 'Remove driver');
  await pressButton(page, 'Remove');

  await expect(page.getByRole('heading', {name: 'No drivers yet'})).toBeVisible();
});
