import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';
import {deviceLocation} from './deviceLocation';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const getCurrentPosition = Geolocation.getCurrentPosition as jest.Mock;

afterEach(() => jest.restoreAllMocks());

it('rounds the position to about a kilometre', async () => {
  getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({coords: {latitude: -33.9081, longitude: 151.1987}}),
  );

  expect(await deviceLocation.getApproximatePosition()).toEqual({lat: -33.91, lng: 151.2});
});

it.each([
  ['permission is denied', 1],
  ['the request times out', 3],
])('returns null when %s', async (_cause, code) => {
  getCurrentPosition.mockImplementation((_onSuccess, onError) => onError({code}));

  expect(await deviceLocation.getApproximatePosition()).toBeNull();
});

it.each([
  ['granted', {lat: -33.9, lng: 151.2}],
  ['denied', null],
] as const)('on Android with the coarse permission %s, returns %j', async (status, expected) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(status);
  getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({coords: {latitude: -33.9, longitude: 151.2}}),
  );

  expect(await deviceLocation.getApproximatePosition()).toEqual(expected);
});
