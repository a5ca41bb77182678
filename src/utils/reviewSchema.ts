import { z } from 'zod';

export const RATINGS = [1, 2, 3, 4, 5] as const;
export const MAX_REVIEW_LENGTH = 1000;

export const reviewSchema = z.object({
  rating: z.int().min(1).max(RATINGS.length),
  text: z.string().trim().max(MAX_REVIEW_LENGTH),
});
