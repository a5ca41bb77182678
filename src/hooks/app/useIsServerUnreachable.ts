import { notifyManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { isServingCacheDuringOutage, queryClient } from '@/query/queryClient';

function subscribeToQueryCache(onChange: () => void): () => void {
  return queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange));
}

function getIsServerUnreachable(): boolean {
  const queries = queryClient.getQueryCache().getAll();
  return queries.some((query) => isServingCacheDuringOutage(query.state) && query.isActive());
}

/** True while a mounted screen shows cached data because the server does not respond. */
export function useIsServerUnreachable(): boolean {
  return useSyncExternalStore(subscribeToQueryCache, getIsServerUnreachable);
}
