import { useInfiniteQuery, useQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { getRemainingTurnCount, listTurns } from '@/api/assistant.api';
import type { Schema } from '@/api/types';
import { CURSOR_PAGING_OPTIONS, flattenPages, prependItem, type Pages } from '@/query/pagination';
import { isServingCacheDuringOutage, queryClient } from '@/query/queryClient';

const PAGE_SIZE = 10;
const QUOTA_POLL_INTERVAL_MS = 30_000;

const assistantKeys = {
  all: ['assistant'],
  turns: ['assistant', 'turns'],
  quota: ['assistant', 'quota'],
} as const;

export function invalidateAssistantQueries(): void {
  void queryClient.invalidateQueries({ queryKey: assistantKeys.all });
}

export function cacheNewTurn(turn: Schema<'AssistantTurn'>): void {
  queryClient.setQueryData<Pages<Schema<'AssistantTurn'>>>(assistantKeys.turns, (data) =>
    prependItem(data, turn),
  );
}

/** Newest first. Requires a signed-in user. */
export function useAssistantTurns(): UseInfiniteQueryResult<Schema<'AssistantTurn'>[]> {
  return useInfiniteQuery({
    queryKey: assistantKeys.turns,
    queryFn: ({ pageParam }) => listTurns({ cursor: pageParam, limit: PAGE_SIZE }),
    ...CURSOR_PAGING_OPTIONS,
    select: flattenPages,
  });
}

/** Undefined until loaded. At zero it polls, so that a mounted screen receives the reset at midnight. */
export function useRemainingTurnCount(): number | undefined {
  return useQuery({
    queryKey: assistantKeys.quota,
    queryFn: getRemainingTurnCount,
    refetchInterval: ({ state }) =>
      state.data === 0 || isServingCacheDuringOutage(state) ? QUOTA_POLL_INTERVAL_MS : false,
  }).data;
}
