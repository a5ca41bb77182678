import { z } from 'zod';

import { createTextSchema, planSchema } from '../http/common.schemas.js';
import type { Criteria, Verdict } from '../modules/assistant/assistant.schemas.js';
import { minRatingSchema, searchFilterSchema } from '../modules/search/search.schemas.js';
import { amenitySchema, spaceTypeSchema } from '../modules/spaces/space.schemas.js';

const locationNameSchema = createTextSchema(100);

/** What one message states. Null or an empty list means that the message does not mention the criterion. */
export const statedCriteriaSchema = z.object({
  city: locationNameSchema.nullable(),
  localities: z.array(locationNameSchema).max(10),
  types: z.array(spaceTypeSchema),
  plan: planSchema.nullable(),
  teamSize: z.int().min(1).nullable(),
  budgetMinInr: z.int().min(0).nullable(),
  budgetMaxInr: z.int().min(0).nullable(),
  isBudgetPerSeat: z.boolean(),
  amenities: z.array(amenitySchema),
  minRating: minRatingSchema.nullable(),
  removedAmenities: z.array(amenitySchema),
  removedFilters: z.array(searchFilterSchema),
});

export const spaceReasonSchema = z.object({ spaceId: z.string(), reason: z.string() });

export type StatedCriteria = z.output<typeof statedCriteriaSchema>;
export type SpaceReason = z.output<typeof spaceReasonSchema>;

export interface CriteriaContext {
  /** The base of a relative request, such as "two more people". */
  currentCriteria: Criteria;
  /** The names of all cities, and of the localities of the current one. */
  locationNames: string[];
}

/** Everything that a reason may say about a space. Amounts are per day or month, according to the plan. */
export interface SpaceFacts {
  spaceId: string;
  name: string;
  type: string;
  locality: string;
  amenities: string[];
  ratingAvg: number | null;
  ratingCount: number;
  seats: number;
  priceInr: number;
  gstIncluded: boolean;
  teamTotalInr: number | null;
  teamTotalWithGstInr: number | null;
  underBudgetInr: number | null;
  verdict: Verdict;
  stretchReason: string | null;
}

/** Each operation rejects as soon as `signal` aborts. */
export interface LlmClient {
  parseCriteria(text: string, context: CriteriaContext, signal: AbortSignal): Promise<StatedCriteria>;
  writeReasons(criteria: Criteria, spaces: SpaceFacts[], signal: AbortSignal): Promise<SpaceReason[]>;
}
