import {act, screen, waitFor} from '@testing-library/react-native';
import {buildDispatchSummary} from '../../../dev/fake-api/responses/dispatch';
import {pressButton, renderApp} from '../../../test/renderApp';
import {api, services, socketServer} from '../../../test/testEnvironment';

afterEach(() => jest.useRealTimers());

it('shows the earnings that the server sends', async () => {
  await renderApp();

  expect(await screen.findByRole('button', {name: 'Earnings, $4,286, today'})).toBeOnTheScreen();
});

it('has no earnings tile for a dispatcher', async () => {
  api.setResponse('GET /dispatch/summary', buildDispatchSummary({earnings: undefined}));

  await renderApp({role: 'dispatcher'});
  await screen.findByText('Drivers online');

  expect(screen.queryByText('Earnings')).toBeNull();
});

it('updates the counts when a booking changes elsewhere', async () => {
  await renderApp();
  await screen.findByRole('button', {name: 'Completed, 27'});
  api.setResponse('GET /dispatch/summary', buildDispatchSummary({completedCount: 28}));

  await socketServer.sendEvent({type: 'booking.changed', ids: null});

  expect(await screen.findByRole('button', {name: 'Completed, 28'})).toBeOnTheScreen();
});

it('shows a day’s values when its column is tapped', async () => {
  const {lastSevenDays} = buildDispatchSummary();
  api.setResponse(
    'GET /dispatch/summary',
    buildDispatchSummary({lastSevenDays: lastSevenDays.slice(-1)}),
  );
  await renderApp();

  await pressButton(/, Delivered 27, /);

  expect(screen.getByText('Delivered 27')).toBeOnTheScreen();
});

it('requests the weather at the device’s position when permitted', async () => {
  jest
    .spyOn(services.deviceLocation, 'getApproximatePosition')
    .mockResolvedValue({lat: -33.8, lng: 151.1});

  await renderApp();

  await waitFor(() =>
    expect(api.getRequests('GET /weather').at(-1)?.query).toEqual({lat: -33.8, lng: 151.1}),
  );
});

it('shows the depot’s weather when location is denied', async () => {
  await renderApp();

  expect(await screen.findByText('26°')).toBeOnTheScreen();
  expect(api.getRequests('GET /weather').at(-1)?.query).toEqual({});
});

it('hides the weather values when the request fails', async () => {
  api.setProblem('GET /weather', {status: 503, code: 'weather_unavailable'});

  await renderApp();

  expect(await screen.findByText('Unavailable')).toBeOnTheScreen();
});

it('shows the set-up checklist while there is no driver', async () => {
  api.setResponse('GET /dispatch/summary', buildDispatchSummary({driverCount: 0}));
  api.setResponse('GET /rate-cards', {items: [], nextCursor: null});

  await renderApp();

  expect(await screen.findByRole('button', {name: /Add a driver/})).toBeOnTheScreen();
});

it('loads on Retry after a server error', async () => {
  api.setProblem('GET /dispatch/summary', {status: 500, code: 'internal_error'});
  await renderApp();
  await screen.findByText('Couldn’t load this');
  api.setResponse('GET /dispatch/summary', buildDispatchSummary());

  await pressButton('Retry');

  expect(await screen.findByText('Drivers online')).toBeOnTheScreen();
});

it('treats an unreachable server as offline, and keeps the tiles', async () => {
  await renderApp();
  await screen.findByText('Drivers online');
  api.setReachable(false);
  socketServer.setReachable(false);

  await socketServer.closeConnection();

  expect(await screen.findByText(/^Offline, last updated \d\d:\d\d/)).toBeOnTheScreen();
  expect(screen.getByText('Drivers online')).toBeOnTheScreen();
});

it('turns the day over at Sydney midnight', async () => {
  jest.useFakeTimers({now: new Date('2027-01-10T12:30:00Z')});
  await renderApp();
  await screen.findByText('Sunday 10 January');

  jest.setSystemTime(new Date('2027-01-10T13:00:00Z'));
  await act(() => jest.advanceTimersByTime(5000));

  expect(await screen.findByText('Monday 11 January')).toBeOnTheScreen();
});
