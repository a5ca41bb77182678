import { useEffect, useState } from 'react';

import type { MessagesQuery } from './useMessages';

/**
 * Loads pages back to `firstUnreadSequence`, and returns a function that requests one more. The request is
 * state, because a socket event cancels a running fetch, which then has to start again.
 */
export function useOlderMessages(messagesQuery: MessagesQuery, firstUnreadSequence: number): () => void {
  const { data: messages, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = messagesQuery;
  const [requiredSequence, setRequiredSequence] = useState(firstUnreadSequence);
  const oldestSequence = messages?.[0]?.sequence ?? 0;

  const shouldFetch =
    hasNextPage && oldestSequence > requiredSequence && !isFetching && !isFetchNextPageError;
  useEffect(() => {
    if (shouldFetch) void fetchNextPage({ cancelRefetch: false });
  }, [shouldFetch, oldestSequence, fetchNextPage]);

  return () => {
    if (hasNextPage) setRequiredSequence(Math.min(requiredSequence, oldestSequence - 1));
  };
}
