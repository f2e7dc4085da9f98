import {useIsFocused} from '@react-navigation/native';
import {useLayoutEffect} from 'react';
import {create} from 'zustand';

export const useTabBarStore = create(() => ({isHidden: false}));

/** Hides the tab bar while `isHidden` and the screen is focused, so that a toolbar can take its place. */
export function useHiddenTabBar(isHidden: boolean): void {
  const isFocused = useIsFocused();
  useLayoutEffect(() => {
    if (!isHidden || !isFocused) {
      return;
    }
    useTabBarStore.setState({isHidden: true});
    return () => useTabBarStore.setState({isHidden: false});
  }, [isHidden, isFocused]);
}
