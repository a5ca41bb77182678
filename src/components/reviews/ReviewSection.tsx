import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '@/api/types';
import { RetryNotice } from '@/components/app/RetryNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { InlineButtonProps } from '@/components/ui/InlineButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import { useReviews } from '@/hooks/spaces/useReviews';
import { spacing } from '@/theme';

import { RatingSummary } from './RatingSummary';
import { ReviewCard, ReviewSkeletons } from './ReviewCard';

const LATEST_REVIEW_COUNT = 3;

interface ReviewSectionProps {
  space: Schema<'SpaceDetail'>;
  canReview: boolean;
}

function LatestReviews({ spaceId }: { spaceId: string }): ReactElement {
  const { t } = useTranslation();
  const reviewsQuery = useReviews(spaceId);

  if (reviewsQuery.isPending) return <ReviewSkeletons count={1} />;
  if (reviewsQuery.isLoadingError) {
    return <RetryNotice message={t('review.loadError')} onRetry={reviewsQuery.refetch} />;
  }
  return (
    <>
      {reviewsQuery.data.slice(0, LATEST_REVIEW_COUNT).map((review) => (
        <ReviewCard key={review.id} review={review} />
      ))}
    </>
  );
}

export function ReviewSection({ space, canReview }: ReviewSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasReviews = space.ratingCount > 0;
  const seeAllAction: InlineButtonProps = {
    label: t('review.seeAll', { reviewCount: space.ratingCount }),
    onPress: () => navigation.navigate('Reviews', { spaceId: space.id }),
  };

  return (
    <View style={styles.stack}>
      <SectionHeader
        title={t('review.title')}
        subtitle={hasReviews ? undefined : t('review.empty')}
        action={space.ratingCount > LATEST_REVIEW_COUNT ? seeAllAction : undefined}
      />
      {hasReviews && <RatingSummary space={space} />}
      {canReview && (
        <Card style={styles.stack}>
          <Typography variant="smallMedium">{t('review.invitation')}</Typography>
          <Button
            label={t('review.write')}
            icon="star-outline"
            variant="outline"
            size="small"
            onPress={() => navigation.navigate('ReviewForm', { spaceId: space.id })}
          />
        </Card>
      )}
      {hasReviews && <LatestReviews spaceId={space.id} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
});
