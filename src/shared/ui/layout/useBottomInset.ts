import {createContext, useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** True above a tab bar or footer, which covers the bottom safe area itself. */
export const HasBottomBarContext = createContext(false);

/** Returns the padding that keeps content clear of the home indicator. */
export function useBottomInset(): number {
  const {bottom} = useSafeAreaInsets();
  return useContext(HasBottomBarContext) ? 0 : bottom;
}
