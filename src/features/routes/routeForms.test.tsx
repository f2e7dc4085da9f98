import {screen, userEvent} from '@testing-library/react-native';
import {buildBooking, buildBookingPage} from '../../../dev/fake-api/responses/bookings';
import {buildRoute, buildRouteList} from '../../../dev/fake-api/responses/routes';
import {fillField, openTab, pressButton, renderApp} from '../../../test/renderApp';
import {api} from '../../../test/testEnvironment';

beforeEach(async () => {
  api.setResponse('GET /routes', buildRouteList({items: [buildRoute()]}));
  api.setResponse('GET /bookings', buildBookingPage([buildBooking()]));
  await renderApp();
  await openTab('Routes');
});

async function openRouteAction(name: RegExp) {
  await pressButton(/Stops done/);
  await pressButton('More actions');
  await pressButton(name);
}

it('names a refused booking and keeps the selection', async () => {
  api.setProblem('POST /routes', {status: 422, code: 'booking_already_routed', subject: 'RB-1'});
  await pressButton('New route');
  await userEvent.press(await screen.findByRole('checkbox'));

  await pressButton('Create route with 1 stop');

  expect(await screen.findByText('RB-1 is already on a route.')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox')).toBeChecked();
});

it("loads a colleague's start time on Reload after a conflict", async () => {
  api.setProblem('PATCH /routes/*', {status: 409, code: 'stale_update'});
  await openRouteAction(/^Edit route/);
  await pressButton('Start time, 09:00');
  await fillField('Start time picker', '07:30');
  await pressButton('Save route');
  api.setResponse('GET /routes/*', buildRoute({startTime: '08:15'}));

  await pressButton('Reload');

  expect(await screen.findByRole('button', {name: 'Start time, 08:15'})).toBeOnTheScreen();
});

it('keeps an entered window when saving fails offline', async () => {
  await pressButton(/Stops done/);
  await pressButton(/1 King Street/);
  await pressButton('Edit window');
  await pressButton('To, 12:00');
  await fillField('To picker', '14:00');
  api.setReachable(false);

  await pressButton('Save window');

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'To, 14:00'})).toBeOnTheScreen();
});

it('returns to the list after a route is deleted', async () => {
  api.setResponse('DELETE /routes/*', undefined);
  await openRouteAction(/^Delete route/);
  api.setResponse('GET /routes', buildRouteList());

  await pressButton('Delete');

  expect(await screen.findByText('No routes for this day')).toBeOnTheScreen();
});
