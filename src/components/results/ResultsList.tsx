import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import type { Schema } from '@/api/types';
import { ErrorState } from '@/components/app/ErrorState';
import { PagingFooter } from '@/components/app/PagingFooter';
import { SpaceCard, SpaceCardSkeleton } from '@/components/spaces/SpaceCard';
import { SkeletonList } from '@/components/ui/SkeletonList';
import type { SearchResults } from '@/hooks/search/useSpaceSearch';
import { useOpenSpace } from '@/hooks/spaces/useOpenSpace';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import { loadNextPage } from '@/query/pagination';
import { usePlan } from '@/store/search.store';
import { spacing } from '@/theme';

import { NoResultsState } from './NoResultsState';

const SKELETON_COUNT = 3;
/** Lets the last card scroll clear of the floating Map button and the home bar. */
const BOTTOM_PADDING = 104;

interface ResultsListProps {
  resultsQuery: UseInfiniteQueryResult<SearchResults>;
  /** Defined while the search is limited to a map area. */
  onClearBounds?: () => void;
}

export function ResultsList({ resultsQuery, onClearBounds }: ResultsListProps): ReactElement {
  const { t } = useTranslation();
  const plan = usePlan();
  const openSpace = useOpenSpace();
  const refreshProps = usePullToRefresh(resultsQuery.refetch);

  function renderCard({ item }: ListRenderItemInfo<Schema<'SpaceSummary'>>): ReactElement {
    return (
      <View style={styles.cell}>
        <SpaceCard space={item} plan={plan} onPress={openSpace} />
      </View>
    );
  }

  if (resultsQuery.isPending) {
    return (
      <SkeletonList count={SKELETON_COUNT} style={styles.skeletons}>
        <SpaceCardSkeleton />
      </SkeletonList>
    );
  }
  if (resultsQuery.isLoadingError) {
    return (
      <ErrorState
        title={t('discovery.results.loadError')}
        error={resultsQuery.error}
        onRetry={resultsQuery.refetch}
      />
    );
  }

  const { items, relaxations } = resultsQuery.data;
  if (items.length === 0) return <NoResultsState relaxations={relaxations} onClearBounds={onClearBounds} />;
  return (
    <FlashList
      testID="results-list"
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={renderCard}
      ListFooterComponent={<PagingFooter query={resultsQuery} />}
      onEndReached={() => loadNextPage(resultsQuery)}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: BOTTOM_PADDING },
  cell: { paddingTop: spacing.lg },
  skeletons: {
    flex: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.lg,
    overflow: 'hidden',
  },
});
