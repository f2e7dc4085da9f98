import {getVisibleText, openDrawerEntry, pressButton} from './support/actions';
import {expect, test} from './support/fixtures';
import {createBooking, saveCompany} from './support/records';

test('a dispatcher opens a day next month from the calendar', async ({api, app, page}) => {
  await saveCompany(api);
  await createBooking(api, {customerName: 'Grace Wu', deliveryDate: '2027-02-03'});
  await app.signIn();

  await openDrawerEntry(page, 'Calendar');
  await pressButton(page, 'Next month');
  await pressButton(page, 'Wednesday 3 February, 1 booking');

  await expect(getVisibleText(page, 'Grace Wu')).toBeVisible();
});
