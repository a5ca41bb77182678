import type { Schema } from '@/api/types';
import type { SearchSnapshot } from '@/store/search.store';

import { listFilterChips } from './filterChips';
import type { SearchFilters } from './searchFilters';
import { getPlanLabel, getSpaceTypeLabel } from './spaceLabels';

export function convertToSearch(criteria: Schema<'AssistantCriteria'>): SearchSnapshot & SearchFilters {
  const { type, nearTransit, ...search } = criteria;
  return { ...search, types: type };
}

export function listCriteriaLabels({ parsedCriteria, cityName }: Schema<'AssistantTurn'>): string[] {
  const filterChips = listFilterChips({ ...convertToSearch(parsedCriteria), types: [] });
  return [
    ...parsedCriteria.type.map(getSpaceTypeLabel),
    ...filterChips.map(({ label }) => label),
    cityName,
    getPlanLabel(parsedCriteria.plan),
  ];
}
