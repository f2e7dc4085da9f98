import type {Page} from '@playwright/test';
import {DEMO_ADDRESSES} from '../server/dev/demoAddresses';
import {TEST_PASSWORD} from '../server/dev/testLogins';
import {getVisibleText, openDrawerEntry, pressButton} from './support/actions';
import {chooseSuggestion, fillBookingForm} from './support/bookingForm';
import {expect, test} from './support/fixtures';

async function submitFields(page: Page, valuesByLabel: Record<string, string>, buttonName: string) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByLabel(label, {exact: true}).fill(value);
  }
  await pressButton(page, buttonName);
}

test('a company goes from an empty database to its first business booking', async ({app, page}) => {
  await app.signIn();

  await test.step('set the depot', async () => {
    await pressButton(page, /^Set the depot/);
    await chooseSuggestion(page, 'Depot address', DEMO_ADDRESSES.depot);
    await submitFields(
      page,
      {'Company name': 'Harbour City Couriers', Phone: '02 5550 1234'},
      'Save details',
    );
  });

  await test.step('add a rate card', async () => {
    await pressButton(page, /^Add a rate card/);
    await pressButton(page, 'Add rate card');
    await submitFields(
      page,
      {Name: 'Standard', 'Base fee': '20', 'Per km': '$1.50', 'Per item': '5'},
      'Save rate card',
    );
    await pressButton(page, 'Back');
  });

  await test.step('add a vehicle', async () => {
    await pressButton(page, /^Add a vehicle/);
    await submitFields(
      page,
      {Rego: 'cx81lm', Capacity: '18', 'Max weight': '1,500', 'Max stops a day': '20'},
      'Save vehicle',
    );
    await pressButton(page, 'Back');
  });

  await test.step('add a driver', async () => {
    await pressButton(page, /^Add a driver/);
    await submitFields(page, {'Full name': 'Mia Thompson', Mobile: '0491 570 156'}, 'Next: Work');
    await submitFields(page, {'Licence number': '20481357'}, 'Next: Tax');
    await pressButton(page, 'Next: Payment');
    await submitFields(page, {BSB: '062-000', 'Account number': '10203040'}, 'Save driver');
  });

  await test.step('add a business customer', async () => {
    await openDrawerEntry(page, 'Customers');
    await pressButton(page, 'Add customer');
    await page.getByRole('radio', {name: 'Business'}).click();
    await pressButton(page, /^Rate card/);
    await page.getByRole('radio', {name: 'Standard'}).click();
    await submitFields(page, {Name: 'Banksia Books', Phone: '0491 570 006'}, 'Save customer');
    await expect(getVisibleText(page, 'Customer saved')).toBeVisible();
    await app.open();
  });

  await test.step('issue a dispatcher account', async () => {
    await openDrawerEntry(page, 'Staff');
    await pressButton(page, 'New staff account');
    await submitFields(
      page,
      {'Full name': 'Alex Chen', Email: 'alex@example.com', Password: TEST_PASSWORD},
      'Issue account',
    );
    await expect(page.getByRole('button', {name: /Alex Chen.*Dispatcher/})).toBeVisible();
    await pressButton(page, 'Back');
    await openDrawerEntry(page, 'Settings');
    await pressButton(page, 'Sign out');
  });

  await app.signIn('alex@example.com');
  await pressButton(page, 'New booking');
  await fillBookingForm(page, {
    customerName: 'Banksia Books',
    dropoff: DEMO_ADDRESSES.tenKmFromDepot,
  });
  await pressButton(page, 'Save booking');

  await expect(page.getByRole('heading', {name: 'RB-10001'})).toBeVisible();
  await expect(getVisibleText(page, '$40.00')).toBeVisible();
});
