import { difference, isNil, union, uniq, without } from 'es-toolkit';

import type { Plan } from '../../db/schema.js';
import type { StatedCriteria } from '../../gateways/llmClient.js';
import type { SearchFilter } from '../search/search.schemas.js';
import { DEFAULT_TEAM_SIZE } from '../spaces/pricing.js';
import { budgetSchema, MAX_TEAM_SIZE, type SpaceType, spaceTypeSchema } from '../spaces/space.schemas.js';
import type { Criteria } from './assistant.schemas.js';

/** Stated criteria whose location names have been matched against the catalogue. */
type CriteriaChange = Omit<StatedCriteria, 'city'> & { cityId: string };

const DEFAULT_TYPES = without(spaceTypeSchema.options, 'virtual_office');

const CLEARED_VALUES: Record<SearchFilter, Partial<Criteria>> = {
  budget: { budgetMinInr: undefined, budgetMaxInr: undefined, isBudgetScaledByTeamSize: false },
  teamSize: { teamSize: DEFAULT_TEAM_SIZE, isBudgetScaledByTeamSize: false },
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
    isBudgetScaledByTeamSize: false,
    localities: [],
    type: [],
    amenities: [],
    nearTransit: false,
  };
}

export function listSearchedTypes({ type }: Criteria): SpaceType[] {
  return type.length > 0 ? type : DEFAULT_TYPES;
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
function scaleBudget(budget: Criteria | CriteriaChange, factor: number): Partial<Criteria> {
  const [budgetMinInr, budgetMaxInr] = [budget.budgetMinInr, budget.budgetMaxInr].map((amountInr) =>
    isNil(amountInr) ? undefined : budgetSchema.safeParse(Math.round(amountInr * factor)).data,
  );
  return { budgetMinInr, budgetMaxInr };
}

function getBudgetChange(criteria: Criteria, change: CriteriaChange, teamSize: number): Partial<Criteria> {
  const { budgetMinInr, budgetMaxInr, isBudgetPerSeat } = change;
  if (budgetMinInr !== null || budgetMaxInr !== null) {
    const budget = scaleBudget(change, isBudgetPerSeat ? teamSize : 1);
    return { ...budget, isBudgetScaledByTeamSize: isBudgetPerSeat };
  }
  return criteria.isBudgetScaledByTeamSize ? scaleBudget(criteria, teamSize / criteria.teamSize) : {};
}

/** Amenities accumulate. Any other stated criterion replaces its previous value. */
export function refineCriteria(previousCriteria: Criteria, change: CriteriaChange): Criteria {
  const criteria = clearFilters(previousCriteria, listObsoleteFilters(previousCriteria, change));
  const teamSize = Math.min(change.teamSize ?? criteria.teamSize, MAX_TEAM_SIZE);
  const amenities = difference(union(criteria.amenities, change.amenities), change.removedAmenities);
  return {
    ...criteria,
    ...getBudgetChange(criteria, change, teamSize),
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
