import {getVisibleText, openDrawerEntry, pressButton} from '../support/actions';
import {expect, test} from '../support/fixtures';
import {createBooking, createDriver, saveCompany} from '../support/records';

test('acceptance check 12: removing a driver with a future assignment is blocked', async ({
  api,
  app,
  page,
}) => {
  await saveCompany(api);
  const driver = await createDriver(api);
  const booking = await createBooking(api, {deliveryDate: '2027-01-15'});
  await api.post('/bookings/bulk/assign', {bookingIds: [booking.id], driverId: driver.id});
  await app.signIn();

  await openDrawerEntry(page, 'Drivers');
  await pressButton(page, /Jack O'Brien/);
  await pressButton(page, 'Remove driver');
  await pressButton(page, 'Remove');

  await expect(page.getByText('This driver still has work. Reassign it first.')).toBeVisible();
  expect(await api.get(`/drivers/${driver.id}`)).toMatchObject({active: true});

  await pressButton(page, /1 unfinished booking/);
  await expect(getVisibleText(page, booking.ref)).toBeVisible();
});
