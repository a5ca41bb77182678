import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { spacing } from '@/theme';

import { ShortlistCardSkeleton } from './ShortlistCard';

export function ShortlistSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.list}>
      <ShortlistCardSkeleton />
      <ShortlistCardSkeleton />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
