import Geolocation from '@react-native-community/geolocation';
import {deviceLocation} from './deviceLocation';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const getCurrentPosition = Geolocation.getCurrentPosition as jest.Mock;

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
