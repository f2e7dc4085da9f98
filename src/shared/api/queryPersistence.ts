import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import type {InfiniteData} from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import {APP_VERSION} from '../lib/appVersion';
import type {KeyValueStorage} from '../services/KeyValueStorage';
import {getSession} from '../session/sessionStore';

/** At 3 bytes a character this stays under 2 MB, the largest row that Android can read. */
export const MAX_CACHE_CHARACTER_COUNT = 650_000;
const MAX_PAGE_COUNT = 2;
/** A write serialises every persisted query on the JavaScript thread. */
const MIN_WRITE_INTERVAL_MS = 5000;
const MAX_AGE_MS = 7 * 24 * 60 * 60_000;

export function getQueryCacheKey(staffId: string): string {
  return `runboard.queryCache.${staffId}`;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

function limitPages(data: unknown): unknown {
  if (!isInfiniteData(data)) {
    return data;
  }
  return {
    pages: data.pages.slice(0, MAX_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
  };
}

/** Keeps the most recently updated queries that fit, each as a stale success. */
function serializeQueryCache(client: PersistedClient): string {
  const newestFirst = [...client.clientState.queries].sort(
    (a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  const queries = [];
  let characterCount = 0;
  for (const query of newestFirst) {
    const state = {
      ...query.state,
      data: limitPages(query.state.data),
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    };
    const storedQuery = {...query, state};
    const queryLength = JSON.stringify(storedQuery).length;
    if (characterCount + queryLength <= MAX_CACHE_CHARACTER_COUNT) {
      characterCount += queryLength;
      queries.push(storedQuery);
    }
  }
  return JSON.stringify({...client, clientState: {mutations: [], queries}});
}

export function createPersistOptions(
  storage: KeyValueStorage,
  staffId: string,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  const persister = createAsyncStoragePersister({
    key: getQueryCacheKey(staffId),
    serialize: serializeQueryCache,
    throttleTime: MIN_WRITE_INTERVAL_MS,
    storage: {
      getItem: storage.getItem,
      removeItem: storage.removeItem,
      async setItem(key, value) {
        // Writes are throttled, so one can fall due after sign-out has cleared the cache.
        if (getSession()?.user.id === staffId) {
          await storage.setItem(key, value);
        }
      },
    },
  });
  return {
    persister,
    maxAge: MAX_AGE_MS,
    buster: APP_VERSION,
    dehydrateOptions: {
      shouldDehydrateQuery: query =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
    },
  };
}
