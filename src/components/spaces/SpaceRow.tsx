import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SaveButton } from '@/components/saved/SaveButton';
import { Card } from '@/components/ui/Card';
import { Photo } from '@/components/ui/Photo';
import { PressableCard } from '@/components/ui/PressableCard';
import { RatingLabel } from '@/components/ui/RatingLabel';
import { Skeleton } from '@/components/ui/Skeleton';
import { Typography } from '@/components/ui/Typography';
import { opacities, radii, spacing } from '@/theme';
import { formatDistance, formatTypeAndLocality } from '@/utils/spaces/spaceLabels';

import type { SpaceCardProps } from './spaceCardProps';
import { SpacePrice } from './SpacePrice';

interface SpaceRowProps extends SpaceCardProps {
  showsDistance?: boolean;
}

export function SpaceRow({ space, plan, onPress, showsDistance = false }: SpaceRowProps): ReactElement {
  const isPaused = space.status === 'paused';

  return (
    <PressableCard
      testID="space-row"
      contentStyle={styles.row}
      onPress={() => onPress(space)}
      overlay={<SaveButton space={space} variant="plain" style={styles.saveButton} />}
    >
      <Photo path={space.cardPhotoUrl} style={[styles.photo, isPaused && styles.pausedPhoto]} />
      <View style={styles.body}>
        <Typography variant="bodyStrong" numberOfLines={1} style={styles.name}>
          {space.name}
        </Typography>
        <Typography variant="small" color="textSecondary" numberOfLines={2}>
          {formatTypeAndLocality(space)}
        </Typography>
        {showsDistance && (
          <Typography variant="small" color="textSecondary">
            {formatDistance(space)}
          </Typography>
        )}
        <View style={styles.priceRow}>
          <View style={styles.price}>
            <SpacePrice space={space} plan={plan} />
          </View>
          {!isPaused && (
            <RatingLabel ratingAvg={space.ratingAvg} ratingCount={space.ratingCount} showsCount={false} />
          )}
        </View>
      </View>
    </PressableCard>
  );
}

export function SpaceRowSkeleton(): ReactElement {
  return (
    <Card style={styles.row}>
      <Skeleton style={styles.photo} />
      <View style={[styles.body, styles.skeletonBody]}>
        <Skeleton width="65%" height={16} />
        <Skeleton width="80%" height={12} />
        <Skeleton width="45%" height={16} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: 10 },
  photo: { width: '28%', minHeight: 88, borderRadius: radii.field },
  pausedPhoto: { opacity: opacities.disabled },
  saveButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  body: { flex: 1, justifyContent: 'center', paddingRight: 2 },
  name: { marginRight: spacing.xxl },
  priceRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xs },
  price: { flex: 1 },
  skeletonBody: { gap: spacing.md },
});
