import type {CustomerList} from '@/shared/api/generated/api.schemas';
import {getVisibleText, openDrawerEntry, pressButton} from './support/actions';
import {getBookingCard} from './support/bookings';
import {expect, test} from './support/fixtures';
import {createBooking, createCustomer, saveCompany} from './support/records';

test('add a business customer together with the first rate card', async ({api, app, page}) => {
  const getField = (name: string) => page.getByRole('textbox', {name, exact: true});
  await app.signIn();
  await openDrawerEntry(page, 'Customers');
  await expect(getVisibleText(page, 'No customers yet')).toBeVisible();
  await pressButton(page, 'Add customer');
  await getField('Name').fill('Banksia Books');
  await getField('Phone').fill('0491-570-006');
  await page.getByRole('radio', {name: 'Business'}).click();

  await pressButton(page, /^Rate card, /);
  await pressButton(page, 'Add rate card');
  await getField('Base fee').fill('20');
  await getField('Name').fill('Retail');
  await getField('Per km').fill('1.50');
  await getField('Per item').fill('$5');
  await expect(getVisibleText(page, '$45.00')).toBeVisible();
  await pressButton(page, 'Save rate card');
  await pressButton(page, /^Rate card, /);
  await page.getByRole('radio', {name: /^Retail/}).click();
  await pressButton(page, 'Save customer');

  await expect(page.getByRole('heading', {name: 'Banksia Books'})).toBeVisible();
  expect((await api.get<CustomerList>('/customers')).items).toMatchObject([
    {phone: '+61491570006', isBusiness: true, rateCardName: 'Retail'},
  ]);
});

test('find a caller by phone number and open their booking', async ({api, app, page}) => {
  await saveCompany(api);
  await createCustomer(api, {name: 'Tom Reid', phone: '0491 570 156'});
  const {ref} = await createBooking(api, {customerName: 'Linh Nguyễn'});
  await app.signIn();
  await openDrawerEntry(page, 'Customers');
  await expect(getVisibleText(page, 'Tom Reid')).toBeVisible();

  await page.getByRole('searchbox').fill('0491 570 006');
  await expect(getVisibleText(page, 'Tom Reid')).toBeHidden();
  await pressButton(page, /Linh Nguyễn/);
  await getBookingCard(page, ref).click();

  await expect(page.getByRole('heading', {name: ref})).toBeVisible();
});
