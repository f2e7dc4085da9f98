import {screen, userEvent} from '@testing-library/react-native';
import type {VehiclePing} from '@/shared/api/generated/api.schemas';
import {buildTrail, buildVehicle} from '../../../dev/fake-api/responses/fleet';
import {fillField, openTab, pressButton, renderApp} from '../../../test/renderApp';
import {api, socketServer} from '../../../test/testEnvironment';

const offlineVehicle = buildVehicle({
  id: 'vehicle-2',
  rego: 'DK42QP',
  online: false,
  driver: null,
  position: null,
});

async function openVehicles() {
  api.setResponse('GET /vehicles', {items: [buildVehicle(), offlineVehicle]});
  await renderApp();
  await openTab('Vehicles');
  await screen.findByText('CX81LM');
}

function sendPing(overrides: Partial<VehiclePing>, hasOnlineChange = false) {
  const {id, online, position, speedKmh, batteryPct} = buildVehicle();
  const ping = {
    vehicleId: id,
    online,
    position,
    speedKmh,
    batteryPct,
    lastPingAt: '2027-01-12T00:01:00.000Z',
  };
  return socketServer.sendEvent({
    type: 'vehicle.ping',
    vehicles: [{...ping, ...overrides}],
    hasOnlineChange,
  });
}

it('filters the list to offline vehicles', async () => {
  await openVehicles();

  await userEvent.press(screen.getByRole('radio', {name: 'Offline 1'}));

  expect(screen.getByText('DK42QP')).toBeOnTheScreen();
  expect(screen.queryByText('CX81LM')).not.toBeOnTheScreen();
});

it.each(['cx-81-lm', 'obrien'])('finds a vehicle by "%s"', async searchText => {
  await openVehicles();

  await fillField('Search rego or driver', searchText);

  expect(screen.getByText('CX81LM')).toBeOnTheScreen();
  expect(screen.queryByText('DK42QP')).not.toBeOnTheScreen();
});

it('shows a ping without a request', async () => {
  await openVehicles();
  const requestCount = api.getRequests('GET /vehicles').length;

  await sendPing({speedKmh: 60});

  expect(screen.getByText("Jack O'Brien · 60 km/h")).toBeOnTheScreen();
  expect(api.getRequests('GET /vehicles')).toHaveLength(requestCount);
});

it('ignores a ping that is older than the fetched state', async () => {
  await openVehicles();

  await sendPing({speedKmh: 60, lastPingAt: '2027-01-11T23:59:00.000Z'});

  expect(screen.getByText("Jack O'Brien · 42 km/h")).toBeOnTheScreen();
});

it('refetches the counts when a vehicle goes offline', async () => {
  await openVehicles();
  api.setResponse('GET /vehicles', {items: [buildVehicle({online: false}), offlineVehicle]});

  await sendPing({online: false}, true);

  expect(await screen.findByText('0 of 2 online')).toBeOnTheScreen();
});

it('says how many vehicles are missing from the map', async () => {
  await openVehicles();

  await pressButton('Fleet map');

  expect(await screen.findByText('1 vehicle hasn’t sent a position yet')).toBeOnTheScreen();
});

it('opens a vehicle from its marker', async () => {
  await openVehicles();
  await pressButton('Fleet map');

  await pressButton('CX81LM, Online');
  await pressButton(/Jack O'Brien/);

  expect(await screen.findByText('12.6 of 18 m³')).toBeOnTheScreen();
});

it('shows the trail of the picked date', async () => {
  const pastTrail = buildTrail({
    distanceKm: 38.2,
    startedAt: '2026-12-01T08:00:00+11:00',
    endedAt: '2026-12-01T15:30:00+11:00',
  });
  api.setResponse('GET /vehicles/*/trail', ({query}) =>
    query.date === '2026-12-01' ? pastTrail : buildTrail(),
  );
  await openVehicles();
  await pressButton(/CX81LM/);

  await pressButton('Trail date, Today');
  await fillField('Trail date picker', '2026-12-01');

  expect(await screen.findByText('38.2 km driven · 08:00–15:30')).toBeOnTheScreen();
});
