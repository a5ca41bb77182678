import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { colors, radii, spacing } from '@/theme';

const ROW_COUNT = 8;

export function CompareSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <View style={styles.row}>
        <View style={styles.label} />
        <Skeleton height={96} radius={radii.field} style={styles.cell} />
        <Skeleton height={96} radius={radii.field} style={styles.cell} />
      </View>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={[styles.row, index % 2 === 0 && styles.surface]}>
          <Skeleton height={14} style={styles.label} />
          <Skeleton height={14} style={styles.cell} />
          <Skeleton height={14} style={styles.cell} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg, padding: spacing.lg },
  surface: { backgroundColor: colors.surface },
  label: { width: 74 },
  cell: { flex: 1 },
});
