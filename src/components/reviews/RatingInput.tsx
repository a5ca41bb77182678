import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme';
import { RATINGS } from '@/utils/rating';

interface RatingInputProps {
  /** 0 until a star is selected. */
  value: number;
  onChange: (rating: number) => void;
  error?: string;
}

export function RatingInput({ value, onChange, error }: RatingInputProps): ReactElement {
  const { t } = useTranslation();
  const selectedRating = RATINGS.find((rating) => rating === value);

  return (
    <Card style={styles.card}>
      <Typography variant="bodyStrong" align="center">
        {t('review.form.ratingTitle')}
      </Typography>
      <View role="radiogroup" aria-label={t('review.form.ratingTitle')} style={styles.stars}>
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-label={t('review.form.stars', { count: rating })}
            aria-checked={rating === value}
            onPress={() => onChange(rating)}
            style={styles.star}
          >
            <Icon
              name={rating <= value ? 'star' : 'star-outline'}
              size={36}
              color={rating <= value ? 'accent' : 'textSecondary'}
            />
          </Touchable>
        ))}
      </View>
      {error ? (
        <FieldError message={error} />
      ) : (
        <Typography variant="smallMedium" color="textSecondary" aria-live="polite">
          {selectedRating
            ? t(`review.form.ratingLabels.stars${selectedRating}`)
            : t('review.form.ratingHint')}
        </Typography>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs },
  stars: { flexDirection: 'row' },
  star: { padding: 6 },
});
