import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {readEnrolment, saveEnrolment} from '@/entities/biometrics/biometricEnrolment';
import {fillField, openDrawerEntry, pressButton, renderApp} from '../../../test/renderApp';
import {api, services} from '../../../test/testEnvironment';

const enrolment = {keyId: 'key-1', staffId: 'staff-1', email: 'priya@example.com'};

async function openSettings() {
  await renderApp();
  await openDrawerEntry('Settings');
  await screen.findByText('Version 1.0.0');
}

function findBiometricSwitch(checked: boolean) {
  return screen.findByRole('switch', {name: /Sign in with Face ID/, checked, disabled: false});
}

async function submitPasswordChange(confirmation = 'a new passphrase') {
  await openSettings();
  await pressButton('Change password');
  await fillField('Current password', 'the old passphrase');
  await fillField('New password', 'a new passphrase');
  await fillField('Confirm new password', confirmation);
  await pressButton('Change password');
}

it('hides the biometric switch when nothing is enrolled on the phone', async () => {
  const getMethod = jest.spyOn(services.biometrics, 'getMethod').mockResolvedValue(null);

  await openSettings();
  await waitFor(() => expect(getMethod).toHaveBeenCalled());

  expect(screen.queryByRole('switch', {name: /Sign in with/})).toBeNull();
});

it('registers no key when the prompt is cancelled', async () => {
  jest.spyOn(services.biometrics, 'verifyUser').mockResolvedValue('cancelled');
  await openSettings();

  await userEvent.press(await findBiometricSwitch(false));
  await findBiometricSwitch(false);

  expect(api.getRequests('POST /auth/biometric-keys')).toEqual([]);
});

it('revokes the key when biometric sign-in is turned off', async () => {
  await saveEnrolment(services, enrolment);
  api.setResponse('GET /auth/biometric-keys', {items: [{id: 'key-1'}]});
  api.setResponse('DELETE /auth/biometric-keys/key-1', undefined);
  await openSettings();

  await userEvent.press(await findBiometricSwitch(true));
  await findBiometricSwitch(false);

  expect(api.getRequests('DELETE /auth/biometric-keys/key-1')).toHaveLength(1);
});

it('shows biometric sign-in as off when the server has revoked the key', async () => {
  await saveEnrolment(services, enrolment);

  await openSettings();
  await waitFor(() => expect(api.getRequests('GET /auth/biometric-keys')).not.toEqual([]));

  expect(await findBiometricSwitch(false)).toBeOnTheScreen();
});

it('stores the chosen theme', async () => {
  await openSettings();

  await userEvent.press(screen.getByRole('radio', {name: 'Dark'}));

  expect(await services.keyValueStorage.getItem('runboard.themePreference')).toBe('dark');
});

it('refuses a confirmation that differs from the new password', async () => {
  await submitPasswordChange('a mistyped passphrase');

  expect(await screen.findByText('This doesn’t match the new password')).toBeOnTheScreen();
});

it('shows a wrong current password on its field', async () => {
  const errors = [{field: 'currentPassword', code: 'wrong_password'}];
  api.setProblem('POST /auth/password', {status: 422, code: 'wrong_password', errors});

  await submitPasswordChange();

  expect(await screen.findByText('That isn’t your current password')).toBeOnTheScreen();
});

it('discards the biometric key after a password change', async () => {
  await saveEnrolment(services, enrolment);
  api.setResponse('POST /auth/password', undefined);

  await submitPasswordChange();
  await screen.findByText('Password changed');

  expect(await readEnrolment(services)).toBeNull();
});
