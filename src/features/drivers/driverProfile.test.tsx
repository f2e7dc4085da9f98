import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {getQueryCacheKey} from '@/shared/api/queryPersistence';
import {buildBooking, buildBookingPage} from '../../../dev/fake-api/responses/bookings';
import {buildDriver} from '../../../dev/fake-api/responses/company';
import {openDrawerEntry, pressButton, renderApp} from '../../../test/renderApp';
import {api, services, socketServer} from '../../../test/testEnvironment';

async function openDriverList(role: 'admin' | 'dispatcher' = 'admin') {
  await renderApp({role});
  await openDrawerEntry('Drivers');
  await screen.findByText("Jack O'Brien");
}

it('filters the list by presence', async () => {
  const offlineDriver = buildDriver({id: 'driver-2', name: 'Mia Thompson', online: false});
  api.setResponse('GET /drivers', {items: [buildDriver(), offlineDriver]});
  await openDriverList();

  await userEvent.press(screen.getByRole('radio', {name: 'Offline 1'}));

  expect(screen.getByText('Mia Thompson')).toBeOnTheScreen();
  expect(screen.queryByText("Jack O'Brien")).toBeNull();
});

it("offers bulk actions on the driver's bookings without a long press", async () => {
  api.setResponse('GET /bookings', buildBookingPage([buildBooking()]));
  await openDriverList();
  await pressButton(/Jack O'Brien/);
  await pressButton(/^All bookings/);

  await pressButton('Select bookings');

  expect(await screen.findByRole('button', {name: 'Unassign'})).toBeOnTheScreen();
});

it("opens the dialer with the driver's number", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await openDriverList();

  await pressButton(/Jack O'Brien/);
  await pressButton('Call');

  expect(openUrl).toHaveBeenCalledWith('tel:+61491570156');
});

it('offers a dispatcher nothing that is for administrators', async () => {
  await openDriverList('dispatcher');

  await pressButton(/Jack O'Brien/);
  await screen.findByText('Personal and work');

  expect(screen.queryByText('Tax and payment')).toBeNull();
  expect(screen.queryByRole('button', {name: /(Edit|Remove) driver/})).toBeNull();
});

it('shows the profile offline, without the tax and payment details', async () => {
  await openDriverList();
  api.setReachable(false);

  await pressButton(/Jack O'Brien/);

  expect(await screen.findByText(/aren’t kept on your phone/)).toBeOnTheScreen();
  expect(screen.getByText('0491 570 156')).toBeOnTheScreen();
});

it('keeps the tax and payment details out of the persisted cache', async () => {
  api.setResponse('GET /drivers/driver-1', buildDriver({tfn: '••••••782', bankBsb: '062000'}));
  await openDriverList();
  await pressButton(/Jack O'Brien/);
  await screen.findByText('••• ••• 782');

  // The new name identifies a cache write that happened after the details had loaded.
  api.setResponse('GET /drivers', {items: [buildDriver({name: 'Jack Byrne'})]});
  await socketServer.closeConnection();
  const cache = await waitFor(async () => {
    const storedValue = await services.keyValueStorage.getItem(getQueryCacheKey('staff-1'));
    expect(storedValue).toContain('Jack Byrne');
    return storedValue;
  });

  expect(cache).not.toMatch(/•782|062000/);
});
