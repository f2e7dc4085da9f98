import {create} from 'zustand';

export const useConnectionStore = create(() => ({
  isDeviceConnected: true,
  isServerReachable: true,
}));

/** An unreachable server counts as offline. */
export function useIsOnline(): boolean {
  return useConnectionStore(state => state.isDeviceConnected && state.isServerReachable);
}
