import {DEMO_ADDRESSES} from '../../server/dev/demoAddresses';
import {confirmPickerValue, pressButton} from '../support/actions';
import {chooseSuggestion, fillItems} from '../support/bookingForm';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';

test('new business booking', async ({app, page}) => {
  await app.signIn();
  await pressButton(page, 'New booking');
  await captureScreen(page, 'form-customer-search');

  await chooseSuggestion(page, 'Search customers', 'Wattle & Oak');
  await captureScreen(page, 'form-customer');

  await pressButton(page, 'Next: Addresses');
  await expect(page.getByRole('button', {name: 'Used'}).first()).toBeVisible();
  await captureScreen(page, 'form-recent-addresses');

  await page.getByRole('searchbox', {name: 'Drop-off address'}).fill('56 darl');
  await expect(page.getByRole('button', {name: DEMO_ADDRESSES.balmain})).toBeVisible();
  await captureScreen(page, 'form-address-search');

  await chooseSuggestion(page, 'Drop-off address', DEMO_ADDRESSES.tenKmFromDepot);
  await captureScreen(page, 'form-addresses');

  await pressButton(page, 'Next: Items');
  await page.getByRole('radio', {name: 'Furniture'}).click();
  await fillItems(page, ['Bookcase']);
  await page.getByLabel('Quantity, item 1').fill('2');
  await page.getByLabel('kg each, item 1').fill('29');
  await page.getByLabel('m³ each, item 1').fill('0.8');
  await page.getByRole('switch', {name: 'Shipping labels'}).click();
  await captureScreen(page, 'form-items');

  await pressButton(page, 'Next: Review');
  await expect(page.getByText('Base fee')).toBeVisible();
  await captureScreen(page, 'form-review');
});

test('new customer and invalid input', async ({app, page, context}) => {
  await app.signIn();
  await pressButton(page, 'New booking');
  await page.getByRole('radio', {name: 'Collection'}).click();
  await page
    .getByRole('searchbox', {name: 'Search customers'})
    .fill('Alexandra Konstantinopoulos-Featherstonehaugh and Family');
  await pressButton(page, 'New customer');
  await pressButton(page, 'Next: Addresses');
  await captureScreen(page, 'form-new-customer');

  await page.getByRole('textbox', {name: 'Phone'}).fill('0491 570 006');
  await pressButton(page, 'Next: Addresses');
  await chooseSuggestion(page, 'Pickup address', '3/999 Darling Street, Balmain');
  await page.getByRole('switch', {name: 'Use warehouse address'}).click();
  await page.getByRole('searchbox', {name: 'Drop-off address'}).fill('1 Zzyzx Road');
  await expect(page.getByText('No address matches')).toBeVisible();
  await pressButton(page, 'Next: Items');
  await captureScreen(page, 'form-addresses-invalid');

  await chooseSuggestion(page, 'Drop-off address', DEMO_ADDRESSES.glebe);
  await page.getByLabel('Notes for the driver').fill('Second floor, no lift');
  await pressButton(page, 'Next: Items');
  await page.getByLabel('Quantity, item 1').fill('0');
  await page.getByRole('radio', {name: 'COD'}).click();
  await pressButton(page, 'Next: Review');
  await captureScreen(page, 'form-items-invalid');

  await fillItems(page, ['Carton', 'Satchel']);
  await page.getByLabel('Quantity, item 1').fill('3');
  await page.getByRole('textbox', {name: 'Price'}).fill('1,250.5');
  await context.setOffline(true);
  await pressButton(page, 'Next: Review');
  await expect(page.getByText('This needs a connection')).toBeVisible();
  await captureScreen(page, 'form-review-offline');

  await context.setOffline(false);
  await pressButton(page, 'To, 17:00');
  await confirmPickerValue(page, '08:15');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await captureScreen(page, 'form-review-invalid');
});
