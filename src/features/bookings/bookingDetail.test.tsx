import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import type {Booking} from '@/shared/api/generated/api.schemas';
import {
  buildBooking,
  buildBookingPage,
  buildBulkResult,
} from '../../../dev/fake-api/responses/bookings';
import {fillField, openTab, pressButton, renderApp} from '../../../test/renderApp';
import {api, services, socketServer} from '../../../test/testEnvironment';

const inTransit: Partial<Booking> = {
  status: 'in_transit',
  allowedStatuses: ['delivered', 'failed', 'cancelled'],
};

async function listBooking(overrides: Partial<Booking> = {}, user = {}) {
  const booking = buildBooking(overrides);
  api.setResponse('GET /bookings', buildBookingPage([booking]));
  api.setResponse('GET /bookings/booking-1', booking);
  await renderApp(user);
  await openTab('Bookings');
  await screen.findByText(booking.ref);
}

async function openBooking(overrides: Partial<Booking> = {}, user = {}) {
  await listBooking(overrides, user);
  await pressButton(/RB-10482/);
}

async function selectStatus(name: RegExp) {
  await pressButton('Update status');
  await userEvent.press(await screen.findByRole('radio', {name}));
}

it('opens a listed booking without a connection', async () => {
  await listBooking();
  api.setReachable(false);

  await pressButton(/RB-10482/);

  expect(await screen.findByText('1 × Carton')).toBeOnTheScreen();
});

it('calls the customer', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await openBooking();

  await pressButton('Call Linh Nguyen');

  expect(openUrl).toHaveBeenCalledWith('tel:+61491570006');
});

it('offers only the allowed statuses', async () => {
  await openBooking();

  await pressButton('Update status');

  expect(await screen.findByRole('radio', {name: /Cancelled/})).toBeOnTheScreen();
  expect(screen.queryByRole('radio', {name: /Delivered/})).toBeNull();
});

it('asks for the reason of a failure', async () => {
  await openBooking(inTransit);
  await selectStatus(/Failed/);

  await pressButton('Mark failed');

  expect(await screen.findByText('Choose why it failed.')).toBeOnTheScreen();
});

it('sends the reason and note once the failure is confirmed', async () => {
  api.setResponse('POST /bookings/bulk/status', buildBulkResult());
  await openBooking(inTransit);
  await selectStatus(/Failed/);
  await userEvent.press(await screen.findByRole('radio', {name: 'No access'}));
  await fillField('Note (optional)', 'Gate locked');

  await pressButton('Mark failed');
  await pressButton('Confirm');

  await screen.findByText('RB-10482 updated');
  expect(api.getRequests('POST /bookings/bulk/status')).toMatchObject([
    {body: {status: 'failed', failedReason: 'no_access', failedNote: 'Gate locked'}},
  ]);
});

it('sends nothing when a final status is not confirmed', async () => {
  await openBooking(inTransit);
  await selectStatus(/Delivered/);

  await pressButton('Mark delivered');
  await pressButton('Go back');

  expect(api.getRequests('POST /bookings/bulk/status')).toEqual([]);
});

it('deletes after confirmation and returns to the list', async () => {
  api.setResponse('DELETE /bookings/booking-1', undefined);
  await openBooking();

  await pressButton('More actions');
  await pressButton('Delete');
  await screen.findByText('Delete RB-10482?');
  await pressButton('Delete');

  expect(await screen.findByText('RB-10482 deleted')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Timeline')).toBeNull());
});

it('offers a dispatcher no Delete', async () => {
  await openBooking({}, {role: 'dispatcher'});

  await pressButton('More actions');

  await screen.findByRole('button', {name: 'Book again'});
  expect(screen.queryByRole('button', {name: 'Delete'})).toBeNull();
});

it('says when someone else has deleted the booking', async () => {
  await openBooking();
  api.setProblem('GET /bookings/booking-1', {status: 404, code: 'not_found'});

  await socketServer.sendEvent({type: 'booking.changed', ids: ['booking-1']});

  expect(await screen.findByText('Someone else has deleted this.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Update status'})).toBeNull();
});

it('says that a booking has no size instead of showing zeros', async () => {
  await openBooking({
    items: [{description: 'Carton', qty: 1, weightKg: 0, volumeM3: 0}],
    totalWeightKg: 0,
    totalVolumeM3: 0,
  });

  expect(await screen.findByText('No weight or volume')).toBeOnTheScreen();
  expect(screen.queryByText(/0 kg/)).toBeNull();
});

it('hides an open sheet when a notification opens a conversation', async () => {
  await openBooking(inTransit);
  await selectStatus(/^Failed/);

  await act(() => services.pushGateway.dispatchTap({type: 'conversation', id: 'conversation-1'}));

  await waitFor(() => expect(screen.queryByRole('heading', {name: 'Update status'})).toBeNull());
});
