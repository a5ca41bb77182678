import { z } from 'zod';

import { createCommaListSchema, idSchema } from '../../http/common.schemas.js';
import {
  createCursorSchema,
  createPageSchema,
  DEFAULT_PAGE_SIZE,
  MAX_PAGE_SIZE,
} from '../../http/pagination.js';
import { createQueryNumberSchema } from '../../http/queryNumber.js';
import { cityIdSchema, latitudeSchema, localityNameSchema, longitudeSchema } from '../cities/city.schemas.js';
import {
  amenitySchema,
  budgetSchema,
  spaceSummarySchema,
  spaceTypeSchema,
  summaryContextSchema,
} from '../spaces/space.schemas.js';

const MAX_PIN_COUNT = 200;

export const minRatingSchema = z.number().min(0).max(5);
export const searchSortSchema = z
  .enum(['relevance', 'price', 'rating', 'distance'])
  .meta({ id: 'SearchSort' });

export const searchFilterSchema = z
  .enum(['budget', 'teamSize', 'localities', 'types', 'amenities', 'minRating'])
  .meta({ id: 'SearchFilter' });

const boundsSchema = z
  .string()
  .describe('south,west,north,east')
  .transform((text): unknown => text.split(','))
  .pipe(
    z.tuple(
      [latitudeSchema, longitudeSchema, latitudeSchema, longitudeSchema],
      'must be south,west,north,east',
    ),
  )
  .transform(([south, west, north, east]) => ({ south, west, north, east }))
  .refine(
    ({ south, west, north, east }) => south <= north && west <= east,
    'must have south <= north and west <= east',
  );

export const searchQuerySchema = summaryContextSchema
  .extend({
    cityId: cityIdSchema.optional().describe('With bounds, it sets only the distance origin'),
    bounds: boundsSchema.optional(),
    localities: createCommaListSchema(localityNameSchema).optional(),
    types: createCommaListSchema(spaceTypeSchema).optional(),
    amenities: createCommaListSchema(amenitySchema).optional(),
    budgetMaxInr: createQueryNumberSchema(budgetSchema).optional(),
    minRating: createQueryNumberSchema(minRatingSchema).optional(),
    sort: searchSortSchema.default('relevance'),
    cursor: createCursorSchema(z.tuple([z.number(), idSchema])),
    limit: createQueryNumberSchema(z.int().min(1).max(MAX_PIN_COUNT)).default(DEFAULT_PAGE_SIZE),
  })
  .refine(({ cityId, bounds }) => cityId ?? bounds, { path: ['cityId'], error: 'is required without bounds' })
  .refine(({ bounds, limit }) => bounds ?? limit <= MAX_PAGE_SIZE, {
    path: ['limit'],
    error: `must be at most ${MAX_PAGE_SIZE} without bounds`,
  })
  .refine(({ budgetMinInr = 0, budgetMaxInr = Infinity }) => budgetMinInr <= budgetMaxInr, {
    path: ['budgetMinInr'],
    error: 'must not exceed budgetMaxInr',
  });

export const relaxationSchema = z
  .object({ filter: searchFilterSchema, spaceCount: z.int() })
  .meta({ id: 'Relaxation' });

export const searchPageSchema = createPageSchema(spaceSummarySchema)
  .extend({
    totalCount: z.int(),
    relaxations: z
      .array(relaxationSchema)
      .describe('When totalCount is 0, the filters whose removal gives results, most results first'),
  })
  .meta({ id: 'SearchPage' });

export type Bounds = z.output<typeof boundsSchema>;
export type SearchFilter = z.output<typeof searchFilterSchema>;
export type SearchQuery = z.output<typeof searchQuerySchema>;
export type Relaxation = z.output<typeof relaxationSchema>;
export type SearchPage = z.output<typeof searchPageSchema>;
