import {act, fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';
import {buildAddress} from '../../../dev/fake-api/responses/company';
import {buildRoute, buildRouteList, buildRouteStop} from '../../../dev/fake-api/responses/routes';
import {openTab, pressButton, renderApp} from '../../../test/renderApp';
import {api, socketServer} from '../../../test/testEnvironment';

const NEXT_VERSION = '2027-01-11T22:05:00.000Z';
const STOP_ORDER = 'PUT /routes/*/stop-order';

async function openEditor(route = buildRoute()) {
  api.setResponse('GET /routes', buildRouteList({items: [route]}));
  api.setResponse('GET /routes/*', route);
  await renderApp();
  await openTab('Routes');
  await pressButton(/Stops done/);
  await screen.findByRole('button', {name: 'Depot'});
}

function getPinLabels() {
  return screen.getAllByRole('button', {name: /^Stop \d/}).map(pin => pin.props.accessibilityLabel);
}

async function moveStopUp(rowName: RegExp) {
  await fireEvent(screen.getByRole('button', {name: rowName}), 'accessibilityAction', {
    nativeEvent: {actionName: 'moveUp'},
  });
}

function setOptimisation(overrides = {}) {
  const route = buildRoute({avoidTolls: true, updatedAt: NEXT_VERSION});
  const optimisation = {route, windowViolations: [], savedKm: 4.2, savedMinutes: 11};
  api.setResponse('POST /routes/optimise', {...optimisation, ...overrides});
}

it('selects the row of a tapped pin', async () => {
  await openEditor();

  await pressButton('Stop 2, Linh Nguyen');

  expect(screen.getByRole('button', {name: /2 King Street/})).toBeSelected();
});

it('shows the live ETA and lateness of a stop', async () => {
  const timing = {liveEta: '2027-01-12T01:18:00.000Z', lateMinutes: 18};
  await openEditor(buildRoute({stops: [buildRouteStop(1, 'Linh Nguyen', timing)]}));

  expect(screen.getByRole('button', {name: /Live 12:18 18 min late/})).toBeOnTheScreen();
});

it('sends a second move with the version that the first one returns', async () => {
  const resolvers: ((route: unknown) => void)[] = [];
  api.setResponse(STOP_ORDER, () => new Promise(resolve => resolvers.push(resolve)));
  await openEditor();
  await moveStopUp(/3 King Street/);
  await moveStopUp(/3 King Street/);
  expect(getPinLabels()[0]).toBe('Stop 1, Banksia Books');

  await act(() => resolvers[0]!(buildRoute({updatedAt: NEXT_VERSION})));

  await waitFor(() =>
    expect(api.getRequests(STOP_ORDER)[1]?.body).toEqual({
      stopIds: ['stop-3', 'stop-1', 'stop-2'],
      updatedAt: NEXT_VERSION,
    }),
  );
});

it('rolls a move back on a conflict', async () => {
  api.setProblem(STOP_ORDER, {status: 409, code: 'stale_update'});
  await openEditor();

  await pressButton(/2 King Street/);
  await pressButton('Move up');

  expect(await screen.findByText('Changed by someone else, reload')).toBeOnTheScreen();
  expect(getPinLabels()[0]).toBe('Stop 1, Coastline Cafes');
});

it('reports what an optimisation saved', async () => {
  setOptimisation();
  await openEditor();

  await pressButton('Optimise (no tolls)');

  expect(await screen.findByText(/4.2 km shorter, 11 min less driving/)).toBeOnTheScreen();
});

it('restores the order and the toll setting on Undo', async () => {
  setOptimisation();
  api.setResponse(STOP_ORDER, buildRoute());
  await openEditor();
  await pressButton('Optimise (no tolls)');

  await pressButton('Undo');

  await screen.findByText('Route restored');
  expect(api.getRequests(STOP_ORDER)[0]?.body).toEqual({
    stopIds: ['stop-1', 'stop-2', 'stop-3'],
    avoidTolls: false,
    updatedAt: NEXT_VERSION,
  });
});

it('lists the stops that stay late after an optimisation', async () => {
  setOptimisation({windowViolations: [{stopId: 'stop-2', bookingId: null, lateMinutes: 9}]});
  await openEditor();

  await pressButton('Optimise');

  expect(await screen.findByText('1 stop will still be late')).toBeOnTheScreen();
});

it('adds a missing pickup in one tap', async () => {
  const stop = buildRouteStop(1, 'Linh Nguyen', {missingOtherEnd: buildAddress()});
  api.setResponse('POST /routes/*/stops', buildRoute());
  await openEditor(buildRoute({stops: [stop]}));

  await pressButton('Add it');

  await screen.findByText('Pickup added');
  expect(api.getRequests('POST /routes/*/stops')).toMatchObject([
    {body: {type: 'other_end', bookingId: 'booking-1'}},
  ]);
});

it('selects several stops after a long press', async () => {
  await openEditor();

  await userEvent.longPress(screen.getByRole('button', {name: /1 King Street/}));
  await userEvent.press(screen.getByRole('checkbox', {name: /3 King Street/}));

  expect(screen.getByRole('heading', {name: '2 selected'})).toBeOnTheScreen();
});

it('says so when a colleague deletes the route', async () => {
  await openEditor();
  api.setProblem('GET /routes/*', {status: 404, code: 'not_found'});

  await socketServer.sendEvent({type: 'route.changed', ids: ['route-1']});

  expect(await screen.findByText('No longer here')).toBeOnTheScreen();
});
