import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, sizes, spacing, type ColorName } from '@/theme';

import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** Below this window width, segments shrink to leave room for an adjacent title. */
const NARROW_WINDOW_WIDTH = 360;
const SEGMENT_HEIGHT = 34;
const VERTICAL_HIT_SLOP = (sizes.touchTarget - SEGMENT_HEIGHT) / 2;

const PALETTES = {
  light: {
    track: 'primaryTint',
    text: 'textSecondary',
    selectedFill: 'primary',
    selectedText: 'textOnPrimary',
  },
  onPrimary: {
    track: 'surfaceOnPrimary',
    text: 'textOnPrimary',
    selectedFill: 'surface',
    selectedText: 'primary',
  },
} satisfies Record<string, Record<string, ColorName>>;

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel: string;
  variant?: keyof typeof PALETTES;
  isFullWidth?: boolean;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  accessibilityLabel,
  variant = 'light',
  isFullWidth = false,
}: SegmentedControlProps<Value>): ReactElement {
  const { width, fontScale } = useWindowDimensions();

  const isNarrow = width / fontScale < NARROW_WINDOW_WIDTH;
  const palette = PALETTES[variant];

  function selectValue(nextValue: Value): void {
    if (nextValue !== value) onChange(nextValue);
  }

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, { backgroundColor: colors[palette.track] }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: VERTICAL_HIT_SLOP, bottom: VERTICAL_HIT_SLOP }}
            onPress={() => selectValue(option.value)}
            style={[
              styles.segment,
              isNarrow && styles.narrowSegment,
              isFullWidth && styles.fullWidthSegment,
              isSelected && { backgroundColor: colors[palette.selectedFill] },
            ]}
          >
            <Typography
              variant={isSelected ? 'smallStrong' : 'smallMedium'}
              color={isSelected ? palette.selectedText : palette.text}
              align="center"
            >
              {option.label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 3, borderRadius: radii.pill },
  segment: {
    minHeight: SEGMENT_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  narrowSegment: { paddingHorizontal: 10 },
  fullWidthSegment: { flex: 1, paddingHorizontal: spacing.xs },
});
