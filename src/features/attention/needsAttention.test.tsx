import {screen, userEvent} from '@testing-library/react-native';
import {Linking} from 'react-native';
import type {AttentionBooking} from '@/shared/api/generated/api.schemas';
import {buildAttention} from '../../../dev/fake-api/responses/fleet';
import {buildRoute} from '../../../dev/fake-api/responses/routes';
import {pressButton, renderApp} from '../../../test/renderApp';
import {api} from '../../../test/testEnvironment';

const lateBooking: AttentionBooking = {
  id: 'booking-1',
  ref: 'RB-10482',
  customerName: 'Linh Nguyen',
  addressText: '3/45 Bourke Street, Surry Hills NSW 2010',
  windowStart: '09:00',
  windowEnd: '11:00',
  driver: {id: 'driver-2', name: 'Mia Thompson', phone: '+61491570157'},
  routeId: 'route-1',
  eta: '2027-01-12T00:18:00.000Z',
  lateMinutes: 18,
  failedReason: null,
};

function renderLateBooking(overrides: Partial<AttentionBooking> = {}) {
  api.setResponse(
    'GET /dispatch/attention',
    buildAttention({late: {count: 3, items: [{...lateBooking, ...overrides}]}}),
  );
  return renderApp();
}

it('says that all is on track without problems', async () => {
  await renderApp();

  expect(await screen.findByText('All on track')).toBeOnTheScreen();
});

it.each([
  [lateBooking.eta, 'RB-10482 due by 11:00, ETA 11:18'],
  [null, 'RB-10482 was due by 11:00'],
])('summarises a late booking with eta %s on Dispatch', async (eta, expectedText) => {
  await renderLateBooking({eta});

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('calls the driver of a late booking', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderLateBooking();
  await pressButton(/3 running late/);

  await pressButton('Call Mia Thompson');

  expect(openUrl).toHaveBeenCalledWith('tel:+61491570157');
});

it('opens the route of a late booking at its stop', async () => {
  api.setResponse('GET /routes/*', buildRoute());
  await renderLateBooking({id: 'booking-2'});
  await pressButton(/3 running late/);

  await pressButton('Open route');

  expect(await screen.findByRole('button', {name: /2 King Street/})).toBeSelected();
});

it('says that a reassigned booking has left its route', async () => {
  api.setResponse('POST /bookings/bulk/assign', {
    updatedIds: ['booking-1'],
    skipped: [],
    removedFromRouteIds: ['booking-1'],
  });
  await renderLateBooking();
  await pressButton('See all 3');

  await pressButton('Reassign');
  await userEvent.press(await screen.findByRole('radio', {name: /Jack O'Brien/}));

  expect(
    await screen.findByText("RB-10482 assigned to Jack O'Brien and taken off its route"),
  ).toBeOnTheScreen();
});
