import { useQueries } from '@tanstack/react-query';

import { listSpaceSummaries } from '@/api/space.api';
import type { Schema } from '@/api/types';
import { usePriceContext, type PriceContext } from '@/hooks/search/usePriceContext';
import { spaceKeys } from '@/hooks/spaces/spaceKeys';
import { removeFromCompareSet, useCompareEntries } from '@/store/compare.store';
import { getDevicePosition } from '@/store/search.store';

interface ComparedSpaces {
  spaces: Schema<'SpaceSummary'>[];
  isPending: boolean;
  loadingError: Error | null;
  refetch: () => Promise<unknown>;
}

async function loadComparedSpace(
  spaceId: string,
  context: PriceContext,
): Promise<Schema<'SpaceSummary'> | null> {
  const [space] = await listSpaceSummaries([spaceId], { ...context, ...getDevicePosition() });
  if (space) return space;

  // An unlisted space has no column, so the user could not remove it.
  removeFromCompareSet(spaceId);
  return null;
}

/** One query per space: each starts from its card's summary, and removing a column needs no request. */
export function useComparedSpaces(): ComparedSpaces {
  const entries = useCompareEntries();
  const context = usePriceContext();
  const queries = useQueries({
    queries: entries.map(({ id }) => ({
      queryKey: spaceKeys.summary(id, context),
      queryFn: (): Promise<Schema<'SpaceSummary'> | null> => loadComparedSpace(id, context),
      staleTime: 0,
    })),
  });

  return {
    spaces: queries.flatMap(({ data }) => data ?? []),
    isPending: queries.some(({ isPending }) => isPending),
    loadingError: queries.find(({ isLoadingError }) => isLoadingError)?.error ?? null,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
