import {getGenericPassword, setGenericPassword} from 'react-native-keychain';
import {secureStorage} from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'deviceOnly'},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(() => ({service: 'session'})),
}));

it('stores a value under its own service, for this device only', async () => {
  await secureStorage.setItem('session', 'value');

  expect(setGenericPassword).toHaveBeenCalledWith('session', 'value', {
    service: 'session',
    accessible: 'deviceOnly',
  });
});

it('returns null for a missing entry', async () => {
  jest.mocked(getGenericPassword).mockResolvedValueOnce(false);

  expect(await secureStorage.getItem('session')).toBeNull();
});

it('throws if the keychain refuses the value', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(secureStorage.setItem('session', 'value')).rejects.toThrow(
    'did not store key session',
  );
});
