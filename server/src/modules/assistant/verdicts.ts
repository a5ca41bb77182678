import { partition } from 'es-toolkit';

import type { Plan } from '../../db/schema.js';
import type { SpaceFacts } from '../../gateways/llmClient.js';
import { formatInr } from '../../utils/currency.js';
import { AMENITY_LABELS, SPACE_TYPE_LABELS } from '../spaces/space.labels.js';
import type { MatchedOption, SpaceSummary } from '../spaces/space.schemas.js';
import type { Criteria } from './assistant.schemas.js';

const MIN_GOOD_RATING = 3.5;
const PERIOD_BY_PLAN: Record<Plan, string> = { day: 'a day', monthly: 'a month' };

function findStretchReason(
  { seats, teamTotalWithGstInr }: MatchedOption,
  ratingAvg: number | null,
  { plan, teamSize, budgetMaxInr = Infinity }: Criteria,
): string | null {
  if (teamTotalWithGstInr === null) {
    return `Its largest office seats ${seats}, so a team of ${teamSize} needs more than one.`;
  }
  if (teamTotalWithGstInr > budgetMaxInr) {
    return `GST takes it to ${formatInr(teamTotalWithGstInr)} ${PERIOD_BY_PLAN[plan]}.`;
  }
  if (ratingAvg !== null && ratingAvg < MIN_GOOD_RATING) {
    return `It fits your search, but is rated only ${ratingAvg.toFixed(1)}.`;
  }
  return null;
}

function buildSpaceFacts(space: SpaceSummary, criteria: Criteria): SpaceFacts {
  const option = space.matchedOption;
  if (!option) throw new Error(`search result ${space.id} must have a matchedOption, received null`);

  const { budgetMaxInr } = criteria;
  const ratingAvg = space.ratingCount > 0 ? space.ratingAvg : null;
  const stretchReason = findStretchReason(option, ratingAvg, criteria);
  return {
    spaceId: space.id,
    name: space.name,
    type: SPACE_TYPE_LABELS[space.type],
    locality: space.locality,
    amenities: space.amenities.map((amenity) => AMENITY_LABELS[amenity]),
    // One decimal, as the app displays it.
    ratingAvg: ratingAvg && Number(ratingAvg.toFixed(1)),
    ratingCount: space.ratingCount,
    seats: option.seats,
    priceInr: option.priceInr,
    gstIncluded: option.gstIncluded,
    teamTotalInr: option.teamTotalInr,
    teamTotalWithGstInr: option.teamTotalWithGstInr,
    underBudgetInr: budgetMaxInr && option.teamTotalInr ? budgetMaxInr - option.teamTotalInr : null,
    verdict: stretchReason ? 'stretch' : 'good',
    stretchReason,
  };
}

/** Keeps the search's order, except that stretches go last. The first other space is the best match. */
export function assignVerdicts(spaces: SpaceSummary[], criteria: Criteria): SpaceFacts[] {
  const shortlist = spaces.map((space) => buildSpaceFacts(space, criteria));
  const [stretches, [bestMatch, ...goodFits]] = partition(shortlist, ({ verdict }) => verdict === 'stretch');
  if (!bestMatch) return stretches;
  return [{ ...bestMatch, verdict: 'best' }, ...goodFits, ...stretches];
}
