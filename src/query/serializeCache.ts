import type { DehydratedState } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

type DehydratedQuery = DehydratedState['queries'][number];

// AsyncStorage on Android cannot read a value larger than 2 MB.
const MAX_CHARACTER_COUNT = 1_000_000;

/** Drops the error of a failed refetch, and marks the data for a refetch after it is restored. */
function normalizeQuery(query: DehydratedQuery): DehydratedQuery {
  return {
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true },
  };
}

/** Serializes the most recently updated queries that fit in `MAX_CHARACTER_COUNT`. */
export function serializeCache(client: PersistedClient): string {
  const newestFirst = client.clientState.queries
    .map(normalizeQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  const queries: DehydratedQuery[] = [];
  let characterCount = 0;
  for (const query of newestFirst) {
    const queryLength = JSON.stringify(query).length;
    if (characterCount + queryLength > MAX_CHARACTER_COUNT) continue;
    queries.push(query);
    characterCount += queryLength;
  }

  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
