import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '@/api/types';
import { StarRow } from '@/components/ui/StarRow';
import { Typography } from '@/components/ui/Typography';
import { colors, radii, spacing } from '@/theme';
import { formatRating } from '@/utils/rating';

export function RatingSummary({ space }: { space: Schema<'SpaceDetail'> }): ReactElement {
  const { t } = useTranslation();
  const { ratingAvg, ratingCount, ratingBreakdown } = space;

  return (
    <View style={styles.summary}>
      <View>
        <Typography variant="display">{formatRating(ratingAvg)}</Typography>
        <StarRow rating={ratingAvg} />
      </View>
      <View style={styles.breakdown}>
        {ratingBreakdown.map(({ rating, reviewCount }) => (
          <View
            key={rating}
            accessible
            role="img"
            aria-label={t('review.breakdownRow', { rating, count: reviewCount })}
            style={styles.row}
          >
            <Typography variant="caption" color="textSecondary" align="center" style={styles.rating}>
              {rating}
            </Typography>
            <View style={styles.track}>
              <View style={[styles.fill, { flexGrow: reviewCount }]} />
              <View style={{ flexGrow: ratingCount - reviewCount }} />
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  breakdown: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rating: { minWidth: 10 },
  track: {
    flex: 1,
    flexDirection: 'row',
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { borderRadius: radii.pill, backgroundColor: colors.primary },
});
