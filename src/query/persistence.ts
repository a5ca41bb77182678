import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';

import { CACHE_MAX_AGE_MS, queryClient } from './queryClient';
import { serializeCache } from './serializeCache';

/** Increment this when the shape of a cached response changes. */
const CACHE_VERSION = 1;

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'queryCache',
  serialize: serializeCache,
});

/** A stored cache with a different buster is discarded on restore. */
function getCacheBuster(userId: string | null): string {
  return `${CACHE_VERSION}:${userId ?? 'guest'}`;
}

export async function restoreQueryCache(userId: string | null): Promise<void> {
  const buster = getCacheBuster(userId);
  try {
    await persistQueryClientRestore({ queryClient, persister, buster, maxAge: CACHE_MAX_AGE_MS });
  } catch {
    // The stored cache was corrupt. The library has removed it, but may have restored a part.
    queryClient.clear();
  }
}

/** Writes the cache to storage after each change, until the returned function is called. */
export function persistQueryCache(userId: string | null): () => void {
  return persistQueryClientSubscribe({
    queryClient,
    persister,
    buster: getCacheBuster(userId),
    // The default keeps only successful queries, so a failed offline refetch would erase its data.
    dehydrateOptions: { shouldDehydrateQuery: ({ state }) => state.data !== undefined },
  });
}

export async function clearQueryCache(): Promise<void> {
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  // Unlike removal, a reset makes mounted screens drop the data that they show.
  void queryClient.resetQueries();
  queryClient.getMutationCache().clear();
  await persister.removeClient();
}

/** Removes the queries that no screen shows and refetches the rest, so that an open form stays mounted. */
export async function pruneQueryCache(): Promise<void> {
  queryClient.removeQueries({ type: 'inactive' });
  void queryClient.invalidateQueries();
  await persister.removeClient();
}
