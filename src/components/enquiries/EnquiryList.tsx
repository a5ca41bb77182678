import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/app/ErrorState';
import { PagingFooter } from '@/components/app/PagingFooter';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { invalidateEnquiries } from '@/hooks/enquiries/enquiryKeys';
import { useEnquiries, type EnquiryFilter } from '@/hooks/enquiries/useEnquiries';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import { loadNextPage } from '@/query/pagination';
import { spacing } from '@/theme';

import { EmptyEnquiryList } from './EmptyEnquiryList';
import { EnquiryCard } from './EnquiryCard';
import { EnquiryCardSkeleton } from './EnquiryCardSkeleton';

const SKELETON_COUNT = 4;

interface EnquiryListProps {
  filter: EnquiryFilter;
  onClearFilter: () => void;
}

function EnquirySkeletons(): ReactElement {
  return (
    <SkeletonList count={SKELETON_COUNT}>
      <View style={styles.item}>
        <EnquiryCardSkeleton />
      </View>
    </SkeletonList>
  );
}

export function EnquiryList({ filter, onClearFilter }: EnquiryListProps): ReactElement {
  const { t } = useTranslation();
  const listQuery = useEnquiries(filter);
  const refreshProps = usePullToRefresh(() => invalidateEnquiries());

  if (listQuery.isPending) return <EnquirySkeletons />;
  if (listQuery.isLoadingError) {
    return (
      <ErrorState title={t('enquiry.list.loadError')} error={listQuery.error} onRetry={listQuery.refetch} />
    );
  }
  if (listQuery.data.length === 0) return <EmptyEnquiryList filter={filter} onClearFilter={onClearFilter} />;
  return (
    <FlashList
      testID="enquiry-list"
      data={listQuery.data}
      keyExtractor={(enquiry) => enquiry.id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <EnquiryCard enquiry={item} />
        </View>
      )}
      refreshControl={<RefreshControl {...refreshProps} />}
      onEndReached={() => loadNextPage(listQuery)}
      ListFooterComponent={<PagingFooter query={listQuery} />}
      // Anchoring would keep an enquiry that moves to the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  item: { paddingHorizontal: spacing.screen, paddingVertical: spacing.md / 2 },
});
