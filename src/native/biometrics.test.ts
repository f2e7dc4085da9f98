import ReactNativeBiometrics from 'react-native-biometrics';
import {biometrics} from './biometrics';

jest.mock('react-native-biometrics');

const library = jest.mocked(ReactNativeBiometrics.prototype);
const prompt = {message: 'Sign in', cancelLabel: 'Use password'};

it.each([
  ['FaceID', 'faceId'],
  ['TouchID', 'touchId'],
  ['Biometrics', 'generic'],
] as const)('reports sensor %s as method %s', async (biometryType, expectedMethod) => {
  library.isSensorAvailable.mockResolvedValue({available: true, biometryType});

  expect(await biometrics.getMethod()).toBe(expectedMethod);
});

it.each(['BIOMETRIC_ERROR_NONE_ENROLLED', 'User has denied the use of biometry for this app.'])(
  'reports no method for "%s"',
  async error => {
    library.isSensorAvailable.mockResolvedValue({available: false, error});

    expect(await biometrics.getMethod()).toBeNull();
  },
);

it('signs the payload behind the given prompt', async () => {
  library.createSignature.mockResolvedValue({success: true, signature: 'c2lnbmVk'});

  const result = await biometrics.signPayload('challenge', prompt);

  expect(result).toEqual({status: 'signed', signature: 'c2lnbmVk'});
  expect(library.createSignature).toHaveBeenLastCalledWith({
    payload: 'challenge',
    promptMessage: 'Sign in',
    cancelButtonText: 'Use password',
  });
});

it('reports a cancelled signature', async () => {
  library.createSignature.mockResolvedValue({success: false, error: 'User cancellation'});

  expect(await biometrics.signPayload('challenge', prompt)).toEqual({status: 'cancelled'});
});

it.each([
  ['Key not found: -128', 'cancelled'],
  ['Signature error: Error Domain=com.apple.LocalAuthentication Code=-2 "Canceled"', 'cancelled'],
  ['Key not found: error item not found', 'keyInvalidated'],
  ['Error generating signature: Key permanently invalidated', 'keyInvalidated'],
  ['Key not found: error item authentication failed', 'failed'],
  ['Too many attempts. Try again later.', 'failed'],
])('reports the rejection "%s" as %s', async (message, expectedStatus) => {
  library.createSignature.mockRejectedValue(new Error(message));

  expect(await biometrics.signPayload('challenge', prompt)).toEqual({status: expectedStatus});
});

it.each([
  [true, 'verified'],
  [false, 'cancelled'],
])('reports a prompt with success %s as %s', async (success, expectedResult) => {
  library.simplePrompt.mockResolvedValue({success});

  expect(await biometrics.verifyUser(prompt)).toBe(expectedResult);
});

it('reports a locked sensor as a failed prompt', async () => {
  library.simplePrompt.mockRejectedValue(new Error('Too many attempts. Try again later.'));

  expect(await biometrics.verifyUser(prompt)).toBe('failed');
});

it('rejects if the key cannot be created', async () => {
  library.createKeys.mockRejectedValue(new Error('Key generation error'));

  await expect(biometrics.createKey()).rejects.toThrow('Key generation error');
});
