import type {Connectivity} from '@/shared/services/Connectivity';

export const connectivity: Connectivity = {
  subscribe(listener) {
    const reportState = (): void => listener(navigator.onLine);
    const subscription = new AbortController();
    window.addEventListener('online', reportState, {signal: subscription.signal});
    window.addEventListener('offline', reportState, {signal: subscription.signal});
    reportState();
    return () => subscription.abort();
  },
};
