import type {ReactNode} from 'react';
import {hasErrorCode} from '@/shared/api/ApiError';
import {LoadFailure} from './LoadFailure';

interface QueryViewProps<Data> {
  query: {data: Data | undefined; error: unknown; refetch: () => Promise<unknown>};
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, skeleton or failure. Cached data outranks every error except deletion. */
export function QueryView<Data>({query, skeleton, children}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined && !hasErrorCode(query.error, 'not_found')) {
    return children(query.data);
  }
  return query.error ? (
    <LoadFailure error={query.error} onRetry={() => void query.refetch()} />
  ) : (
    skeleton
  );
}
