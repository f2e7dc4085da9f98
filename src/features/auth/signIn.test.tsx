import {screen} from '@testing-library/react-native';
import {SESSION_STORAGE_KEY} from '@/shared/session/sessionPersistence';
import {buildStaffUser} from '../../../dev/fake-api/responses/company';
import {fillField, pressButton, renderApp, renderSignedOutApp} from '../../../test/renderApp';
import {api, services, socketServer} from '../../../test/testEnvironment';

const session = {token: 'new-token', user: buildStaffUser()};

async function submitCredentials() {
  await renderSignedOutApp();
  await fillField('Email', 'priya@example.com');
  await fillField('Password', 'any-password');
  await pressButton('Sign in');
}

it('stores the session in secure storage', async () => {
  api.setResponse('POST /auth/login', session);

  await submitCredentials();
  await screen.findByRole('tab', {name: 'Dispatch'});

  expect(await services.secureStorage.getItem(SESSION_STORAGE_KEY)).toBe(JSON.stringify(session));
});

it.each([
  [401, 'invalid_credentials', 'Wrong email or password'],
  [403, 'account_disabled', 'Account disabled'],
] as const)('shows %i %s as "%s"', async (status, code, expectedText) => {
  api.setProblem('POST /auth/login', {status, code});

  await submitCredentials();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('sends no request while a field is empty', async () => {
  await renderSignedOutApp();

  await pressButton('Sign in');

  expect(await screen.findByText('Enter your email')).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/login')).toEqual([]);
});

it('returns to sign-in on a 401', async () => {
  await renderApp();
  api.setProblem('GET /auth/me', {status: 401, code: 'unauthenticated'});

  await socketServer.closeConnection();

  expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
});

it('returns to sign-in when the server closes the socket as unauthenticated', async () => {
  await renderApp();

  await socketServer.closeConnection(4401);

  expect(await screen.findByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
});
