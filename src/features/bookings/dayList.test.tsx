import {act, fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';
import {addDays, getToday} from '@/shared/lib/businessTime';
import {formatDate} from '@/shared/lib/formatDate';
import {buildBooking, buildBookingPage} from '../../../dev/fake-api/responses/bookings';
import {fillField, openTab, pressButton, renderApp} from '../../../test/renderApp';
import {api, socketServer} from '../../../test/testEnvironment';

afterEach(() => jest.restoreAllMocks());

async function openBookings(bookings = [buildBooking()]) {
  api.setResponse('GET /bookings', buildBookingPage(bookings));
  await renderApp();
  await openTab('Bookings');
}

async function expectLastQuery(query: object) {
  await waitFor(() => expect(api.getRequests('GET /bookings').at(-1)?.query).toMatchObject(query));
}

async function filterByPallet() {
  await pressButton('Filter bookings');
  await userEvent.press(await screen.findByRole('checkbox', {name: 'Pallet'}));
}

it('says when a day has no bookings', async () => {
  await openBookings([]);

  expect(await screen.findByText('No bookings for this day')).toBeOnTheScreen();
});

it("shows a collection's pickup address", async () => {
  await openBookings([buildBooking({kind: 'collection'})]);

  expect(await screen.findByText('12 Bourke Road, Alexandria')).toBeOnTheScreen();
});

it('filters by the pressed status chip', async () => {
  await openBookings();

  await userEvent.press(await screen.findByRole('radio', {name: 'Pending 1'}));

  await expectLastQuery({date: getToday(), status: ['pending']});
});

it('returns to today from another week', async () => {
  await openBookings();
  await pressButton('Pick a date');
  await fillField('Pick a date picker', addDays(getToday(), 14));

  await pressButton('Back to today');

  expect(await screen.findByRole('radio', {name: formatDate(getToday(), 'long')})).toBeChecked();
});

it('applies a filter from the sheet', async () => {
  await openBookings();

  await filterByPallet();

  await expectLastQuery({jobType: ['pallet']});
});

it('removes a filter with its chip', async () => {
  await openBookings();
  await screen.findByText('RB-10482');
  api.setResponse('GET /bookings', buildBookingPage([]));
  await filterByPallet();
  await pressButton('No matches');

  await pressButton('Remove filter Pallet');

  expect(await screen.findByText('RB-10482')).toBeOnTheScreen();
});

it('lists the picked date', async () => {
  await openBookings();

  await pressButton('Pick a date');
  await fireEvent.changeText(screen.getByLabelText('Pick a date picker'), '2027-03-05');

  await expectLastQuery({date: '2027-03-05'});
});

it('turns over at Sydney midnight', async () => {
  const getNow = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-12T23:59:00+11:00'));
  await openBookings();
  await expectLastQuery({date: '2027-01-12'});

  await act(() => getNow.mockReturnValue(Date.parse('2027-01-13T00:00:00+11:00')));

  await expectLastQuery({date: '2027-01-13'});
});

it('applies the same tab params each time they arrive', async () => {
  await openBookings();
  await openTab('Dispatch');
  await pressButton('Assign drivers');
  await userEvent.press(await screen.findByRole('radio', {name: 'All 1'}));
  await pressButton('Close');
  await openTab('Dispatch');

  await pressButton('Assign drivers');

  expect(await screen.findByRole('radio', {name: 'Pending 1'})).toBeChecked();
  expect(screen.getByText('0 selected')).toBeOnTheScreen();
});

it('refetches when the server reports a change', async () => {
  await openBookings();
  await screen.findByText('RB-10482');
  api.setResponse('GET /bookings', buildBookingPage([buildBooking({status: 'cancelled'})]));

  await socketServer.sendEvent({type: 'booking.changed', ids: ['booking-1']});

  expect(await screen.findByRole('radio', {name: 'Cancelled 1'})).toBeOnTheScreen();
});

it('shows the date of each search result', async () => {
  await openBookings([buildBooking({deliveryDate: '2020-06-01'})]);

  await pressButton('Search bookings');
  await fillField('Search bookings', ' linh ');

  expect(await screen.findByText('1 Jun 2020, 10:00–12:00')).toBeOnTheScreen();
  await expectLastQuery({q: 'linh'});
});
