import {screen, userEvent} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {buildBooking, buildBookingPage} from '../../../dev/fake-api/responses/bookings';
import {buildCustomer} from '../../../dev/fake-api/responses/customers';
import {fillField, openDrawerEntry, pressButton, renderApp} from '../../../test/renderApp';
import {api} from '../../../test/testEnvironment';

const customer = buildCustomer();

beforeEach(async () => {
  api.setResponse('GET /customers', ({query}) => ({
    items: query.q ? [] : [customer],
    nextCursor: null,
  }));
  api.setResponse('GET /customers/customer-1', customer);
  api.setResponse('GET /rate-cards', {items: [], nextCursor: null});
  await renderApp({role: 'dispatcher'});
  await openDrawerEntry('Customers');
});

async function fillNewCustomer() {
  await pressButton('Add customer');
  await fillField('Name', 'Banksia Books');
  await fillField('Phone', '0491 570 156');
}

it('clears a search that matches nobody', async () => {
  await fillField('Search name, phone or email', 'zzz');

  await pressButton('Clear filters');

  expect(await screen.findByText('Linh Nguyen')).toBeOnTheScreen();
});

it('calls a customer from the profile', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await pressButton(/Linh Nguyen/);

  await pressButton('Call');

  expect(openUrl).toHaveBeenCalledWith('tel:+61491570006');
});

it('lists the bookings of the customer on the profile', async () => {
  api.setResponse('GET /bookings', ({query}) =>
    buildBookingPage(query.customerId === customer.id ? [buildBooking({ref: 'RB-777'})] : []),
  );

  await pressButton(/Linh Nguyen/);

  expect(await screen.findByText('RB-777')).toBeOnTheScreen();
});

it('opens a listed customer offline', async () => {
  await screen.findByText('Linh Nguyen');
  api.setReachable(false);

  await pressButton(/Linh Nguyen/);

  expect(await screen.findByRole('button', {name: 'Call'})).toBeOnTheScreen();
});

it('requires a rate card for a business', async () => {
  await fillNewCustomer();
  await userEvent.press(screen.getByRole('radio', {name: 'Business'}));

  await pressButton('Save customer');

  expect(await screen.findByText('Choose a rate card for this business')).toBeOnTheScreen();
});

it('retries a failed save with the same id', async () => {
  api.setProblem('POST /customers', {status: 500, code: 'internal_error'});
  await fillNewCustomer();
  await pressButton('Save customer');
  await screen.findByText('Something went wrong. Try again.');
  api.setResponse('POST /customers', customer);
  api.setResponse('PATCH /customers/*', customer);

  await pressButton('Save customer');
  await screen.findByText('Customer saved');

  const [firstRequest, secondRequest] = api.getRequests('POST /customers');
  expect(secondRequest!.body).toEqual(firstRequest!.body);
});

it('keeps an edit on top of the reloaded version after a conflict', async () => {
  const newerFields = {email: 'linh@example.com', updatedAt: '2027-01-12T01:00:00.000Z'};
  api.setProblem('PATCH /customers/*', {status: 409, code: 'stale_update'});
  await pressButton(/Linh Nguyen/);
  await pressButton('Edit customer');
  await fillField('Name', 'Linh Nguyễn');
  await pressButton('Save customer');
  api.setResponse('GET /customers/customer-1', buildCustomer(newerFields));

  await pressButton('Reload');
  await screen.findByDisplayValue('linh@example.com');
  await pressButton('Save customer');

  expect(api.getRequests('PATCH /customers/*')[1]!.body).toMatchObject({
    name: 'Linh Nguyễn',
    ...newerFields,
  });
});

it('asks before discarding a new customer', async () => {
  await fillNewCustomer();

  await pressButton('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
