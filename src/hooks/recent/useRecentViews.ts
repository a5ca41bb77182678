import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { listRecentViews } from '@/api/recent.api';
import { listSpaceSummaries } from '@/api/space.api';
import type { QueryParams, Schema } from '@/api/types';
import { usePriceContext } from '@/hooks/search/usePriceContext';
import { restartQueries } from '@/query/queryClient';
import { addLocalView, useRecentStore } from '@/store/recent.store';
import { getDevicePosition, getSearchSnapshot } from '@/store/search.store';
import { useIsSignedIn } from '@/store/session.store';

const RECENT_VIEWS_KEY = ['recent'];

async function listGuestViews(params: QueryParams<'/recent'>): Promise<Schema<'RecentView'>[]> {
  const { localViews } = useRecentStore.getState();
  if (localViews.length === 0) return [];

  const spaceIds = localViews.map(({ spaceId }) => spaceId);
  const spaces = await listSpaceSummaries(spaceIds, params);
  return localViews.flatMap((view) => {
    const space = spaces.find(({ id }) => id === view.spaceId);
    return space ? [{ ...space, ...view }] : [];
  });
}

export function invalidateRecentViews(): Promise<void> {
  return restartQueries(RECENT_VIEWS_KEY);
}

/** Newest first: the account's views, or this phone's for a guest. */
export function useRecentViews(): UseQueryResult<Schema<'RecentView'>[]> {
  const isSignedIn = useIsSignedIn();
  const context = usePriceContext();
  const listViews = isSignedIn ? listRecentViews : listGuestViews;

  return useQuery({
    queryKey: [...RECENT_VIEWS_KEY, { isSignedIn, ...context }],
    queryFn: () => listViews({ ...context, ...getDevicePosition() }),
  });
}

export function useRecordView({ id: spaceId, cityId }: Schema<'SpaceSummary'>): void {
  useEffect(() => {
    const filterSnapshot = getSearchSnapshot() ?? { cityId };
    addLocalView({ spaceId, viewedAt: new Date().toISOString(), filterSnapshot });
  }, [spaceId, cityId]);
}
