import type {Booking, BookingPage} from '@/shared/api/generated/api.schemas';
import {DEMO_ADDRESSES} from '../server/dev/demoAddresses';
import {TODAY} from '../server/dev/e2e-host/startTime';
import {getVisibleText, pressButton} from './support/actions';
import {chooseSuggestion, fillBookingForm, fillItems, openEditForm} from './support/bookingForm';
import {expect, test} from './support/fixtures';
import {createBooking, createCustomer, createRateCard, saveCompany} from './support/records';

test.beforeEach(({api}) => saveCompany(api));

test('book a collection from a unit for a new customer', async ({app, api, page}) => {
  await app.signIn();

  await pressButton(page, 'New booking');
  await page.getByRole('radio', {name: 'Collection'}).click();
  await pressButton(page, 'New customer');
  await page.getByRole('textbox', {name: 'Name'}).fill('Linh Nguyễn');
  await page.getByRole('textbox', {name: 'Phone'}).fill('0491-570-006');
  await pressButton(page, 'Next: Addresses');
  await page.getByRole('searchbox', {name: 'Pickup address'}).fill('unit 3, 46 kign st newtwn');
  await pressButton(page, /^3\/46 King Street, Newtown/);
  await pressButton(page, 'Next: Items');
  await fillItems(page, ['Carton']);
  await page.getByRole('textbox', {name: 'Price'}).fill('80');
  await pressButton(page, 'Next: Review');
  await page.getByRole('button', {name: 'Save booking'}).dblclick();

  await expect(getVisibleText(page, /^Created$/)).toBeVisible();
  expect((await api.get<BookingPage>(`/bookings?date=${TODAY}`)).items).toMatchObject([
    {
      kind: 'collection',
      customer: {name: 'Linh Nguyễn'},
      pickupAddress: {text: '3/46 King Street, Newtown NSW 2042'},
    },
  ]);
});

test('correct and resend a booking whose confirmation was lost', async ({app, api, page}) => {
  await createCustomer(api, {name: 'Linh Nguyen'});
  await app.signIn();
  await pressButton(page, 'New booking');
  await fillBookingForm(page, {customerName: 'Linh Nguyen', price: '80'});
  await page.route('**/bookings', route => route.fetch().then(() => route.abort()), {times: 1});
  await pressButton(page, 'Save booking');
  await expect(getVisibleText(page, 'This needs a connection')).toBeVisible();

  await page.getByRole('radio', {name: 'Afternoon'}).click();
  await pressButton(page, 'Save booking');

  await expect(getVisibleText(page, /^Created$/)).toBeVisible();
  expect((await api.get<BookingPage>(`/bookings?date=${TODAY}`)).items).toMatchObject([
    {windowStart: '12:00'},
  ]);
});

test('move a drop-off and see the booking repriced', async ({app, api, page}) => {
  const rateCard = await createRateCard(api);
  const customer = await createCustomer(api, {isBusiness: true, rateCardId: rateCard.id});
  await createBooking(api, {customerId: customer.id});
  await app.signIn();

  await openEditForm(page);
  await pressButton(page, 'Edit addresses');
  await pressButton(page, 'Clear drop-off address');
  await chooseSuggestion(page, 'Drop-off address', DEMO_ADDRESSES.tenKmFromDepot);
  await pressButton(page, 'Next: Review');
  await pressButton(page, 'Save changes');

  await expect(getVisibleText(page, /Amount changed from .* to \$40\.00/)).toBeVisible();
});

test('reload after a colleague edits the same booking', async ({app, api, page}) => {
  const {id, updatedAt} = await createBooking(api);
  await app.signIn();
  await openEditForm(page);
  await page.getByRole('radio', {name: 'Morning'}).click();
  await api.patch(`/bookings/${id}`, {notes: 'Use the rear lane', updatedAt});

  await pressButton(page, 'Save changes');
  await expect(getVisibleText(page, 'Changed by someone else, reload')).toBeVisible();
  await pressButton(page, 'Reload');
  await expect(getVisibleText(page, 'Use the rear lane')).toBeVisible();
  await pressButton(page, 'Save changes');

  await expect(getVisibleText(page, /Window changed/)).toBeVisible();
  expect(await api.get<Booking>(`/bookings/${id}`)).toMatchObject({
    notes: 'Use the rear lane',
    windowStart: '08:00',
  });
});
