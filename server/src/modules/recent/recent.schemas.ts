import { z } from 'zod';

import { idSchema, planSchema, timestampSchema } from '../../http/common.schemas.js';
import { instantSchema } from '../../http/timeCursor.js';
import { cityIdSchema, localityNameSchema } from '../cities/city.schemas.js';
import { minRatingSchema, searchSortSchema } from '../search/search.schemas.js';
import {
  amenitySchema,
  budgetSchema,
  spaceSummarySchema,
  spaceTypeSchema,
  teamSizeSchema,
} from '../spaces/space.schemas.js';

const MAX_MERGED_VIEW_COUNT = 100;

const filterSnapshotSchema = z
  .object({
    cityId: cityIdSchema,
    plan: planSchema,
    sort: searchSortSchema,
    localities: z.array(localityNameSchema),
    types: z.array(spaceTypeSchema),
    amenities: z.array(amenitySchema),
    teamSize: teamSizeSchema,
    budgetMinInr: budgetSchema,
    budgetMaxInr: budgetSchema,
    minRating: minRatingSchema,
  })
  .partial()
  .meta({ id: 'FilterSnapshot' });

const viewInputSchema = z.object({
  spaceId: idSchema,
  viewedAt: instantSchema,
  filterSnapshot: filterSnapshotSchema.optional(),
});

export const recentMergeSchema = z.object({ views: z.array(viewInputSchema).max(MAX_MERGED_VIEW_COUNT) });

const recentViewSchema = spaceSummarySchema
  .extend({ spaceId: z.guid(), viewedAt: timestampSchema, filterSnapshot: filterSnapshotSchema })
  .meta({ id: 'RecentView' });

export const recentViewListSchema = z
  .object({ items: z.array(recentViewSchema) })
  .meta({ id: 'RecentViewList' });

export type FilterSnapshot = z.output<typeof filterSnapshotSchema>;
export type ViewInput = z.output<typeof viewInputSchema>;
export type RecentView = z.output<typeof recentViewSchema>;
