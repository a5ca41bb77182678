import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocalities } from '@/hooks/cities/useCities';
import { replaceFilters, updateFilters, useFilters, usePlan, useSelectedCity } from '@/store/search.store';
import { formatInr } from '@/utils/currency';
import { listFilterChips } from '@/utils/search/filterChips';
import { CLEARED_FILTER_VALUES, DEFAULT_FILTERS } from '@/utils/search/searchFilters';
import { formatSpaceCount } from '@/utils/spaces/spaceLabels';
import { joinLabels } from '@/utils/text';

import { EmptyCityState } from './EmptyCityState';

const MAX_RELAXATION_COUNT = 3;

interface NoResultsStateProps {
  relaxations: Schema<'Relaxation'>[];
  /** Defined while the search is limited to a map area. */
  onClearBounds?: () => void;
}

export function NoResultsState({ relaxations, onClearBounds }: NoResultsStateProps): ReactElement {
  const { t } = useTranslation();
  const city = useSelectedCity();
  const plan = usePlan();
  const filters = useFilters();
  const isCityEmpty = useLocalities(city.id).data?.length === 0;

  const activeFilters = listFilterChips(filters).map(({ filter }) => filter);
  const hasFilters = activeFilters.length > 0;
  if (!onClearBounds && (isCityEmpty || !hasFilters)) return <EmptyCityState />;

  const area = onClearBounds ? t('discovery.empty.mapArea') : city.name;

  function describeSearch(): string {
    const { teamSize, budgetMinInr, budgetMaxInr } = filters;
    const hasOtherFilters = activeFilters.some((filter) => filter !== 'teamSize' && filter !== 'budget');
    if (hasOtherFilters || budgetMinInr || !budgetMaxInr) return t('discovery.empty.message', { area });
    return t(`discovery.empty.budgetMessages.${plan}`, { area, teamSize, budget: formatInr(budgetMaxInr) });
  }

  return (
    <EmptyState
      icon="business"
      badgeIcon="search"
      title={t('discovery.empty.title')}
      message={describeSearch()}
    >
      {relaxations.slice(0, MAX_RELAXATION_COUNT).map(({ filter, spaceCount }, index) => (
        <Button
          key={filter}
          variant={index === 0 ? 'primary' : 'outline'}
          label={joinLabels([t(`discovery.empty.relaxations.${filter}`), formatSpaceCount(spaceCount)])}
          onPress={() => updateFilters(CLEARED_FILTER_VALUES[filter])}
        />
      ))}
      {onClearBounds && (
        <Button
          variant="outline"
          label={t('discovery.empty.searchCity', { city: city.name })}
          onPress={onClearBounds}
        />
      )}
      {hasFilters && (
        <Button
          variant={relaxations.length > 0 ? 'text' : 'primary'}
          label={t('discovery.empty.resetFilters')}
          onPress={() => replaceFilters(DEFAULT_FILTERS)}
        />
      )}
    </EmptyState>
  );
}
