import {DEMO_ADDRESSES} from '../../server/dev/demoAddresses';
import {getVisibleText, pressAndHold, pressButton} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {createBooking, createCustomer, createDriver, saveCompany} from '../support/records';
import {createRoute, openRoute} from '../support/routeRecords';

test.use({dataSet: 'empty'});

test('SMS and run sheet', async ({api, app, page}) => {
  await saveCompany(api);
  const landlineCustomer = await createCustomer(api, {
    name: 'Banksia Books',
    phone: '02 5550 4321',
  });
  const bookings = [
    await createBooking(api, {windowStart: '11:00'}),
    await createBooking(api, {customerName: 'Tom Papadopoulos', dropoff: DEMO_ADDRESSES.glebe}),
    await createBooking(api, {
      customerId: landlineCustomer.id,
      dropoff: DEMO_ADDRESSES.balmain,
      windowStart: '13:00',
    }),
  ];
  await createRoute(api, bookings, {driverId: (await createDriver(api)).id});
  await app.signIn();
  await openRoute(page);

  await pressAndHold(page.getByRole('button', {name: /^1 Linh Nguyen/}));
  await pressButton(page, 'Select all remaining stops');
  await pressButton(page, 'Send SMS');
  await expect(page.getByRole('button', {name: 'Send 2 messages'})).toBeVisible();
  await captureScreen(page, 'sms-template');
  await page.getByRole('radio', {name: 'Own text'}).click();
  await expect(getVisibleText(page, 'What the customer receives')).toBeVisible();
  await captureScreen(page, 'sms-own-text');
  await page.getByRole('textbox', {name: 'Message'}).fill('Hi {customer}');
  await expect(getVisibleText(page, 'can go in braces')).toBeVisible();
  await captureScreen(page, 'sms-unknown-placeholder');
  await page.getByRole('radio', {name: 'Reminder'}).click();
  await pressButton(page, 'Send 2 messages');
  await expect(getVisibleText(page, 'SMS sent')).toHaveCount(2);
  await captureScreen(page, 'sms-statuses');

  await pressButton(page, 'Export');
  await captureScreen(page, 'run-sheet-export');
  await pressButton(page, /^PDF/);
  // The browser's PDF viewer reports no load event, and a blank page compresses to a few kilobytes.
  await expect
    .poll(async () => (await page.getByRole('document', {name: 'Run sheet'}).screenshot()).length)
    .toBeGreaterThan(10_000);
  await captureScreen(page, 'run-sheet-preview');
});
