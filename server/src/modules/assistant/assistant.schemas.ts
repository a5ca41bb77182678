import { z } from 'zod';

import { createTextSchema, idSchema, planSchema, timestampSchema } from '../../http/common.schemas.js';
import { createCursorSchema, createPageSchema, limitSchema } from '../../http/pagination.js';
import { cityIdSchema } from '../cities/city.schemas.js';
import { relaxationSchema, searchFilterSchema } from '../search/search.schemas.js';
import { amenitySchema, spaceSummarySchema, spaceTypeSchema } from '../spaces/space.schemas.js';

const MAX_TEXT_LENGTH = 500;

const turnContextSchema = z.object({
  cityId: cityIdSchema.describe('The default city of a new search'),
  plan: planSchema.describe('The default plan of a new search'),
  previousTurnId: idSchema.optional().describe('The turn whose criteria this one refines'),
});

export const turnRequestSchema = turnContextSchema
  .extend({
    text: createTextSchema(MAX_TEXT_LENGTH).min(1).optional().describe('Required without audio'),
    relaxedFilter: searchFilterSchema
      .optional()
      .describe('Removes this criterion of the previous turn. The text is then stored, but not interpreted'),
  })
  .refine(({ relaxedFilter, previousTurnId }) => !relaxedFilter || previousTurnId, {
    path: ['previousTurnId'],
    error: 'is required with relaxedFilter',
  });

export const voiceRequestSchema = turnContextSchema.extend({
  audio: z.file().describe('At most 60 seconds and 5 MB'),
});

const criteriaSchema = z
  .object({
    cityId: z.string(),
    localities: z.array(z.string()).describe('Includes any name that matches no city or locality'),
    type: z.array(spaceTypeSchema),
    plan: planSchema,
    teamSize: z.int(),
    budgetMinInr: z.int().optional(),
    budgetMaxInr: z.int().optional(),
    isBudgetScaledByTeamSize: z.boolean().describe('True when the budget, a team total, was stated per seat'),
    amenities: z.array(amenitySchema),
    nearTransit: z.boolean().describe('True when amenities includes near_metro'),
    minRating: z.number().optional(),
  })
  .meta({ id: 'AssistantCriteria' });

const verdictSchema = z.enum(['best', 'good', 'stretch']).meta({ id: 'Verdict' });

const resultSchema = z
  .object({
    spaceId: z.guid(),
    verdict: verdictSchema,
    reason: z.string(),
    space: spaceSummarySchema,
  })
  .meta({ id: 'AssistantResult' });

export const turnSchema = z
  .object({
    id: z.guid(),
    isFollowUp: z.boolean(),
    input: z.string().describe('The text, or the transcript of the audio'),
    inputMode: z.enum(['text', 'voice']),
    parsedCriteria: criteriaSchema,
    cityName: z.string(),
    searchedTypes: z.array(spaceTypeSchema).describe('The stated types, or else all but virtual_office'),
    summary: z.string(),
    results: z.array(resultSchema),
    relaxations: z.array(relaxationSchema).describe('Without results, the criteria whose removal gives some'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'AssistantTurn' });

export const turnListQuerySchema = z.object({ cursor: createCursorSchema(z.int()), limit: limitSchema });
export const turnPageSchema = createPageSchema(turnSchema).meta({ id: 'AssistantTurnPage' });
export const quotaSchema = z.object({ remainingTurnCount: z.int() }).meta({ id: 'AssistantQuota' });

export type TurnRequest = z.output<typeof turnRequestSchema> & { audio?: File };
export type Criteria = z.output<typeof criteriaSchema>;
export type Verdict = z.output<typeof verdictSchema>;
export type StoredResult = Omit<z.output<typeof resultSchema>, 'space'>;
export type Turn = z.output<typeof turnSchema>;
export type TurnListQuery = z.output<typeof turnListQuerySchema>;
