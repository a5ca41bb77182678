import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { Schema } from '@/api/types';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useCompareToggle } from '@/hooks/compare/useCompareToggle';
import { colors, radii, sizes, spacing } from '@/theme';

interface CompareCheckboxProps {
  space: Schema<'SpaceSummary'>;
  style?: StyleProp<ViewStyle>;
}

export function CompareCheckbox({ space, style }: CompareCheckboxProps): ReactElement {
  const { t } = useTranslation();
  const { isCompared, toggleCompared } = useCompareToggle(space);

  return (
    <Touchable
      role="checkbox"
      aria-label={t('compare.checkbox', { spaceName: space.name })}
      aria-checked={isCompared}
      hitSlop={spacing.xs}
      onPress={toggleCompared}
      style={[styles.checkbox, isCompared && styles.checked, style]}
    >
      <Icon name={isCompared ? 'checkbox' : 'square-outline'} size={17} />
      <Typography variant="smallMedium" color="primary">
        {t('compare.title')}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.primaryTint, backgroundColor: colors.primaryTint },
});
