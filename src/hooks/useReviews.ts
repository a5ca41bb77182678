import {
  useInfiniteQuery,
  useMutation,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import { createReview, listReviews } from '@/api/review.api';
import type { Schema } from '@/api/types';
import { queryClient } from '@/query/queryClient';

import { spaceKeys } from './spaceKeys';

export function useReviews(spaceId: string): UseInfiniteQueryResult<Schema<'Review'>[]> {
  return useInfiniteQuery({
    queryKey: spaceKeys.reviews(spaceId),
    queryFn: ({ pageParam }) => listReviews(spaceId, { cursor: pageParam }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

export function useCreateReview(spaceId: string): UseMutationResult<void, Error, Schema<'ReviewInput'>> {
  return useMutation({
    mutationFn: (review) => createReview(spaceId, review),
    // Every list of spaces shows the rating, and each thread holds an invitation to review.
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}
