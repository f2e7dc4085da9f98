import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {bookingCustomer, businessQuote} from '../../../dev/fake-api/responses/bookingForm';
import {buildBooking} from '../../../dev/fake-api/responses/bookings';
import {buildAddress} from '../../../dev/fake-api/responses/company';
import {fillField, pressButton, renderApp} from '../../../test/renderApp';
import {api} from '../../../test/testEnvironment';

const businessCustomer = {...bookingCustomer, isBusiness: true, rateCardName: 'Standard business'};

async function openForm(customer = bookingCustomer) {
  api.setResponse('GET /customers', {items: [customer], nextCursor: null});
  api.setResponse('GET /customers/customer-1', customer);
  await renderApp();
  await pressButton('New booking');
}

async function openAddresses(customer = bookingCustomer) {
  await openForm(customer);
  await pressButton(/Linh Nguyen/);
  await pressButton('Next: Addresses');
}

async function openItems(customer = bookingCustomer) {
  await openAddresses(customer);
  await fillField('Drop-off address', '3/45 bourke');
  await pressButton(/^3\/45 Bourke Street/);
  await pressButton('Next: Items');
  await fillField('Description, item 1', 'Carton');
}

async function openReview() {
  await openItems();
  await fillField('Price', '$1,250.5');
  await pressButton('Next: Review');
}

async function saveBooking() {
  await screen.findByText('Total');
  await pressButton('Save booking');
  await screen.findByText('RB-10482 saved');
  return api.getRequests('POST /bookings').map(request => request.body);
}

it('saves the typed price in cents', async () => {
  await openReview();

  expect(await saveBooking()).toMatchObject([{amount: 125_050, paymentType: 'prepaid'}]);
});

it('defaults the COD amount to the business rate', async () => {
  api.setResponse('POST /bookings/quote', businessQuote);
  await openItems(businessCustomer);
  await userEvent.press(screen.getByRole('radio', {name: 'COD'}));
  await pressButton('Next: Review');

  expect(await saveBooking()).toMatchObject([{codAmount: 4000}]);
});

it('stays on a step that has an invalid field', async () => {
  await openAddresses();

  await pressButton('Next: Items');

  expect(await screen.findByText('Choose an address from the suggestions')).toBeOnTheScreen();
});

it('offers a matching recent address before the search results', async () => {
  const address = buildAddress({text: '99 Bourke Street, Redfern NSW 2016'});
  api.setResponse('GET /customers/*/recent-addresses', {items: [{address, useCount: 6}]});
  await openAddresses();

  await fillField('Drop-off address', 'bourke st');
  await screen.findByRole('button', {name: /Surry Hills/});

  expect(screen.getAllByRole('button', {name: /Bourke Street/})[0]).toHaveAccessibleName(
    `${address.text} · Used 6 times`,
  );
});

it('omits a recent address whose number only contains the typed one', async () => {
  const address = buildAddress({text: '145 Bourke Street, Redfern NSW 2016'});
  api.setResponse('GET /customers/*/recent-addresses', {items: [{address, useCount: 6}]});
  await openAddresses();
  await screen.findByRole('button', {name: /Redfern/});

  await fillField('Drop-off address', '45 bourke st');
  await screen.findByRole('button', {name: /Surry Hills/});

  expect(screen.queryByRole('button', {name: /Redfern/})).toBeNull();
});

it('keeps the text of an address search across steps', async () => {
  await openAddresses();
  await fillField('Drop-off address', '3/45 bourke');

  await pressButton('Back');
  await pressButton('Next: Addresses');

  expect(await screen.findByLabelText('Drop-off address')).toHaveDisplayValue('3/45 bourke');
});

it('keeps the address when a delivery becomes a collection', async () => {
  await openItems();

  await userEvent.press(screen.getByRole('tab', {name: 'Customer, step 1 of 4'}));
  await userEvent.press(await screen.findByRole('radio', {name: 'Collection'}));
  await pressButton('Next: Addresses');

  expect(await screen.findByRole('button', {name: /^Pickup address, 3\/45/})).toBeOnTheScreen();
});

it('prefills a new customer with the phone number that was searched for', async () => {
  await openForm();
  await fillField('Search customers', '0491570156');

  await pressButton('New customer');

  expect(await screen.findByLabelText('Phone')).toHaveDisplayValue('0491 570 156');
});

it('refuses a window shorter than 30 minutes', async () => {
  await openReview();
  await pressButton('To, 17:00');
  await fireEvent.changeText(screen.getByLabelText('To picker'), '08:29');

  await pressButton('Save booking');

  expect(await screen.findByText(/at least 30 minutes/)).toBeOnTheScreen();
  expect(api.getRequests('POST /bookings')).toEqual([]);
});

it('returns to the step of a server field error with its input', async () => {
  const errors = [{field: 'dropoffAddress', code: 'no_road_nearby'}];
  api.setProblem('POST /bookings/quote', {status: 422, code: 'no_road_nearby', errors});

  await openReview();

  expect(await screen.findByText(/No road near this address/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /^Drop-off address, 3\/45/})).toBeOnTheScreen();
});

it('retries a failed save with the same id', async () => {
  api.setProblem('POST /bookings', {status: 500, code: 'internal_error'});
  await openReview();
  await screen.findByText('Total');
  await pressButton('Save booking');
  await screen.findByText('Something went wrong. Try again.');
  api.setResponse('POST /bookings', buildBooking());

  const [firstBody, secondBody] = await saveBooking();

  expect(firstBody).toHaveProperty('id');
  expect(secondBody).toEqual(firstBody);
});

it('asks before discarding input', async () => {
  await openAddresses();

  await pressButton('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
