import type { Schema } from '@/api/types';
import type { SearchSnapshot } from '@/store/search.store';
import { getPlanLabel, getSpaceTypeLabel } from '@/utils/spaces/spaceLabels';

import { listFilterChips } from './filterChips';
import type { SearchFilters } from './searchFilters';

export function convertToSearchSnapshot(turn: Schema<'AssistantTurn'>): SearchSnapshot & SearchFilters {
  const { type, nearTransit, isBudgetScaledByTeamSize, ...search } = turn.parsedCriteria;
  return { ...search, types: turn.searchedTypes };
}

export function listCriteriaLabels(turn: Schema<'AssistantTurn'>): string[] {
  const { parsedCriteria, cityName } = turn;
  const filterChips = listFilterChips({ ...convertToSearchSnapshot(turn), types: [] });
  return [
    ...parsedCriteria.type.map(getSpaceTypeLabel),
    ...filterChips.map(({ label }) => label),
    cityName,
    getPlanLabel(parsedCriteria.plan),
  ];
}
