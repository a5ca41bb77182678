import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/app/ErrorState';
import { PagingFooter } from '@/components/app/PagingFooter';
import { BottomInset } from '@/components/ui/BottomInset';
import { Notice } from '@/components/ui/Notice';
import { invalidateSpace } from '@/hooks/spaces/spaceKeys';
import { useReviews } from '@/hooks/spaces/useReviews';
import { useSpace } from '@/hooks/spaces/useSpace';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import { loadNextPage } from '@/query/pagination';
import { spacing } from '@/theme';

import { RatingSummary } from './RatingSummary';
import { ReviewCard, ReviewSkeletons } from './ReviewCard';

export function ReviewList({ spaceId }: { spaceId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: space } = useSpace(spaceId);
  const reviewsQuery = useReviews(spaceId);
  const refreshProps = usePullToRefresh(() => invalidateSpace(spaceId));

  if (reviewsQuery.isPending) {
    return (
      <View style={styles.item}>
        <ReviewSkeletons count={4} />
      </View>
    );
  }
  if (reviewsQuery.isLoadingError) {
    return (
      <ErrorState title={t('review.loadError')} error={reviewsQuery.error} onRetry={reviewsQuery.refetch} />
    );
  }
  return (
    <FlashList
      testID="review-list"
      tabIndex={0}
      data={reviewsQuery.data}
      keyExtractor={(review) => review.id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <ReviewCard review={item} />
        </View>
      )}
      ListHeaderComponent={space && <RatingSummary space={space} />}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={<Notice tone="neutral" message={t('review.empty')} style={styles.emptyNotice} />}
      ListFooterComponent={
        <View style={styles.item}>
          <PagingFooter query={reviewsQuery} />
          <BottomInset />
        </View>
      }
      onEndReached={() => loadNextPage(reviewsQuery)}
      refreshControl={<RefreshControl {...refreshProps} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
  item: { paddingHorizontal: spacing.screen, paddingVertical: spacing.md / 2 },
  emptyNotice: { marginHorizontal: spacing.screen },
});
