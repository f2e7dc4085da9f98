import type {Connectivity} from '@/shared/services/Connectivity';

interface FakeConnectivity extends Connectivity {
  setConnected(isConnected: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isCurrentlyConnected = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isCurrentlyConnected);
      return () => listeners.delete(listener);
    },
    setConnected(isConnected) {
      isCurrentlyConnected = isConnected;
      listeners.forEach(listener => listener(isConnected));
    },
  };
}
