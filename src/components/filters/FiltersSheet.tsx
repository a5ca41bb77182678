import { useForm } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AMENITIES, SPACE_TYPES } from '@/components/spaces/spaceAttributes';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Divider } from '@/components/ui/Divider';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Stepper } from '@/components/ui/Stepper';
import { replaceFilters, useFilters } from '@/store/search.store';
import { spacing } from '@/theme';
import { buildFilterFormValues, parseFilterForm, validateFilterForm } from '@/utils/search/filterForm';
import { DEFAULT_FILTERS, MAX_TEAM_SIZE, MIN_TEAM_SIZE } from '@/utils/search/searchFilters';
import { getAmenityLabel, getSpaceTypeLabel } from '@/utils/spaces/spaceLabels';

import { BudgetField } from './BudgetField';
import { ChipGroup } from './ChipGroup';
import { FilterActions, type SearchScope } from './FilterActions';
import { LocalityChips } from './LocalityChips';
import { MinRatingControl } from './MinRatingControl';

interface FiltersSheetProps {
  isVisible: boolean;
  scope: SearchScope;
  onClose: () => void;
}

/** Edits a draft of the filters. Change its `key` on each opening to discard the previous draft. */
export function FiltersSheet({ isVisible, scope, onClose }: FiltersSheetProps): ReactElement {
  const { t } = useTranslation();
  const appliedFilters = useFilters();
  const form = useForm({
    defaultValues: buildFilterFormValues(appliedFilters),
    validators: { onChange: ({ value }) => validateFilterForm(value) },
    onSubmit: ({ value }) => {
      const filters = parseFilterForm(value);
      if (filters) replaceFilters(filters);
      onClose();
    },
  });

  function resetDraft(): void {
    // A focused stepper shows its typed text in place of the form's value.
    Keyboard.dismiss();
    form.reset(buildFilterFormValues(DEFAULT_FILTERS), { keepDefaultValues: true });
  }

  const footer = (
    <form.Subscribe selector={(state) => state.values}>
      {(values) => (
        <FilterActions scope={scope} values={values} onReset={resetDraft} onApply={form.handleSubmit} />
      )}
    </form.Subscribe>
  );

  return (
    <BottomSheet isVisible={isVisible} title={t('discovery.filters.title')} footer={footer} onClose={onClose}>
      <form.Field name="teamSize">
        {({ state, handleChange }) => (
          <Stepper
            label={t('discovery.filters.teamSize')}
            labelVariant="bodyStrong"
            hint={t('discovery.filters.teamSizeHint', { min: MIN_TEAM_SIZE, max: MAX_TEAM_SIZE })}
            min={MIN_TEAM_SIZE}
            max={MAX_TEAM_SIZE}
            value={state.value}
            onChange={handleChange}
          />
        )}
      </form.Field>
      <Divider />

      <SectionHeader
        size="small"
        title={t(`discovery.filters.budgets.${scope.plan}`)}
        subtitle={t('discovery.filters.budgetHint')}
      />
      <View style={styles.budgetRow}>
        {(['budgetMin', 'budgetMax'] as const).map((name) => (
          <form.Field key={name} name={name}>
            {({ state, handleChange }) => (
              <BudgetField
                label={t(`discovery.filters.${name}`)}
                value={state.value}
                error={state.meta.errors[0]}
                onChange={handleChange}
              />
            )}
          </form.Field>
        ))}
      </View>

      <SectionHeader size="small" title={t('discovery.filters.localities')} />
      <form.Field name="localities">
        {({ state, handleChange }) => <LocalityChips selectedValues={state.value} onChange={handleChange} />}
      </form.Field>

      <SectionHeader size="small" title={t('discovery.filters.types')} />
      <form.Field name="types">
        {({ state, handleChange }) => (
          <ChipGroup
            options={SPACE_TYPES}
            getLabel={getSpaceTypeLabel}
            selectedValues={state.value}
            onChange={handleChange}
          />
        )}
      </form.Field>

      <SectionHeader size="small" title={t('discovery.filters.minRating')} />
      <form.Field name="minRating">
        {({ state, handleChange }) => <MinRatingControl value={state.value} onChange={handleChange} />}
      </form.Field>

      <SectionHeader size="small" title={t('discovery.filters.amenities')} />
      <form.Field name="amenities">
        {({ state, handleChange }) => (
          <ChipGroup
            options={AMENITIES}
            getLabel={getAmenityLabel}
            selectedValues={state.value}
            onChange={handleChange}
          />
        )}
      </form.Field>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  budgetRow: { flexDirection: 'row', gap: spacing.sm },
});
