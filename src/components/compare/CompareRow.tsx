import type { ReactElement, ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import type { Schema } from '@/api/types';
import { Typography } from '@/components/ui/Typography';
import { colors, sizes, spacing } from '@/theme';
import type { CompareWidths } from '@/utils/compare/compareWidths';

export interface CompareLayout extends CompareWidths {
  spaces: Schema<'SpaceSummary'>[];
  scrollX: Animated.Value;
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

  return (
    <View style={[styles.row, { backgroundColor }]}>
      <Animated.View
        style={[styles.label, { width: labelWidth, backgroundColor, transform: [{ translateX: scrollX }] }]}
      >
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
