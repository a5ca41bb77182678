import type { DehydratedState } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

type DehydratedQuery = DehydratedState['queries'][number];

// AsyncStorage on Android cannot read a value larger than 2 MB.
const MAX_CHARACTER_COUNT = 1_000_000;
// Without this limit, a few map searches would evict the saved spaces and the threads.
const MAX_RESOURCE_CHARACTER_COUNT = 400_000;

/** Drops the error of a failed refetch, and marks the data for a refetch after it is restored. */
function normalizeQuery(query: DehydratedQuery): DehydratedQuery {
  return {
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true },
  };
}

/** Keeps the most recently updated queries that fit. A query's resource is the first part of its key. */
function selectQueriesWithinLimits(queries: DehydratedQuery[]): DehydratedQuery[] {
  const newestFirst = [...queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const selectedQueries: DehydratedQuery[] = [];
  const lengthByResource = new Map<unknown, number>();
  let totalLength = 0;

  for (const query of newestFirst) {
    const [resource] = query.queryKey;
    const queryLength = JSON.stringify(query).length;
    const resourceLength = (lengthByResource.get(resource) ?? 0) + queryLength;
    if (resourceLength > MAX_RESOURCE_CHARACTER_COUNT) continue;
    if (totalLength + queryLength > MAX_CHARACTER_COUNT) continue;

    selectedQueries.push(query);
    lengthByResource.set(resource, resourceLength);
    totalLength += queryLength;
  }
  return selectedQueries;
}

export function serializeCache(client: PersistedClient): string {
  const queries = selectQueriesWithinLimits(client.clientState.queries.map(normalizeQuery));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
