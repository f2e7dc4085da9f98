import {addEventListener, configure} from '@react-native-community/netinfo';
import type {Connectivity} from '@/shared/services/Connectivity';

// By default the library polls a Google address. The app's own requests show whether its server answers.
configure({reachabilityShouldRun: () => false});

export const connectivity: Connectivity = {
  // `isConnected` is null until the first check finishes.
  subscribe: listener => addEventListener(state => listener(state.isConnected !== false)),
};
