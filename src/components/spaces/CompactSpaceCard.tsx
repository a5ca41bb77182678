import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '@/api/types';
import { SaveButton } from '@/components/saved/SaveButton';
import { Card } from '@/components/ui/Card';
import { Photo } from '@/components/ui/Photo';
import { PressableCard } from '@/components/ui/PressableCard';
import { RatingLabel } from '@/components/ui/RatingLabel';
import { Skeleton } from '@/components/ui/Skeleton';
import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme';
import { formatTypeAndLocality } from '@/utils/spaces/spaceLabels';

import type { SpaceCardProps } from './spaceCardProps';
import { SpacePrice } from './SpacePrice';

export const COMPACT_CARD_WIDTH = 232;

export function CompactSpaceCard<Space extends Schema<'SpaceSummary'>>({
  space,
  plan,
  onPress,
}: SpaceCardProps<Space>): ReactElement {
  return (
    <PressableCard
      testID="compact-space-card"
      style={styles.card}
      onPress={() => onPress(space)}
      overlay={<SaveButton space={space} style={styles.saveButton} />}
    >
      <Photo path={space.cardPhotoUrl} style={styles.photo} />
      <View style={styles.body}>
        <View>
          <View style={styles.titleRow}>
            <Typography variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {space.name}
            </Typography>
            <RatingLabel ratingAvg={space.ratingAvg} ratingCount={space.ratingCount} showsCount={false} />
          </View>
          <Typography variant="small" color="textSecondary" numberOfLines={1}>
            {formatTypeAndLocality(space)}
          </Typography>
        </View>
        <SpacePrice space={space} plan={plan} />
      </View>
    </PressableCard>
  );
}

export function CompactSpaceCardSkeleton(): ReactElement {
  return (
    <Card style={[styles.card, styles.skeleton]}>
      <Skeleton radius={0} style={styles.photo} />
      <View style={[styles.body, styles.skeletonBody]}>
        <Skeleton width="70%" height={18} />
        <Skeleton width="45%" height={14} />
        <Skeleton width="58%" height={27} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: COMPACT_CARD_WIDTH },
  photo: { height: 128 },
  saveButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  body: { gap: spacing.xs, padding: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  skeleton: { padding: 0, overflow: 'hidden' },
  skeletonBody: { gap: spacing.md },
});
