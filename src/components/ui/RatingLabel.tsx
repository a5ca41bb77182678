import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';
import { formatRating } from '@/utils/rating';

import { Badge } from './Badge';
import { Icon } from './Icon';
import { Typography } from './Typography';

interface RatingLabelProps {
  ratingAvg: number;
  ratingCount: number;
  showsCount?: boolean;
}

export function RatingLabel({ ratingAvg, ratingCount, showsCount = true }: RatingLabelProps): ReactElement {
  const { t } = useTranslation();

  if (ratingCount === 0) return <Badge label={t('common.unrated')} />;

  const rating = formatRating(ratingAvg);
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.ratingWithCount', { rating, count: ratingCount })}
      style={styles.row}
    >
      <Icon name="star" size={14} color="accent" />
      <Typography variant="smallStrong">{rating}</Typography>
      {showsCount && (
        <Typography variant="small" color="textSecondary">
          ({ratingCount})
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
