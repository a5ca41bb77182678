import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { OfflineNotice } from '@/components/app/OfflineNotice';
import { Button } from '@/components/ui/Button';
import { useIsOffline } from '@/hooks/app/useIsOffline';
import { useResultCount, type SearchCriteria } from '@/hooks/search/useSpaceSearch';
import { isCurrentPriceContext } from '@/store/search.store';
import { spacing } from '@/theme';
import { parseFilterForm, type FilterFormValues } from '@/utils/search/filterForm';
import { formatSpaceCount } from '@/utils/spaces/spaceLabels';

const COUNT_DEBOUNCE_MS = 200;

export type SearchScope = Pick<SearchCriteria, 'cityId' | 'plan' | 'bounds'>;

interface FilterActionsProps {
  scope: SearchScope;
  values: FilterFormValues;
  onReset: () => void;
  onApply: () => void;
}

export function FilterActions({ scope, values, onReset, onApply }: FilterActionsProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const filters = parseFilterForm(values);
  const needsConnection = isOffline && filters !== null && !isCurrentPriceContext({ ...scope, ...filters });
  const [debouncedValues] = useDebounce(values, COUNT_DEBOUNCE_MS);
  const debouncedFilters = parseFilterForm(debouncedValues);
  const resultCount = useResultCount(debouncedFilters && { ...scope, ...debouncedFilters });

  const applyLabel =
    resultCount === undefined
      ? t('discovery.filters.apply')
      : t('discovery.filters.applyWithCount', { spaceCount: formatSpaceCount(resultCount) });

  return (
    <View style={styles.footer}>
      {needsConnection && <OfflineNotice message={t('discovery.filtersOffline')} />}
      <View style={styles.row}>
        <Button variant="text" label={t('discovery.filters.reset')} onPress={onReset} />
        <Button
          label={applyLabel}
          isDisabled={!filters || needsConnection}
          onPress={onApply}
          style={styles.applyButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.xl },
  applyButton: { flex: 1 },
});
