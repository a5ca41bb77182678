import { QueryClient, type QueryKey, type QueryState } from '@tanstack/react-query';
import { milliseconds } from 'date-fns/milliseconds';

import { hasErrorCode } from '@/api/errors';

export const CACHE_MAX_AGE_MS = milliseconds({ days: 7 });
const STALE_TIME_MS = 30_000;
const OUTAGE_POLL_INTERVAL_MS = 10_000;

/** True when a query holds cached data because the server was unavailable for its last refetch. */
export function isServingCacheDuringOutage({ data, error }: QueryState): boolean {
  return data !== undefined && hasErrorCode(error, 'timeout', 'unreachable', 'database_unavailable');
}

// The default `networkMode` pauses while offline, which would show a skeleton or a spinner indefinitely.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      staleTime: STALE_TIME_MS,
      gcTime: CACHE_MAX_AGE_MS,
      refetchOnReconnect: 'always',
      refetchInterval: ({ state }) => (isServingCacheDuringOutage(state) ? OUTAGE_POLL_INTERVAL_MS : false),
      retry: (failureCount, error) => failureCount === 0 && hasErrorCode(error, 'unreachable'),
    },
    mutations: { networkMode: 'always' },
  },
});

/** Invalidation alone keeps a running first fetch, whose response can predate a change. */
export async function restartQueries(queryKey: QueryKey): Promise<void> {
  void queryClient.cancelQueries({ queryKey, type: 'active' });
  await queryClient.invalidateQueries({ queryKey });
}

export function refetchActiveQueries(): Promise<void> {
  return queryClient.refetchQueries({ type: 'active' });
}
