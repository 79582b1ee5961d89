import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type InfiniteData, onlineManager, type Query, QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import { DAY_MS, SECOND_MS } from '@/constants/time';

import { isRejection } from './apiError';
import type { ServiceContext } from './context';
import { getUserKey } from './persistence';
import type { Queries } from './queries';
import { STORAGE_VERSION } from './versionedJson';

/** By the first element of the query key. Other queries are never written to storage. */
const MAX_PERSISTED_AGE_MS: Record<string, number> = {
  contacts: Infinity,
  startPoints: Infinity,
  history: Infinity,
  watching: 7 * DAY_MS,
  trip: 7 * DAY_MS,
  weather: 30 * DAY_MS,
};

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The default mode pauses offline, which leaves a screen without data loading forever.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) =>
          failureCount < 1 && onlineManager.isOnline() && !isRejection(error),
        staleTime: 30 * SECOND_MS,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

// The default predicate omits a query whose refetch failed, although it still has data.
function shouldDehydrateQuery({ queryKey, state }: Query): boolean {
  const maxAgeMs = MAX_PERSISTED_AGE_MS[String(queryKey[0])];
  if (maxAgeMs === undefined || state.data === undefined) return false;
  return Date.now() - state.dataUpdatedAt < maxAgeMs;
}

function keepFirstPage(data: object | InfiniteData<unknown>): object {
  if (!('pages' in data)) return data;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

export interface QueryCache {
  /** Restores the cache of `userId` and saves its changes from then on. */
  load(userId: string): Promise<void>;
  /** Empties the cache in memory and in storage. */
  clear(): Promise<void>;
  /** Fetches the stale queries that the app needs offline, whichever screens were opened. */
  prefetch(): Promise<void>;
  /** Fetches the forecast at the most recent cached start point, if it is stale. */
  prefetchWeather(): Promise<void>;
}

export function createQueryCache(context: ServiceContext, queries: Queries): QueryCache {
  const { adapters, queryClient, stores, reportError } = context;
  let removePersistedCache: (() => Promise<void>) | null = null;

  async function prefetchWeather(): Promise<void> {
    const startPoint = queryClient.getQueryData(queries.startPoints().queryKey)?.[0];
    if (startPoint && stores.session.getState().user?.is_weather_enabled) {
      await queryClient.prefetchQuery(queries.weather(startPoint));
    }
  }

  return {
    async load(userId) {
      queryClient.clear();
      const persister = createAsyncStoragePersister({
        storage: adapters.storage,
        key: getUserKey(userId, 'queries'),
      });
      const [unsubscribe, restored] = persistQueryClient({
        queryClient,
        persister,
        maxAge: Infinity,
        buster: String(STORAGE_VERSION),
        dehydrateOptions: { shouldDehydrateQuery, serializeData: keepFirstPage },
      });
      removePersistedCache = async () => {
        removePersistedCache = null;
        unsubscribe();
        await persister.removeClient();
      };
      await restored.catch(() => reportError(new Error('Discarded an unreadable query cache')));
    },
    async clear() {
      const removal = removePersistedCache?.();
      queryClient.clear();
      await removal;
    },
    async prefetch() {
      if (!stores.session.getState().user) return;
      await Promise.all([
        queryClient.prefetchQuery(queries.contacts()),
        queryClient.prefetchQuery(queries.watching()),
        queryClient.prefetchInfiniteQuery(queries.history()),
        queryClient.prefetchQuery(queries.startPoints()).then(prefetchWeather),
      ]);
    },
    prefetchWeather,
  };
}
