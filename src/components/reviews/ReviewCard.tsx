import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { StarRow } from '@/components/ui/StarRow';
import { Typography } from '@/components/ui/Typography';
import { radii, spacing } from '@/theme';
import { formatDateInIndia } from '@/utils/date';

export function ReviewCard({ review }: { review: Schema<'Review'> }): ReactElement {
  const { t } = useTranslation();

  return (
    <Card testID="review-card" style={styles.card}>
      <View style={styles.header}>
        <Avatar name={review.authorName} size="small" />
        <View style={styles.author}>
          <Typography variant="smallStrong" numberOfLines={1}>
            {review.authorName ?? t('review.anonymousAuthor')}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {formatDateInIndia(review.createdAt, 'monthYear')}
          </Typography>
        </View>
        <StarRow rating={review.rating} />
      </View>
      {review.text !== '' && <Typography variant="small">{review.text}</Typography>}
    </Card>
  );
}

export function ReviewSkeletons({ count }: { count: number }): ReactElement {
  return (
    <SkeletonList count={count} style={styles.skeletons}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <Skeleton width={36} height={36} radius={radii.pill} />
          <Skeleton width="40%" height={16} />
        </View>
        <Skeleton height={14} />
        <Skeleton width="70%" height={14} />
      </Card>
    </SkeletonList>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  author: { flex: 1 },
  skeletons: { gap: spacing.md },
});
