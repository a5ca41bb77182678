import {
  useInfiniteQuery,
  useMutation,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import { createReview, listReviews } from '@/api/review.api';
import type { Schema } from '@/api/types';
import { CURSOR_PAGING_OPTIONS, flattenPages } from '@/query/pagination';
import { queryClient } from '@/query/queryClient';

import { spaceKeys } from './spaceKeys';

export function useReviews(spaceId: string): UseInfiniteQueryResult<Schema<'Review'>[]> {
  return useInfiniteQuery({
    queryKey: spaceKeys.reviews(spaceId),
    queryFn: ({ pageParam }) => listReviews(spaceId, { cursor: pageParam }),
    ...CURSOR_PAGING_OPTIONS,
    select: flattenPages,
  });
}

export function useCreateReview(spaceId: string): UseMutationResult<void, Error, Schema<'ReviewInput'>> {
  return useMutation({
    mutationFn: (review) => createReview(spaceId, review),
    // Every list of spaces shows the rating, and each thread holds an invitation to review.
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}
