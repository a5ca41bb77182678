import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schema } from '@/api/types';
import type { SearchScope } from '@/components/filters/FilterActions';
import { FiltersSheet } from '@/components/filters/FiltersSheet';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { RemovableChip } from '@/components/ui/RemovableChip';
import { selectSort, updateFilters, useFilters, useSearchStore } from '@/store/search.store';
import { spacing } from '@/theme';
import { listFilterChips } from '@/utils/search/filterChips';

const SORTS: Schema<'SearchSort'>[] = ['relevance', 'price', 'rating', 'distance'];

interface SearchToolbarProps {
  scope: SearchScope;
  /** When defined, the map area gets a removable chip. */
  onClearBounds?: () => void;
}

export function SearchToolbar({ scope, onClearBounds }: SearchToolbarProps): ReactElement {
  const { t } = useTranslation();
  const sort = useSearchStore((state) => state.sort);
  const filterChips = listFilterChips(useFilters());
  const [visibleSheet, setVisibleSheet] = useState<'filters' | 'sort' | null>(null);
  const [filtersSheetKey, setFiltersSheetKey] = useState(0);

  const filterCount = filterChips.length;
  const sortLabel = t(`discovery.results.sorts.${sort}`);
  const sortOptions = SORTS.map((value) => ({
    value,
    label: t(`discovery.results.sorts.${value}`),
    description: t(`discovery.results.sortDescriptions.${value}`),
  }));

  function openFilters(): void {
    setFiltersSheetKey(filtersSheetKey + 1);
    setVisibleSheet('filters');
  }

  function closeSheet(): void {
    setVisibleSheet(null);
  }

  return (
    <>
      <ChipRow style={styles.row}>
        <Chip
          icon="options-outline"
          variant={filterCount > 0 ? 'primary' : 'outline'}
          label={
            filterCount > 0
              ? t('discovery.results.filterCount', { filterCount })
              : t('discovery.filters.title')
          }
          onPress={openFilters}
        />
        <Chip
          icon="swap-vertical-outline"
          label={sortLabel}
          accessibilityLabel={t('discovery.results.sortChip', { sort: sortLabel })}
          onPress={() => setVisibleSheet('sort')}
        />
        {onClearBounds && <RemovableChip label={t('discovery.results.mapArea')} onRemove={onClearBounds} />}
        {filterChips.map(({ filter, label, removal }) => (
          <RemovableChip key={`${filter}:${label}`} label={label} onRemove={() => updateFilters(removal)} />
        ))}
      </ChipRow>
      <FiltersSheet
        key={filtersSheetKey}
        isVisible={visibleSheet === 'filters'}
        scope={scope}
        onClose={closeSheet}
      />
      <OptionSheet
        isVisible={visibleSheet === 'sort'}
        title={t('discovery.results.sortTitle')}
        options={sortOptions}
        value={sort}
        onSelect={selectSort}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: spacing.sm },
});
