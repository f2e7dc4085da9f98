import {screen, userEvent, waitFor} from '@testing-library/react-native';
import type {DeliveryTimeReport} from '@/shared/api/generated/api.schemas';
import {addDays, getToday} from '@/shared/lib/businessTime';
import {fillField, openDrawerEntry, pressButton, renderApp} from '../../../test/renderApp';
import {api} from '../../../test/testEnvironment';

const ENDPOINT = 'GET /reports/delivery-time';

function setReportTotals(totals: DeliveryTimeReport['totals']) {
  api.setResponse<DeliveryTimeReport>(ENDPOINT, {
    totals,
    rows: [{key: 'driver-1', label: 'Mia Thompson', ...totals}],
    days: [{key: getToday(), label: getToday(), ...totals}],
  });
}

async function openDeliveryTimeReport(totals = {early: 1, onTime: 8, late: 1}) {
  setReportTotals(totals);
  await renderApp();
  await openDrawerEntry('Reports');
  await pressButton(/^Delivery time/);
}

it('leaves the staff report out of a dispatcher’s menu', async () => {
  await renderApp({role: 'dispatcher'});

  await openDrawerEntry('Reports');

  expect(await screen.findByText('Driver summary')).toBeOnTheScreen();
  expect(screen.queryByText('Staff report')).toBeNull();
});

it('includes today in the 30-day range', async () => {
  await openDeliveryTimeReport();

  await userEvent.press(screen.getByRole('radio', {name: '30 days'}));

  await waitFor(() =>
    expect(api.getRequests(ENDPOINT).at(-1)?.query).toEqual({
      from: addDays(getToday(), -29),
      to: getToday(),
    }),
  );
});

it('refuses a custom range over 366 days', async () => {
  await openDeliveryTimeReport();
  await userEvent.press(screen.getByRole('radio', {name: 'Custom'}));

  await pressButton(/^From/);
  await fillField('From picker', addDays(getToday(), -366));

  expect(await screen.findByText('Choose at most 366 days')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Show report'})).toBeDisabled();
});

it('lists the bookings behind a row', async () => {
  await openDeliveryTimeReport();

  await pressButton(/^Mia Thompson/);

  await waitFor(() =>
    expect(api.getRequests('GET /bookings').at(-1)?.query).toMatchObject({
      from: addDays(getToday(), -6),
      to: getToday(),
      status: ['delivered'],
      driverId: ['driver-1'],
    }),
  );
});

it('shows an empty state when every total is zero', async () => {
  await openDeliveryTimeReport({early: 0, onTime: 0, late: 0});

  expect(await screen.findByText('Nothing delivered in this range')).toBeOnTheScreen();
});

it('shows current figures on returning from a booking list', async () => {
  await openDeliveryTimeReport();
  await pressButton(/^Mia Thompson/);
  setReportTotals({early: 0, onTime: 3, late: 1});

  await pressButton('Back');

  expect(await screen.findByText('75%')).toBeOnTheScreen();
});
