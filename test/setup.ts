import '@shopify/flash-list/jestSetup';
import {timeoutManager} from '@tanstack/react-query';
import {configure} from '@testing-library/react-native';
import {configureReanimatedLogger, ReanimatedLogLevel, setUpTests} from 'react-native-reanimated';

// Each replacement below is the library's own Jest set-up, apart from expo-font, which has none.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));
jest.mock('expo-font', () => ({useFonts: () => [true, null]}));

setUpTests();
// The bottom sheet passes dependency arrays, which Reanimated warns about for every hook.
configureReanimatedLogger({level: ReanimatedLogLevel.error});
configure({asyncUtilTimeout: 15_000});

// The query cache's garbage collection timers would keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay),
  clearInterval: timer => clearInterval(timer),
});
