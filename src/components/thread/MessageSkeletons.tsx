import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { radii, spacing } from '@/theme';

export function MessageSkeletons(): ReactElement {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton width="70%" height={64} radius={radii.card} style={styles.outgoing} />
      <Skeleton width="80%" height={86} radius={radii.card} />
      <Skeleton width="50%" height={42} radius={radii.card} style={styles.outgoing} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md, paddingVertical: spacing.xl },
  outgoing: { alignSelf: 'flex-end' },
});
