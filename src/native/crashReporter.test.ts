import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError, setUserId} from '@react-native-firebase/crashlytics';
import {crashReporter} from './crashReporter';

jest.mock('@react-native-firebase/app', () => ({getApps: jest.fn(() => [{}])}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics'),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('clears the user id on sign-out', () => {
  crashReporter.setStaffId(null);

  expect(setUserId).toHaveBeenCalledWith('crashlytics', '');
});

it('records a thrown value that is not an Error', () => {
  crashReporter.recordError('failure');

  expect(recordError).toHaveBeenCalledWith('crashlytics', new Error('failure'));
});

it('leaves Crashlytics alone in a build without the Firebase files', () => {
  jest.mocked(getApps).mockReturnValueOnce([]);

  crashReporter.setStaffId('staff-1');

  expect(getCrashlytics).not.toHaveBeenCalled();
});
