import type { Schema } from '@/api/types';
import type { PriceContext } from '@/hooks/search/usePriceContext';
import { queryClient } from '@/query/queryClient';

export const spaceKeys = {
  all: ['space'] as const,
  /** The prefix of every other key of the space. */
  space: (spaceId: string) => ['space', spaceId] as const,
  detail: (spaceId: string, context: PriceContext) => ['space', spaceId, 'detail', context] as const,
  summary: (spaceId: string, context: PriceContext) => ['space', spaceId, 'summary', context] as const,
  reviews: (spaceId: string) => ['space', spaceId, 'reviews'] as const,
};

export function cacheSpaceSummary(space: Schema<'SpaceSummary'>, context: PriceContext): void {
  queryClient.setQueryData(spaceKeys.summary(space.id, context), space);
}

export function invalidateSpace(spaceId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: spaceKeys.space(spaceId) });
}
