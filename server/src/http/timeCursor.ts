import { z } from 'zod';

import { idSchema } from './common.schemas.js';
import { createCursorSchema, limitSchema } from './pagination.js';

export const instantSchema = z.iso.datetime({ offset: true }).transform((text) => new Date(text));

/** The paging parameters of a list that is sorted by a timestamp and then by an id. */
export const timePageQuerySchema = z.object({
  cursor: createCursorSchema(z.tuple([instantSchema, idSchema])),
  limit: limitSchema,
});

export type TimePageQuery = z.output<typeof timePageQuerySchema>;
