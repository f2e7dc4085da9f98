import {useCallback} from 'react';
import {useServices} from '@/shared/services/useServices';

/** For background work, whose failure the user cannot act on. */
export function useErrorReporter(): (error: unknown) => void {
  const {crashReporter} = useServices();
  return useCallback(error => crashReporter.recordError(error), [crashReporter]);
}
