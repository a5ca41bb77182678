import { compact, upperFirst } from 'es-toolkit';

import type { SpaceFacts, SpaceReason } from '../../gateways/llmClient.js';
import { createTextSchema } from '../../http/common.schemas.js';
import { formatInr } from '../../utils/currency.js';
import { AMENITY_LABELS } from '../spaces/space.labels.js';
import { listAmounts } from './amounts.js';
import type { Criteria, StoredResult } from './assistant.schemas.js';

const MAX_REASON_LENGTH = 160;
const HIGHLIGHT_COUNT = 2;
// An amount in words, such as "five thousand", cannot be compared with the facts.
const SPELLED_AMOUNT_PATTERN = /\p{L}[\s-]+(hundred|thousand|lakh|crore|rupee)/iu;

const reasonSchema = createTextSchema(MAX_REASON_LENGTH).min(1);

function buildFactualReason(facts: SpaceFacts, { teamSize }: Criteria): string {
  if (facts.stretchReason) return facts.stretchReason;

  const highlights = compact([
    facts.ratingAvg === null ? 'newly listed' : `rated ${facts.ratingAvg.toFixed(1)}`,
    facts.underBudgetInr && `${formatInr(facts.underBudgetInr)} under your budget`,
    facts.seats > teamSize && `has room for ${facts.seats - teamSize} more`,
    facts.amenities.includes(AMENITY_LABELS.near_metro) && 'close to the metro',
    facts.amenities.includes(AMENITY_LABELS.access_24x7) && 'open round the clock',
    facts.gstIncluded && 'priced with GST included',
    `located in ${facts.locality}`,
  ]);
  return `${upperFirst(highlights.slice(0, HIGHLIGHT_COUNT).join(' and '))}.`;
}

/** A rupee amount must be one of the prices. Any other number can come from any fact, such as "Sector 44". */
function isGrounded(reason: string, facts: SpaceFacts, criteria: Criteria): boolean {
  const { spaceId, ...quotableFacts } = facts;
  const factText = [...Object.values(quotableFacts), ...Object.values(criteria)].join('; ');
  const knownNumbers = listAmounts(factText).map(({ value }) => value);
  const knownAmountsInr = [
    facts.priceInr,
    facts.teamTotalInr,
    facts.teamTotalWithGstInr,
    facts.underBudgetInr,
    criteria.budgetMinInr,
    criteria.budgetMaxInr,
  ];

  if (SPELLED_AMOUNT_PATTERN.test(reason)) return false;
  return listAmounts(reason).every(({ value, isCurrency }) =>
    isCurrency ? knownAmountsInr.includes(value) : knownNumbers.includes(value),
  );
}

/** Iterates over `shortlist`, so a space that only the model names is dropped. */
export function attachReasons(
  shortlist: SpaceFacts[],
  modelReasons: SpaceReason[],
  criteria: Criteria,
): StoredResult[] {
  return shortlist.map((facts) => {
    const { spaceId, verdict } = facts;
    const modelReason = modelReasons.find((item) => item.spaceId === spaceId);
    const reason = reasonSchema.safeParse(modelReason?.reason.replace(/\s+/g, ' ')).data;
    if (reason && isGrounded(reason, facts, criteria)) return { spaceId, verdict, reason };
    return { spaceId, verdict, reason: buildFactualReason(facts, criteria) };
  });
}
