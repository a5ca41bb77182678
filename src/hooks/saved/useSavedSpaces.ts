import { useInfiniteQuery, useQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { listSavedSpaceIds, listSavedSpaces } from '@/api/saved.api';
import type { Schema } from '@/api/types';
import { usePriceContext } from '@/hooks/search/usePriceContext';
import { CURSOR_PAGING_OPTIONS, flattenPages } from '@/query/pagination';
import { queryClient } from '@/query/queryClient';
import { getDevicePosition } from '@/store/search.store';
import { useIsSignedIn } from '@/store/session.store';

export const savedKeys = {
  all: ['saved'],
  ids: ['saved', 'ids'],
  lists: ['saved', 'list'],
} as const;

export function invalidateSavedSpaces(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: savedKeys.all });
}

export function useSavedSpaces(): UseInfiniteQueryResult<Schema<'SavedSpace'>[]> {
  const isSignedIn = useIsSignedIn();
  const context = usePriceContext();

  return useInfiniteQuery({
    queryKey: [...savedKeys.lists, context],
    queryFn: ({ pageParam }) => listSavedSpaces({ ...context, ...getDevicePosition(), cursor: pageParam }),
    ...CURSOR_PAGING_OPTIONS,
    // The cache outlives an expired session, and a guest must not see it.
    select: (data) => (isSignedIn ? flattenPages(data) : []),
    enabled: isSignedIn,
  });
}

/** Selects one boolean, so that saving a space re-renders no other space's SaveButton. */
export function useIsSpaceSaved(spaceId: string): boolean {
  const isSignedIn = useIsSignedIn();
  const { data: isSaved = false } = useQuery({
    queryKey: savedKeys.ids,
    queryFn: listSavedSpaceIds,
    select: (spaceIds) => spaceIds.includes(spaceId),
    enabled: isSignedIn,
  });
  return isSignedIn && isSaved;
}
