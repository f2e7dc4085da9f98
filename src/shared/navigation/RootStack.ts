import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {RootStackParamList} from './paramLists';

/** Each feature's `screens.tsx` registers its screens on this stack. */
export const RootStack = createNativeStackNavigator<RootStackParamList>();

/** For forms. A native modal presentation would cover the app's sheets and toasts. */
export const FORM_SCREEN_OPTIONS = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
} as const;
