import { difference, union, uniq } from 'es-toolkit';

import type { Plan } from '../../db/schema.js';
import type { StatedCriteria } from '../../gateways/llmClient.js';
import { budgetSchema, type SearchFilter } from '../search/search.schemas.js';
import { DEFAULT_TEAM_SIZE } from '../spaces/pricing.js';
import { MAX_TEAM_SIZE } from '../spaces/space.schemas.js';
import type { Criteria } from './assistant.schemas.js';

/** Stated criteria whose location names have been matched against the catalogue. */
type CriteriaChange = Omit<StatedCriteria, 'city'> & { cityId: string };
type Budget = Pick<Criteria, 'budgetMinInr' | 'budgetMaxInr'>;

const CLEARED_VALUES: Record<SearchFilter, Partial<Criteria>> = {
  budget: { budgetMinInr: undefined, budgetMaxInr: undefined },
  teamSize: { teamSize: DEFAULT_TEAM_SIZE },
  localities: { localities: [] },
  types: { type: [] },
  amenities: { amenities: [], nearTransit: false },
  minRating: { minRating: undefined },
};

export function createDefaultCriteria(cityId: string, plan: Plan): Criteria {
  return {
    cityId,
    plan,
    teamSize: DEFAULT_TEAM_SIZE,
    localities: [],
    type: [],
    amenities: [],
    nearTransit: false,
  };
}

export function clearFilters(criteria: Criteria, filters: SearchFilter[]): Criteria {
  return filters.reduce((result, filter) => ({ ...result, ...CLEARED_VALUES[filter] }), criteria);
}

function listObsoleteFilters(criteria: Criteria, change: CriteriaChange): SearchFilter[] {
  const filters = [...change.removedFilters];
  if (change.cityId !== criteria.cityId) filters.push('localities');
  if (change.plan && change.plan !== criteria.plan) filters.push('budget');
  return filters;
}

/** An amount above the search's maximum sets no bound. */
function calculateBudgetBound(amountInr: number | null, multiplier: number): number | undefined {
  return amountInr === null ? undefined : budgetSchema.safeParse(amountInr * multiplier).data;
}

function getBudgetChange(change: CriteriaChange, teamSize: number): Budget {
  if (change.budgetMinInr === null && change.budgetMaxInr === null) return {};
  const multiplier = change.isBudgetPerSeat ? teamSize : 1;
  return {
    budgetMinInr: calculateBudgetBound(change.budgetMinInr, multiplier),
    budgetMaxInr: calculateBudgetBound(change.budgetMaxInr, multiplier),
  };
}

/** Amenities accumulate. Any other stated criterion replaces its previous value. */
export function refineCriteria(previousCriteria: Criteria, change: CriteriaChange): Criteria {
  const criteria = clearFilters(previousCriteria, listObsoleteFilters(previousCriteria, change));
  const teamSize = Math.min(change.teamSize ?? criteria.teamSize, MAX_TEAM_SIZE);
  const amenities = difference(union(criteria.amenities, change.amenities), change.removedAmenities);
  return {
    ...criteria,
    ...getBudgetChange(change, teamSize),
    cityId: change.cityId,
    localities: change.localities.length > 0 ? change.localities : criteria.localities,
    type: change.types.length > 0 ? uniq(change.types) : criteria.type,
    plan: change.plan ?? criteria.plan,
    teamSize,
    amenities,
    nearTransit: amenities.includes('near_metro'),
    minRating: change.minRating ?? criteria.minRating,
  };
}
