import {act, screen} from '@testing-library/react-native';
import {delay} from 'es-toolkit';
import {buildDispatchSummary} from '../../dev/fake-api/responses/dispatch';
import {openTab, renderApp} from '../../test/renderApp';
import {api, socketServer} from '../../test/testEnvironment';

const CHANGED_SUMMARY = buildDispatchSummary({completedCount: 28});

async function sendChangesEachSecond(changeCount: number) {
  for (let index = 0; index < changeCount; index++) {
    await socketServer.sendEvent({type: 'booking.changed', ids: null});
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
}

beforeEach(async () => {
  jest.useFakeTimers();
  await renderApp();
  await screen.findByRole('button', {name: 'Completed, 27'});
});

afterEach(() => jest.useRealTimers());

it('does not refetch a covered tab', async () => {
  await openTab('Inbox');
  const requestCount = api.getRequests('GET /dispatch/summary').length;

  await sendChangesEachSecond(1);

  expect(api.getRequests('GET /dispatch/summary')).toHaveLength(requestCount);
});

it('shows a change on return to a covered tab', async () => {
  await openTab('Inbox');
  api.setResponse('GET /dispatch/summary', CHANGED_SUMMARY);
  await sendChangesEachSecond(1);

  await openTab('Dispatch');

  expect(await screen.findByRole('button', {name: 'Completed, 28'})).toBeOnTheScreen();
});

it('shows a change while events arrive faster than the server answers', async () => {
  api.setResponse('GET /dispatch/summary', () => delay(2500).then(() => CHANGED_SUMMARY));

  await sendChangesEachSecond(5);

  expect(screen.getByRole('button', {name: 'Completed, 28'})).toBeOnTheScreen();
});
