import {addEventListener} from '@react-native-community/netinfo';
import {connectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expectedValue) => {
  const listener = jest.fn();
  (addEventListener as jest.Mock).mockImplementation(onChange => onChange({isConnected}));

  connectivity.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expectedValue);
});
