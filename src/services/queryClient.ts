import {
  experimental_createQueryPersister as createQueryPersister,
  type AsyncStorage,
} from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';

import { CACHE_KEY_PREFIX } from '@/services/cacheStorage';

/** Raise it when a cached response changes shape; older entries are then discarded. */
const CACHE_VERSION = '1';
/** As long as a gift stays valid. */
const CACHE_MAX_AGE_MS = 30 * 24 * 60 * 60_000;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keep the result on the device, for a fast start and for use offline. */
      persist?: boolean;
      /** Refetch when the user moves. The point is not in the key, so the cache still matches. */
      usesPoint?: boolean;
    };
  }
}

export function createQueryClient(cacheStorage: AsyncStorage<string>): QueryClient {
  const { persisterFn } = createQueryPersister({
    storage: cacheStorage,
    prefix: CACHE_KEY_PREFIX,
    buster: CACHE_VERSION,
    maxAge: CACHE_MAX_AGE_MS,
    refetchOnRestore: 'always',
    filters: { predicate: (query) => query.meta?.persist === true },
  });
  // With networkMode 'always' nothing waits for the network: a read fails visibly, and a payment
  // is never queued.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: 30_000,
        persister: persisterFn,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
