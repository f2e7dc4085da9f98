import {screen, userEvent} from '@testing-library/react-native';
import {buildRoute, buildRouteList, buildRouteStop} from '../../../dev/fake-api/responses/routes';
import {buildSmsLog, buildSmsMessage} from '../../../dev/fake-api/responses/sms';
import {fillField, openTab, pressButton, renderApp} from '../../../test/renderApp';
import {api, socketServer} from '../../../test/testEnvironment';

beforeEach(async () => {
  api.setResponse('GET /routes', buildRouteList({items: [buildRoute()]}));
  await renderApp();
  await openTab('Routes');
  await pressButton(/Stops done/);
});

async function openSmsSheet() {
  await pressButton(/^1 /);
  await pressButton('Send SMS');
}

async function delayFirstStop() {
  api.setResponse(
    'GET /routes/*',
    buildRoute({stops: [buildRouteStop(1, 'Linh Nguyen', {lateMinutes: 18})]}),
  );
  await socketServer.sendEvent({type: 'route.changed', ids: ['route-1']});
  await screen.findAllByText('18 min late', {includeHiddenElements: true});
}

it('starts from the Running late template for a late stop', async () => {
  await delayFirstStop();

  await openSmsSheet();

  expect(await screen.findByRole('radio', {name: 'Running late'})).toBeChecked();
});

it('keeps own text when the stop becomes late', async () => {
  await openSmsSheet();
  await fillField('Message', 'See you soon');

  await delayFirstStop();

  expect(screen.getByDisplayValue('See you soon')).toBeOnTheScreen();
});

it('previews the message with its segment count', async () => {
  await openSmsSheet();

  expect(await screen.findByText('42 characters · 1 segment')).toBeOnTheScreen();
});

it('sends the chosen template to the selected stop', async () => {
  await openSmsSheet();
  await userEvent.press(await screen.findByRole('radio', {name: 'Running late'}));

  await pressButton('Send 1 message');
  await screen.findByText('Sending 1 message');

  expect(api.getRequests('POST /routes/*/sms')).toMatchObject([
    {body: {stopIds: ['stop-1'], body: expect.stringContaining('running late')}},
  ]);
});

it('inserts a placeholder into own text', async () => {
  await openSmsSheet();
  await fillField('Message', 'See you at');

  await pressButton('Insert ETA');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('See you at {eta}');
});

it('disables sending when no stop has a mobile', async () => {
  const message = buildSmsMessage({failureReason: 'not_mobile'});
  api.setResponse('POST /routes/*/sms/preview', {
    items: [{stopId: 'stop-1', message, skipReason: null}],
  });

  await openSmsSheet();
  await screen.findByText('Stop 1 won’t get it: no Australian mobile.');

  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});

it('retries a failed request with the same id', async () => {
  api.setProblem('POST /routes/*/sms', {status: 500, code: 'internal_error'});
  await openSmsSheet();
  await pressButton('Send 1 message');
  await screen.findByText('Something went wrong. Try again.');

  await pressButton('Send 1 message');

  const [firstRequest, secondRequest] = api.getRequests('POST /routes/*/sms');
  expect(secondRequest!.body).toEqual(firstRequest!.body);
});

it('shows a failure and its cause when the server announces it', async () => {
  await screen.findByRole('button', {name: /^1 /});
  api.setResponse('GET /routes/*/sms', {
    items: [buildSmsLog({status: 'failed', failureReason: 'rejected'})],
  });

  await socketServer.sendEvent({type: 'sms.changed', ids: ['route-1']});

  expect(await screen.findByText('SMS failed: the carrier refused it')).toBeOnTheScreen();
});
