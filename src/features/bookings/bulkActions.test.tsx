import {screen, userEvent} from '@testing-library/react-native';
import {range} from 'es-toolkit';
import * as bookingCardModule from '@/entities/booking/BookingCard';
import {addDays, getToday} from '@/shared/lib/businessTime';
import {
  buildAssignmentOption,
  buildBooking,
  buildBookingPage,
  buildBulkResult,
} from '../../../dev/fake-api/responses/bookings';
import {openTab, pressButton, renderApp} from '../../../test/renderApp';
import {api, socketServer} from '../../../test/testEnvironment';

const overload = buildAssignmentOption({peakVolumeM3: 21.4, exceededLimits: ['volume']});

afterEach(() => jest.restoreAllMocks());

function buildBookings(count: number) {
  return range(1, count + 1).map(index =>
    buildBooking({id: `booking-${index}`, ref: `RB-${10_000 + index}`}),
  );
}

async function startSelection(firstPage = buildBookingPage(buildBookings(3))) {
  api.setResponse('GET /bookings', firstPage);
  await renderApp();
  await openTab('Bookings');
  await userEvent.longPress(await screen.findByRole('button', {name: /RB-10001/}));
  await screen.findByText('1 selected');
}

async function selectDriver(option = buildAssignmentOption()) {
  api.setResponse('POST /bookings/bulk/assignment-options', {items: [option]});
  await pressButton('Assign');
  await userEvent.press(await screen.findByRole('radio', {name: /Jack O'Brien/}));
}

it('renders only the affected card when one of 2,000 is selected', async () => {
  const renderCard = jest.spyOn(bookingCardModule, 'BookingCard');
  await startSelection(buildBookingPage(buildBookings(2000)));
  renderCard.mockClear();

  await userEvent.press(screen.getByRole('checkbox', {name: /RB-10002/}));

  expect(renderCard.mock.calls.map(([props]) => props.booking.ref)).toEqual(['RB-10002']);
});

it('loads the next page for Select all, and stops at 200', async () => {
  const bookings = buildBookings(250);
  await startSelection(buildBookingPage(bookings.slice(0, 50), {nextCursor: 'next'}));
  api.setResponse('GET /bookings', buildBookingPage(bookings.slice(50)));

  await pressButton('Select all');

  expect(await screen.findByText('200 selected')).toBeOnTheScreen();
});

it('deselects a booking that leaves the list', async () => {
  await startSelection();
  api.setResponse('GET /bookings', buildBookingPage(buildBookings(3).slice(1)));

  await socketServer.sendEvent({type: 'booking.changed', ids: ['booking-1']});

  expect(await screen.findByText('0 selected')).toBeOnTheScreen();
});

it('sends the override after showing the capacity warning', async () => {
  api.setResponse('POST /bookings/bulk/assign', buildBulkResult());
  await startSelection();
  await selectDriver(overload);
  await screen.findByText(/^CX81LM would be 3.4 m³ over capacity/);

  await pressButton('Assign anyway');

  await screen.findByText('RB-10001 updated');
  expect(api.getRequests('POST /bookings/bulk/assign')).toMatchObject([
    {body: {bookingIds: ['booking-1'], driverId: 'driver-1', overrideCapacity: true}},
  ]);
});

it('asks before overriding an overload that arose after the sheet opened', async () => {
  api.setProblem('POST /bookings/bulk/assign', {
    status: 422,
    code: 'capacity_exceeded',
    overloads: [overload],
  });
  await startSelection();
  await selectDriver();

  await pressButton("Assign to Jack O'Brien");

  expect(await screen.findByText('Over capacity')).toBeOnTheScreen();
  expect(api.getRequests('POST /bookings/bulk/assign')).toMatchObject([
    {body: {overrideCapacity: false}},
  ]);
});

it('lists the skipped bookings under the summary', async () => {
  api.setResponse(
    'POST /bookings/bulk/unassign',
    buildBulkResult({
      updatedIds: ['booking-1', 'booking-2'],
      skipped: [{id: 'booking-3', reason: 'already_delivered'}],
    }),
  );
  await startSelection();
  await pressButton('Select all');

  await pressButton('Unassign');
  await pressButton('Confirm');

  expect(await screen.findByText('2 updated, 1 skipped: already delivered')).toBeOnTheScreen();
  expect(screen.getByText('RB-10003 · Linh Nguyen')).toBeOnTheScreen();
});

it('says that a rescheduled booking left its route', async () => {
  api.setResponse(
    'POST /bookings/bulk/reschedule',
    buildBulkResult({removedFromRouteIds: ['booking-1']}),
  );
  await startSelection();

  await pressButton('Reschedule');
  await userEvent.press(await screen.findByRole('radio', {name: 'Tomorrow'}));
  await pressButton(/^Move to/);

  expect(await screen.findByText('RB-10001 updated and taken off its route')).toBeOnTheScreen();
  expect(api.getRequests('POST /bookings/bulk/reschedule')).toMatchObject([
    {body: {deliveryDate: addDays(getToday(), 1)}},
  ]);
});

it('keeps the chosen driver when the server is unreachable', async () => {
  await startSelection();
  await selectDriver();
  api.setReachable(false);

  await pressButton("Assign to Jack O'Brien");

  expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: /Jack O'Brien/})).toBeChecked();
});

it('refuses to plan a route across dates', async () => {
  const bookings = [...buildBookings(1), buildBooking({id: 'other', deliveryDate: '2027-01-13'})];
  await startSelection(buildBookingPage(bookings));
  await pressButton('Select all');

  await pressButton('Plan route');

  expect(await screen.findByText(/^A route covers one day/)).toBeOnTheScreen();
});
