import { difference } from 'es-toolkit';

import type { Plan } from '../../src/db/schema.js';
import type { CriteriaContext, LlmClient, StatedCriteria } from '../../src/gateways/llmClient.js';
import { searchFilterSchema } from '../../src/modules/search/search.schemas.js';
import { amenitySchema, spaceTypeSchema } from '../../src/modules/spaces/space.schemas.js';
import { parseLocationNames } from './locationNames.js';
import { parseQuantities } from './quantities.js';
import {
  AMENITY_PATTERNS,
  NEGATION_SOURCE,
  PLAN_PATTERNS,
  REMOVAL_PATTERNS,
  TYPE_PATTERNS,
} from './vocabulary.js';

/** Monthly takes precedence, because "from tomorrow for 6 months" matches both plans. */
function parsePlan(text: string): Plan | null {
  if (PLAN_PATTERNS.monthly.test(text)) return 'monthly';
  return PLAN_PATTERNS.day.test(text) ? 'day' : null;
}

function isNegated(text: string, { source }: RegExp): boolean {
  const negatedSource = `${NEGATION_SOURCE}${source}|${source} (is )?(not (needed|required)|nahi)`;
  return new RegExp(negatedSource, 'i').test(text);
}

/** Collapses white space, and separates a word from its number, as in "under25k". */
function normalizeSpacing(message: string): string {
  return message.normalize('NFKC').replace(/\s+|(?<=[a-z]{2})(?=\d)/gi, ' ');
}

function parseMessage(message: string, context: CriteriaContext): StatedCriteria {
  const text = normalizeSpacing(message);
  const mentionedTypes = spaceTypeSchema.options.filter((type) => TYPE_PATTERNS[type].test(text));
  const mentionedAmenities = amenitySchema.options.filter((amenity) => AMENITY_PATTERNS[amenity].test(text));
  const removedAmenities = mentionedAmenities.filter((amenity) => isNegated(text, AMENITY_PATTERNS[amenity]));
  return {
    // The service recognises a city among the localities.
    city: null,
    localities: parseLocationNames(text, context),
    types: mentionedTypes.filter((type) => !isNegated(text, TYPE_PATTERNS[type])),
    plan: parsePlan(text),
    ...parseQuantities(text, context.currentCriteria),
    amenities: difference(mentionedAmenities, removedAmenities),
    removedAmenities,
    removedFilters: searchFilterSchema.options.filter((filter) => REMOVAL_PATTERNS[filter].test(text)),
  };
}

/** Regular expressions in place of a model. It writes no reasons, so the service builds them from facts. */
export const ruleBasedLlmClient: LlmClient = {
  parseCriteria: (text, context) => Promise.resolve(parseMessage(text, context)),
  writeReasons: () => Promise.resolve([]),
};
