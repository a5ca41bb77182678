import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Schema } from '@/api/types';
import { Typography } from '@/components/ui/Typography';
import { colors, sizes, spacing } from '@/theme';
import type { CompareWidths } from '@/utils/compare/compareWidths';

export interface CompareLayout extends CompareWidths {
  spaces: Schema<'SpaceSummary'>[];
  scrollX: SharedValue<number>;
}

interface CompareRowProps {
  layout: CompareLayout;
  /** Omit it for a row of controls. With it, a screen reader reads each cell whole, then its space's name. */
  label?: string;
  background: 'surface' | 'background';
  renderCell: (space: Schema<'SpaceSummary'>) => ReactNode;
}

/** The label is inside the row, so that both have one height; translating it by `scrollX` keeps it fixed. */
export function CompareRow({ layout, label, background, renderCell }: CompareRowProps): ReactElement {
  const { spaces, labelWidth, columnWidth, scrollX } = layout;
  const backgroundColor = colors[background];
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));

  return (
    <View style={[styles.row, { backgroundColor }]}>
      <Animated.View style={[styles.label, { width: labelWidth, backgroundColor }, offsetStyle]}>
        <Typography variant="small" color="textSecondary">
          {label}
        </Typography>
      </Animated.View>
      {spaces.map((space) => (
        <View
          key={space.id}
          accessible={label !== undefined}
          accessibilityHint={label && space.name}
          style={[styles.cell, { width: columnWidth }]}
        >
          {renderCell(space)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: sizes.touchTarget },
  label: {
    zIndex: 1,
    justifyContent: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  cell: { justifyContent: 'center', paddingRight: spacing.md, paddingVertical: spacing.sm },
});
