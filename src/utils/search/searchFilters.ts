import type { Schema } from '@/api/types';

export const MIN_TEAM_SIZE = 1;
export const MAX_TEAM_SIZE = 500;

export interface SearchFilters {
  teamSize: number;
  budgetMinInr?: number;
  budgetMaxInr?: number;
  localities: string[];
  types: Schema<'SpaceType'>[];
  amenities: Schema<'Amenity'>[];
  minRating?: number;
}

export const DEFAULT_FILTERS: SearchFilters = {
  teamSize: MIN_TEAM_SIZE,
  localities: [],
  types: [],
  amenities: [],
};

/** The values that switch each filter off. */
export const CLEARED_FILTER_VALUES: Record<Schema<'SearchFilter'>, Partial<SearchFilters>> = {
  teamSize: { teamSize: MIN_TEAM_SIZE },
  budget: { budgetMinInr: undefined, budgetMaxInr: undefined },
  localities: { localities: [] },
  types: { types: [] },
  amenities: { amenities: [] },
  minRating: { minRating: undefined },
};

export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((item) => item !== value) : [...values, value];
}
