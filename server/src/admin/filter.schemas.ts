// The query strings of the lists. A value that is blank or invalid applies no filter.
import { z } from 'zod';

import { idSchema } from '../http/common.schemas.js';
import { createQueryNumberSchema } from '../http/queryNumber.js';
import { cityIdSchema } from '../modules/cities/city.schemas.js';
import { createLineSchema } from '../modules/listings/typedValue.schemas.js';
import { spaceStatusSchema, spaceTypeSchema } from '../modules/spaces/space.schemas.js';

export const MAX_QUERY_LENGTH = 100;

function createFilterSchema<Value>(schema: z.ZodType<Value>): z.ZodType<Value | undefined> {
  return schema.optional().catch(undefined);
}

const listFilterSchema = z.object({
  query: createLineSchema(MAX_QUERY_LENGTH).catch(''),
  page: createQueryNumberSchema(z.int().min(1)).catch(1),
});

export const listingFilterSchema = listFilterSchema.extend({
  status: createFilterSchema(spaceStatusSchema),
  cityId: createFilterSchema(cityIdSchema),
  type: createFilterSchema(spaceTypeSchema),
  operatorId: createFilterSchema(idSchema),
});

export const operatorFilterSchema = listFilterSchema.extend({
  status: createFilterSchema(z.literal('overdue')),
});

export const reviewStatusSchema = z.enum(['visible', 'hidden']);

export const reviewFilterSchema = listFilterSchema.extend({
  status: createFilterSchema(reviewStatusSchema),
  rating: createFilterSchema(createQueryNumberSchema(z.int().min(1).max(5))),
  spaceId: createFilterSchema(idSchema),
});
