import {screen, waitFor} from '@testing-library/react-native';
import {readEnrolment, saveEnrolment} from '@/entities/biometrics/biometricEnrolment';
import {buildStaffUser} from '../../../dev/fake-api/responses/company';
import {fillField, pressButton, renderSignedOutApp} from '../../../test/renderApp';
import {api, services} from '../../../test/testEnvironment';

const user = buildStaffUser();

function queryBiometricButton() {
  return screen.queryByRole('button', {name: 'Use Face ID'});
}

async function renderEnrolledApp() {
  api.setResponse('POST /auth/biometric-challenges', {challenge: 'challenge-1'});
  await saveEnrolment(services, {keyId: 'key-1', staffId: user.id, email: user.email});
  await renderSignedOutApp();
  await screen.findByRole('button', {name: 'Use Face ID'});
}

it('is not offered before it has been turned on', async () => {
  await renderSignedOutApp();

  expect(queryBiometricButton()).toBeNull();
});

it("is not offered for another account's email", async () => {
  await renderEnrolledApp();

  await fillField('Email', 'sam@example.com');

  expect(queryBiometricButton()).toBeNull();
});

it('signs in with the signed challenge', async () => {
  api.setResponse('POST /auth/biometric-login', {token: 'new-token', user});
  await renderEnrolledApp();

  await pressButton('Use Face ID');
  await screen.findByRole('tab', {name: 'Dispatch'});

  expect(api.getRequests('POST /auth/biometric-login')).toMatchObject([
    {body: {keyId: 'key-1', challenge: 'challenge-1', signature: 'signed-challenge-1'}},
  ]);
});

it('shows no error after a cancellation', async () => {
  const signPayload = jest
    .spyOn(services.biometrics, 'signPayload')
    .mockResolvedValue({status: 'cancelled'});
  await renderEnrolledApp();

  await pressButton('Use Face ID');
  await waitFor(() => expect(signPayload).toHaveBeenCalled());

  expect(queryBiometricButton()).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('keeps the option after a face that was not recognised', async () => {
  jest.spyOn(services.biometrics, 'signPayload').mockResolvedValue({status: 'failed'});
  await renderEnrolledApp();

  await pressButton('Use Face ID');
  await screen.findByText(/couldn’t confirm it’s you/);

  expect(queryBiometricButton()).toBeEnabled();
});

it('keeps the key while the server is unreachable', async () => {
  await renderEnrolledApp();
  api.setReachable(false);

  await pressButton('Use Face ID');
  await screen.findByText(/needs a connection/);

  expect(await readEnrolment(services)).not.toBeNull();
});

it('discards a key that the server revoked', async () => {
  await renderEnrolledApp();
  api.setProblem('POST /auth/biometric-challenges', {status: 401, code: 'biometric_key_revoked'});

  await pressButton('Use Face ID');
  await screen.findByText(/Use your password/);

  expect(await readEnrolment(services)).toBeNull();
});

it('falls back to the password when the phone invalidated the key', async () => {
  jest.spyOn(services.biometrics, 'signPayload').mockResolvedValue({status: 'keyInvalidated'});
  await renderEnrolledApp();

  await pressButton('Use Face ID');
  await screen.findByText(/Use your password/);

  expect(queryBiometricButton()).toBeNull();
});
