import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getSpace } from '@/api/space.api';
import type { Schema } from '@/api/types';
import { usePriceContext } from '@/hooks/search/usePriceContext';
import { queryClient } from '@/query/queryClient';
import { getDevicePosition } from '@/store/search.store';

import { spaceKeys } from './spaceKeys';

export function useSpace(spaceId: string): UseQueryResult<Schema<'SpaceDetail'>> {
  const context = usePriceContext();

  return useQuery({
    queryKey: spaceKeys.detail(spaceId, context),
    queryFn: () => getSpace(spaceId, { ...context, ...getDevicePosition() }),
  });
}

/** The summary from the card that opened the detail. A link opens the detail without one. */
export function useCachedSpaceSummary(spaceId: string): Schema<'SpaceSummary'> | undefined {
  const context = usePriceContext();
  return (
    queryClient.getQueryData<Schema<'SpaceSummary'> | null>(spaceKeys.summary(spaceId, context)) ?? undefined
  );
}
