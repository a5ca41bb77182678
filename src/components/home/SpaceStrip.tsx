import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { Schema } from '@/api/types';
import {
  COMPACT_CARD_WIDTH,
  CompactSpaceCard,
  CompactSpaceCardSkeleton,
} from '@/components/spaces/CompactSpaceCard';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { usePlan } from '@/store/search.store';
import { spacing } from '@/theme';

const INITIAL_CARD_COUNT = 3;

interface SpaceStripProps<Space> {
  spaces: Space[];
  onPress: (space: Space) => void;
}

export function SpaceStrip<Space extends Schema<'SpaceSummary'>>({
  spaces,
  onPress,
}: SpaceStripProps<Space>): ReactElement {
  const plan = usePlan();

  return (
    <FlatList
      horizontal
      data={spaces}
      renderItem={({ item }) => <CompactSpaceCard space={item} plan={plan} onPress={onPress} />}
      initialNumToRender={INITIAL_CARD_COUNT}
      snapToInterval={COMPACT_CARD_WIDTH + spacing.md}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

export function SpaceStripSkeleton(): ReactElement {
  return (
    <SkeletonList count={INITIAL_CARD_COUNT} style={[styles.content, styles.skeletons]}>
      <CompactSpaceCardSkeleton />
    </SkeletonList>
  );
}

const styles = StyleSheet.create({
  // A ScrollView clips its content, so the bottom padding holds the cards' shadows.
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  skeletons: { flexDirection: 'row', overflow: 'hidden' },
});
