import {addEventListener} from '@react-native-community/netinfo';
import type {Connectivity} from '@/shared/services/Connectivity';

export const connectivity: Connectivity = {
  // `isConnected` is null until the first check finishes.
  subscribe: listener => addEventListener(state => listener(state.isConnected !== false)),
};
