import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { spacing } from '@/theme';
import { toggleValue } from '@/utils/search/searchFilters';

const COLLAPSED_OPTION_COUNT = 5;

interface ChipGroupProps<Value> {
  options: Value[];
  selectedValues: Value[];
  getLabel?: (value: Value) => string;
  onChange: (selectedValues: Value[]) => void;
}

export function ChipGroup<Value extends string>({
  options,
  selectedValues,
  getLabel = String,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  const { t } = useTranslation();
  const overflowOptions = options.slice(COLLAPSED_OPTION_COUNT);
  const [isExpanded, setIsExpanded] = useState(
    overflowOptions.some((option) => selectedValues.includes(option)),
  );

  // A single overflowing option takes no more space than the chip that would reveal it.
  const isCollapsed = !isExpanded && overflowOptions.length > 1;
  const visibleOptions = isCollapsed ? options.slice(0, COLLAPSED_OPTION_COUNT) : options;

  return (
    <View style={styles.group}>
      {visibleOptions.map((option) => (
        <Chip
          key={option}
          label={getLabel(option)}
          isSelected={selectedValues.includes(option)}
          onPress={() => onChange(toggleValue(selectedValues, option))}
          style={styles.chip}
        />
      ))}
      {isCollapsed && (
        <Chip
          variant="tinted"
          label={t('discovery.filters.showMore', { hiddenCount: overflowOptions.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: { maxWidth: '100%' },
});
