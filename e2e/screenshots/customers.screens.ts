import {getVisibleText, openDrawerEntry, pressButton} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';

test.use({dataSet: 'empty'});

test.describe('on the demo company', () => {
  test.use({dataSet: 'demo'});

  test('customers and rate cards', async ({app, page}) => {
    await app.signIn();
    await openDrawerEntry(page, 'Customers');
    await expect(page.getByRole('searchbox')).toBeVisible();
    await captureScreen(page, 'customers');
    await page.getByRole('searchbox').fill('zzz');
    await expect(getVisibleText(page, 'Nothing matches')).toBeVisible();
    await captureScreen(page, 'customers-no-results');
    await page.getByRole('searchbox').fill('wattle');
    await pressButton(page, /Wattle & Oak/);
    await captureScreen(page, 'customer-profile');
    await pressButton(page, 'Edit customer');
    await captureScreen(page, 'customer-form');
    await pressButton(page, /^Rate card, /);
    await captureScreen(page, 'customer-rate-card-picker');
    await page.getByRole('dialog').getByRole('radio', {checked: true}).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await page.reload();

    await openDrawerEntry(page, 'Rate cards');
    await expect(page.getByRole('heading', {name: 'Rate cards'})).toBeVisible();
    await captureScreen(page, 'rate-cards');
    await page
      .getByRole('button', {name: /Base fee/})
      .first()
      .click();
    await captureScreen(page, 'rate-card-form');
  });
});

test('the first customer', async ({app, page}) => {
  await app.signIn();
  await openDrawerEntry(page, 'Customers');
  await expect(getVisibleText(page, 'No customers yet')).toBeVisible();
  await captureScreen(page, 'customers-empty');
  await pressButton(page, 'Add customer');
  await page.getByLabel('Phone').fill('5550 1234');
  await pressButton(page, 'Save customer');
  await captureScreen(page, 'customer-form-errors');
  await page
    .getByLabel('Name')
    .fill('Wattle & Oak Interiors and Outdoor Living Specialists Pty Ltd');
  await page.getByLabel('Phone').fill('02 5550 1234');
  await page.getByLabel('Email').fill('accounts.payable.department@wattleandoak.example.com');
  await pressButton(page, 'Save customer');
  await expect(getVisibleText(page, 'No bookings yet')).toBeVisible();
  await captureScreen(page, 'customer-profile-new');
});

test('the first rate card', async ({app, page}) => {
  await app.signIn();
  await openDrawerEntry(page, 'Rate cards');
  await expect(getVisibleText(page, 'No rate cards yet')).toBeVisible();
  await captureScreen(page, 'rate-cards-empty');
  await pressButton(page, 'Add rate card');
  await pressButton(page, 'Save rate card');
  await captureScreen(page, 'rate-card-form-errors');
});
