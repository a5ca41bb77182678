import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '@/theme';

import { Card } from './Card';
import { Icon } from './Icon';
import { TitleBlock } from './TitleBlock';
import { Touchable } from './Touchable';

interface RadioRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
  trailing?: ReactNode;
}

export function RadioRow({ label, description, isSelected, onPress, trailing }: RadioRowProps): ReactElement {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => onPress()}>
      <Card variant="outlined" style={[styles.row, isSelected && styles.selected]}>
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          color={isSelected ? 'primary' : 'textSecondary'}
        />
        <TitleBlock
          title={label}
          subtitle={description}
          variant={description ? 'bodyStrong' : 'bodyMedium'}
        />
        {trailing}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  selected: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
});
