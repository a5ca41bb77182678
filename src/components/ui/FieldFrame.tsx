import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/theme';

import { Card } from './Card';
import { Typography } from './Typography';

interface FieldFrameProps {
  label: string;
  children: ReactNode;
  counter?: ReactNode;
  trailing?: ReactNode;
  isFocused?: boolean;
  isInvalid: boolean;
}

/** The box and visible label of a field. The field's own control carries the accessible name. */
export function FieldFrame({
  label,
  children,
  counter,
  trailing,
  isFocused = false,
  isInvalid,
}: FieldFrameProps): ReactElement {
  return (
    <Card variant="outlined" style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
      <View style={styles.fill}>
        <View style={styles.labelRow}>
          <Typography variant="caption" color="textSecondary" style={styles.fill} aria-hidden>
            {label}
          </Typography>
          {counter}
        </View>
        {children}
      </View>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingHorizontal: 14,
    paddingVertical: 7,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  labelRow: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
});
