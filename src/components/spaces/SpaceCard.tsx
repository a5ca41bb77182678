import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompareCheckbox } from '@/components/compare/CompareCheckbox';
import { SaveButton } from '@/components/saved/SaveButton';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Photo } from '@/components/ui/Photo';
import { PressableCard } from '@/components/ui/PressableCard';
import { RatingLabel } from '@/components/ui/RatingLabel';
import { Skeleton } from '@/components/ui/Skeleton';
import { Typography } from '@/components/ui/Typography';
import { useFontScale } from '@/hooks/ui/useFontScale';
import { radii, sizes, spacing } from '@/theme';
import { formatDistance, getAmenityLabel, getSpaceTypeLabel } from '@/utils/spaces/spaceLabels';
import { joinLabels } from '@/utils/text';

import type { SpaceCardProps } from './spaceCardProps';
import { SpacePrice } from './SpacePrice';

const COMPARE_CHECKBOX_WIDTH = 116;
/** The part of the checkbox's width that grows with the system text size. */
const COMPARE_LABEL_WIDTH = 62;

export function SpaceCard({ space, plan, onPress }: SpaceCardProps): ReactElement {
  const fontScale = useFontScale();
  const checkboxWidth = COMPARE_CHECKBOX_WIDTH + COMPARE_LABEL_WIDTH * (fontScale - 1);

  return (
    <PressableCard
      testID="space-card"
      onPress={() => onPress(space)}
      overlay={
        <>
          <SaveButton space={space} style={styles.saveButton} />
          <CompareCheckbox space={space} style={styles.compareCheckbox} />
        </>
      }
    >
      <Photo path={space.cardPhotoUrl} style={styles.photo} />
      <View style={styles.body}>
        <View style={styles.row}>
          <Typography variant="heading" numberOfLines={2} style={styles.name}>
            {space.name}
          </Typography>
          <RatingLabel ratingAvg={space.ratingAvg} ratingCount={space.ratingCount} />
        </View>
        <Typography variant="small" color="textSecondary" numberOfLines={2}>
          {joinLabels([space.locality, formatDistance(space)])}
        </Typography>
        <View style={[styles.price, { marginRight: checkboxWidth }]}>
          <SpacePrice space={space} plan={plan} size="large" />
        </View>
      </View>
      <View style={styles.badges}>
        <Badge tone="surface" label={getSpaceTypeLabel(space.type)} />
        {space.amenities.includes('near_metro') && <Badge label={getAmenityLabel('near_metro')} />}
      </View>
    </PressableCard>
  );
}

export function SpaceCardSkeleton(): ReactElement {
  return (
    <Card style={styles.skeleton}>
      <Skeleton radius={0} style={styles.photo} />
      <View style={[styles.body, styles.skeletonBody]}>
        <Skeleton width="60%" height={18} />
        <Skeleton width="42%" height={14} />
        <View style={styles.row}>
          <Skeleton width="38%" height={22} />
          <Skeleton width={COMPARE_CHECKBOX_WIDTH} height={sizes.chip} radius={radii.pill} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 2 },
  badges: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: sizes.button,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
  },
  saveButton: { position: 'absolute', top: 10, right: 10 },
  compareCheckbox: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
  body: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  name: { flex: 1 },
  price: { marginTop: spacing.sm },
  skeleton: { padding: 0, overflow: 'hidden' },
  skeletonBody: { gap: spacing.md, paddingVertical: spacing.lg },
});
