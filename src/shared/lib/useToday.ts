import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {getToday} from './businessTime';

const CHECK_INTERVAL_MS = 5000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns Sydney's date, and renders again when it turns over. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, getToday);
}
