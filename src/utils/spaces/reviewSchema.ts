import { z } from 'zod';

import { RATINGS } from '@/utils/rating';

export const MAX_REVIEW_LENGTH = 1000;

export const reviewSchema = z.object({
  rating: z.int().min(1).max(RATINGS.length),
  text: z.string().trim().max(MAX_REVIEW_LENGTH),
});
