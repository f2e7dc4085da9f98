import {screen} from '@testing-library/react-native';
import type {Booking} from '@/shared/api/generated/api.schemas';
import {buildBooking, buildBookingPage} from '../../../dev/fake-api/responses/bookings';
import {fillField, openTab, pressButton, renderApp} from '../../../test/renderApp';
import {api} from '../../../test/testEnvironment';

async function openForm(buttonName: string, overrides: Partial<Booking> = {}) {
  api.setResponse('GET /bookings', buildBookingPage([buildBooking(overrides)]));
  api.setResponse('GET /bookings/booking-1', buildBooking(overrides));
  await renderApp();
  await openTab('Bookings');
  await pressButton(/RB-10482/);
  await pressButton(buttonName);
}

async function saveChanges() {
  await screen.findByRole('button', {name: 'Save changes', disabled: false});
  await pressButton('Save changes');
}

async function getSavedBody(endpoint: 'PATCH /bookings/*' | 'POST /bookings') {
  await screen.findByText('RB-10482 saved');
  return api.getRequests(endpoint).at(-1)?.body;
}

it('sends only the notes and price of a delivered booking', async () => {
  await openForm('Edit', {status: 'delivered', allowedStatuses: []});
  await fillField('Price', '65');

  await saveChanges();

  expect(await getSavedBody('PATCH /bookings/*')).toEqual({
    notes: '',
    amount: 6500,
    updatedAt: buildBooking().updatedAt,
  });
});

it('does not validate the hidden fields of a delivered booking', async () => {
  await openForm('Edit', {status: 'delivered', allowedStatuses: [], contactPhone: 'ext 12'});
  await fillField('Notes for the driver', 'Left at reception');

  await saveChanges();

  expect(await getSavedBody('PATCH /bookings/*')).toMatchObject({notes: 'Left at reception'});
});

it.each([
  ['follows the price if it equalled it', 4500, 6500],
  ['stays if it differed from the price', 20_000, 20_000],
])('the COD amount %s', async (_description, codAmount, expectedCodAmount) => {
  await openForm('Edit', {paymentType: 'cod', codAmount});
  await pressButton('Edit items');
  await fillField('Price', '65');
  await pressButton('Next: Review');

  await saveChanges();

  expect(await getSavedBody('PATCH /bookings/*')).toMatchObject({codAmount: expectedCodAmount});
});

it('says when an edit took the booking off its route', async () => {
  api.setResponse('PATCH /bookings/*', {...buildBooking(), wasRemovedFromRoute: true});
  await openForm('Edit');

  await saveChanges();

  expect(await screen.findByText('RB-10482 saved and taken off its route')).toBeOnTheScreen();
});

it('creates a copy of a failed booking with Book again', async () => {
  const {dropoffAddress, items, amount} = buildBooking();
  await openForm('Book again', {status: 'failed', failedReason: 'refused', allowedStatuses: []});
  await screen.findByRole('button', {name: 'Save booking', disabled: false});

  await pressButton('Save booking');

  expect(await getSavedBody('POST /bookings')).toMatchObject({dropoffAddress, items, amount});
});
