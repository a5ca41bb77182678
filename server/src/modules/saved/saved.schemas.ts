import { z } from 'zod';

import { idSchema, timestampSchema } from '../../http/common.schemas.js';
import { createPageSchema } from '../../http/pagination.js';
import { timePageQuerySchema } from '../../http/timeCursor.js';
import { spaceSummarySchema, summaryContextSchema } from '../spaces/space.schemas.js';

export const spaceReferenceSchema = z.object({ spaceId: idSchema });
export const savedListQuerySchema = summaryContextSchema.extend(timePageQuerySchema.shape);

const savedSpaceSchema = spaceSummarySchema
  .extend({ spaceId: z.guid(), savedAt: timestampSchema })
  .meta({ id: 'SavedSpace' });

export const savedPageSchema = createPageSchema(savedSpaceSchema).meta({ id: 'SavedSpacePage' });
export const savedIdsSchema = z.object({ spaceIds: z.array(z.guid()) }).meta({ id: 'SavedSpaceIds' });

export type SavedListQuery = z.output<typeof savedListQuerySchema>;
export type SavedSpace = z.output<typeof savedSpaceSchema>;
