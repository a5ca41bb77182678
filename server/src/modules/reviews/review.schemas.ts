import { z } from 'zod';

import { createTextSchema, timestampSchema } from '../../http/common.schemas.js';
import { createPageSchema } from '../../http/pagination.js';

const MAX_REVIEW_LENGTH = 1000;

export const reviewInputSchema = z
  .object({ rating: z.int().min(1).max(5), text: createTextSchema(MAX_REVIEW_LENGTH).default('') })
  .meta({ id: 'ReviewInput' });

export const reviewSchema = z
  .object({
    id: z.guid(),
    spaceId: z.guid(),
    authorName: z.string().nullable().describe('"Ananya R.", or null for a deleted or unnamed account'),
    rating: z.int(),
    text: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Review' });

export const reviewPageSchema = createPageSchema(reviewSchema).meta({ id: 'ReviewPage' });

export type ReviewInput = z.output<typeof reviewInputSchema>;
export type Review = z.output<typeof reviewSchema>;
