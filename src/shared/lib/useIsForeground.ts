import {focusManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

function subscribeToFocus(onChange: () => void): () => void {
  return focusManager.subscribe(onChange);
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
}
