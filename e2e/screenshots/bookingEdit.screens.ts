import {pressButton} from '../support/actions';
import {openEditForm} from '../support/bookingForm';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {createBooking, createCustomer, createRateCard, saveCompany} from '../support/records';

test.use({dataSet: 'empty'});
test.beforeEach(({api}) => saveCompany(api));

test('repricing and a conflict', async ({app, api, page}) => {
  const {id: rateCardId} = await createRateCard(api, {minCharge: 3500});
  const customer = await createCustomer(api, {name: 'Banksia Books', isBusiness: true, rateCardId});
  const {id, updatedAt} = await createBooking(api, {customerId: customer.id});
  await app.signIn();
  await openEditForm(page);
  await captureScreen(page, 'form-edit');

  await pressButton(page, 'Edit items');
  await page.getByLabel('Quantity, item 1').fill('6');
  await pressButton(page, 'Next: Review');
  await page.getByText('before this edit').scrollIntoViewIfNeeded();
  await captureScreen(page, 'form-edit-repriced');

  await api.patch(`/bookings/${id}`, {notes: 'Use the rear lane', updatedAt});
  await pressButton(page, 'Save changes');
  await expect(page.getByRole('button', {name: 'Reload'})).toBeVisible();
  await captureScreen(page, 'form-edit-conflict');

  await pressButton(page, 'Close');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'form-discard');
});

test('final booking', async ({app, api, page}) => {
  const {id} = await createBooking(api);
  await api.post('/bookings/bulk/status', {bookingIds: [id], status: 'cancelled'});
  await app.signIn();
  await openEditForm(page);
  await captureScreen(page, 'form-edit-final');
});
