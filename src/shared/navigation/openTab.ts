import {CommonActions, type NavigationAction} from '@react-navigation/native';
import type {TabParamList} from './paramLists';

/** Closes any pushed screens and shows the tab. */
export function openTab<Name extends keyof TabParamList>(
  navigation: {dispatch: (action: NavigationAction) => void},
  screen: Name,
  params?: TabParamList[Name],
): void {
  navigation.dispatch(
    CommonActions.navigate('Home', {screen: 'Tabs', params: {screen, params}}, {pop: true}),
  );
}
