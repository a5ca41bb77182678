import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing, type ColorName } from '@/theme';

import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface InlineButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  accessibilityLabel?: string;
}

export function InlineButton({
  label,
  onPress,
  color = 'primary',
  accessibilityLabel = label,
}: InlineButtonProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.button}>
      <Typography variant="smallStrong" color={color}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Negative margins cancel the padding, so the touch target adds nothing to the row's size.
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.sm,
    marginVertical: -spacing.md,
    marginHorizontal: -spacing.sm,
  },
});
