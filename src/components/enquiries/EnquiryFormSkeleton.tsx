import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { radii, sizes, spacing } from '@/theme';

const FIELD_ROW_COUNTS = [1, 2, 1, 2, 1, 1];

export function EnquiryFormSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton height={sizes.touchTarget} radius={radii.pill} />
      {FIELD_ROW_COUNTS.map((rowCount, index) => (
        <Skeleton key={index} height={rowCount * sizes.field} radius={radii.field} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
});
