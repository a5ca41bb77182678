import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlanToggle } from '@/components/spaces/PlanToggle';
import { Notice } from '@/components/ui/Notice';
import { RadioRow } from '@/components/ui/RadioRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import type { PlanSelection } from '@/hooks/spaces/usePlanSelection';
import { useTeamSize } from '@/store/search.store';
import { spacing } from '@/theme';
import { formatInr } from '@/utils/currency';
import { describeTeamFit, getPriceUnitLabel } from '@/utils/spaces/planOptionLabels';
import { getGstLabel } from '@/utils/spaces/priceLabels';

interface PlanSectionProps {
  selection: PlanSelection;
  /** False while only the card's matched option is known. */
  hasAllOptions: boolean;
}

export function PlanSection({ selection, hasAllOptions }: PlanSectionProps): ReactElement {
  const { t } = useTranslation();
  const teamSize = useTeamSize();
  const { plan, options, selectedOption, selectPlan, selectOption } = selection;

  return (
    <View style={styles.stack}>
      <SectionHeader
        title={t('space.plans.title')}
        trailing={hasAllOptions && <PlanToggle value={plan} onChange={selectPlan} />}
        style={styles.header}
      />
      {options.length === 0 ? (
        <Notice tone="neutral" message={t(`space.plans.none.${plan}`)} />
      ) : (
        <View role="radiogroup" aria-label={t('space.plans.title')} style={styles.stack}>
          {options.map((option) => (
            <RadioRow
              key={option.id}
              label={option.label}
              description={`${describeTeamFit(option, teamSize)}, ${getGstLabel(option.gstIncluded)}`}
              isSelected={option.id === selectedOption?.id}
              onPress={() => selectOption(option.id)}
              trailing={
                <View style={styles.price}>
                  <Typography variant="bodyStrong" color="primary">
                    {formatInr(option.priceInr)}
                  </Typography>
                  <Typography variant="caption" color="textSecondary">
                    {getPriceUnitLabel(option)}
                  </Typography>
                </View>
              }
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  header: { minHeight: 40 },
  price: { alignItems: 'flex-end' },
});
