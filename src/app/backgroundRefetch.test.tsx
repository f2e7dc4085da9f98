import {act, screen} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';
import {buildDispatchSummary} from '../../dev/fake-api/responses/dispatch';
import {renderApp} from '../../test/renderApp';
import {api, socketServer} from '../../test/testEnvironment';

async function setAppState(status: AppStateStatus) {
  const subscriptions = (AppState.addEventListener as jest.Mock).mock.calls;
  await act(() => subscriptions.forEach(([, listener]) => listener(status)));
}

beforeEach(async () => {
  jest.useFakeTimers();
  await renderApp();
  await screen.findByRole('button', {name: 'Completed, 27'});
  await setAppState('background');
  api.setResponse('GET /dispatch/summary', buildDispatchSummary({completedCount: 28}));
});

afterEach(async () => {
  await setAppState('active');
  jest.useRealTimers();
});

it('refetches nothing in the background', async () => {
  const requestCount = api.getRequests('GET /dispatch/summary').length;

  await socketServer.sendEvent({type: 'booking.changed', ids: null});
  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(api.getRequests('GET /dispatch/summary')).toHaveLength(requestCount);
});

it('shows a change made in the background on resume', async () => {
  await setAppState('active');

  expect(await screen.findByRole('button', {name: 'Completed, 28'})).toBeOnTheScreen();
});
