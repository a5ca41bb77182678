import type { Schema } from '@/api/types';
import { i18n } from '@/i18n';
import { formatInr } from '@/utils/currency';
import { formatRating } from '@/utils/rating';
import { formatPeopleCount, getAmenityLabel, getSpaceTypeLabel } from '@/utils/spaces/spaceLabels';

import { CLEARED_FILTER_VALUES, MIN_TEAM_SIZE, toggleValue, type SearchFilters } from './searchFilters';

interface FilterChip {
  filter: Schema<'SearchFilter'>;
  label: string;
  /** The change that removes this chip's value from the filters. */
  removal: Partial<SearchFilters>;
}

function describeBudget({ budgetMinInr, budgetMaxInr }: SearchFilters): string | null {
  const min = budgetMinInr === undefined ? null : formatInr(budgetMinInr);
  const max = budgetMaxInr === undefined ? null : formatInr(budgetMaxInr);
  if (min && max) return i18n.t('discovery.filters.budgetRange', { min, max });
  if (min) return i18n.t('discovery.filters.budgetFrom', { min });
  return max && i18n.t('discovery.filters.budgetUpTo', { max });
}

/** Returns one chip for each active filter value. */
export function listFilterChips(filters: SearchFilters): FilterChip[] {
  const { teamSize, localities, types, amenities, minRating } = filters;
  const budgetLabel = describeBudget(filters);
  const chips: FilterChip[] = [];

  function addChip(
    filter: Schema<'SearchFilter'>,
    label: string,
    removal: Partial<SearchFilters> = CLEARED_FILTER_VALUES[filter],
  ): void {
    chips.push({ filter, label, removal });
  }

  if (teamSize > MIN_TEAM_SIZE) addChip('teamSize', formatPeopleCount(teamSize));
  if (budgetLabel) addChip('budget', budgetLabel);
  for (const locality of localities) {
    addChip('localities', locality, { localities: toggleValue(localities, locality) });
  }
  for (const type of types) {
    addChip('types', getSpaceTypeLabel(type), { types: toggleValue(types, type) });
  }
  for (const amenity of amenities) {
    addChip('amenities', getAmenityLabel(amenity), { amenities: toggleValue(amenities, amenity) });
  }
  if (minRating)
    addChip('minRating', i18n.t('discovery.filters.ratingChip', { rating: formatRating(minRating) }));
  return chips;
}
