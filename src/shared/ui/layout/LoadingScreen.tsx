import type {ReactElement} from 'react';
import {LoadFailure} from '../feedback/LoadFailure';
import {SectionsSkeleton} from '../feedback/SectionsSkeleton';
import type {HeaderProps} from './Header';
import {Screen} from './Screen';

interface LoadingScreenProps extends HeaderProps {
  query: {error: unknown; refetch: () => Promise<unknown>};
}

/** Replaces a form until `query` has loaded the record that prefills it. */
export function LoadingScreen({query, ...headerProps}: LoadingScreenProps): ReactElement {
  return (
    <Screen {...headerProps}>
      {query.error ? (
        <LoadFailure error={query.error} onRetry={() => void query.refetch()} />
      ) : (
        <SectionsSkeleton />
      )}
    </Screen>
  );
}
