import type {SmsLogList} from '@/shared/api/generated/api.schemas';
import {getVisibleText, pressAndHold, pressButton} from '../support/actions';
import {expect, test} from '../support/fixtures';
import {createBooking, createCustomer, saveCompany} from '../support/records';
import {createRoute, openRoute, openStopMenu} from '../support/routeRecords';

test('acceptance check 8: an SMS to a stop is logged as sent and shown on the timeline', async ({
  api,
  app,
  page,
}) => {
  await saveCompany(api);
  const customer = await createCustomer(api, {phone: '+61400000000'});
  const route = await createRoute(api, [await createBooking(api, {customerId: customer.id})]);
  await app.signIn();
  await openRoute(page);

  await pressAndHold(page.getByRole('button', {name: /^1 Linh Nguyen/}));
  await pressButton(page, 'Send SMS');
  await pressButton(page, 'Send 1 message');

  await expect(getVisibleText(page, /^SMS sent \d\d:\d\d$/)).toBeVisible();
  const smsLogs = await api.get<SmsLogList>(`/routes/${route.id}/sms`);
  expect(smsLogs.items).toMatchObject([{to: '+61400000000', status: 'sent'}]);
  await openStopMenu(page, 1);
  await pressButton(page, /^Open booking/);
  await expect(getVisibleText(page, 'SMS sent to customer')).toBeVisible();
});
