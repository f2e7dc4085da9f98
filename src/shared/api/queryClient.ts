import {focusManager, MutationCache, QueryClient, type QueryFilters} from '@tanstack/react-query';
import {hasErrorCode} from './ApiError';
import {useConnectionStore} from './connectionStore';

const STALE_TIME_MS = 30_000;
const GARBAGE_COLLECTION_TIME_MS = 12 * 60 * 60_000;

export type Resource =
  | 'bookings'
  | 'routes'
  | 'drivers'
  | 'vehicles'
  | 'customers'
  | 'rateCards'
  | 'staff'
  | 'company'
  | 'conversations';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** The query is refetched when a mutation or a socket event changes one of these. */
      dependsOn?: Resource[];
      /** Stores the result on the phone for offline use. */
      isPersisted?: boolean;
    };
    mutationMeta: {changes?: Resource[]};
  }
}

export function getResourceFilters(resources: Resource[]): QueryFilters {
  return {
    predicate: query => resources.some(resource => query.meta?.dependsOn?.includes(resource)),
  };
}

/**
 * Marks the queries that depend on `resources` as stale. They are refetched only in the foreground,
 * and those with `subscribed: useIsFocused()` only once their screen is shown.
 */
export function invalidateResources(queryClient: QueryClient, resources: Resource[]): void {
  void queryClient.invalidateQueries({
    ...getResourceFilters(resources),
    refetchType: focusManager.isFocused() ? 'active' : 'none',
  });
}

export function invalidateAllQueries(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({refetchType: focusManager.isFocused() ? 'active' : 'none'});
}

/** Retries once, when a request is lost on a device that has a network. */
function shouldRetry(failureCount: number, error: unknown): boolean {
  return (
    failureCount === 0 &&
    hasErrorCode(error, 'offline') &&
    useConnectionStore.getState().isDeviceConnected
  );
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    // With networkMode `always`, a request fails without a network instead of waiting for one.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        gcTime: GARBAGE_COLLECTION_TIME_MS,
        refetchOnWindowFocus: 'always',
        retry: shouldRetry,
      },
      mutations: {networkMode: 'always', gcTime: 0},
    },
    mutationCache: new MutationCache({
      onSuccess: (_data, _variables, _context, mutation) =>
        invalidateResources(queryClient, mutation.meta?.changes ?? []),
    }),
  });
  return queryClient;
}
