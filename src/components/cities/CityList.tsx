import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import type { Schema } from '@/api/types';
import { ErrorState } from '@/components/app/ErrorState';
import { BottomInset } from '@/components/ui/BottomInset';
import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Typography } from '@/components/ui/Typography';
import { useCities } from '@/hooks/cities/useCities';
import { spacing } from '@/theme';
import { filterCities } from '@/utils/search/cityFilter';

import { CityRow, CityRowSkeleton } from './CityRow';

const SKELETON_COUNT = 7;

interface CityListProps {
  query: string;
  selectedCityId?: string | null;
  onSelect: (city: Schema<'City'>) => void;
  onClearQuery: () => void;
}

export function CityList({ query, selectedCityId, onSelect, onClearQuery }: CityListProps): ReactElement {
  const { t } = useTranslation();
  const citiesQuery = useCities();

  if (citiesQuery.isPending) {
    return (
      <SkeletonList count={SKELETON_COUNT}>
        <CityRowSkeleton />
      </SkeletonList>
    );
  }
  if (citiesQuery.isLoadingError) {
    return (
      <ErrorState
        title={t('discovery.cities.loadError')}
        error={citiesQuery.error}
        onRetry={citiesQuery.refetch}
      />
    );
  }

  const cities = filterCities(citiesQuery.data, query);
  if (cities.length === 0) {
    return (
      <EmptyState
        icon="location"
        badgeIcon="search"
        title={t('discovery.cities.emptyTitle')}
        message={t('discovery.cities.emptyMessage')}
        secondaryAction={{ label: t('discovery.cities.showAll'), onPress: onClearQuery }}
      />
    );
  }

  const sections = [
    {
      key: 'withSpaces',
      title: t('discovery.cities.withSpaces'),
      data: cities.filter(({ spaceCount }) => spaceCount > 0),
    },
    {
      key: 'withoutSpaces',
      title: t('discovery.cities.withoutSpaces'),
      data: cities.filter(({ spaceCount }) => spaceCount === 0),
    },
  ];
  return (
    <SectionList
      sections={sections.filter(({ data }) => data.length > 0)}
      renderSectionHeader={({ section }) => (
        <Typography variant="smallStrong" color="textSecondary" role="heading" style={styles.sectionTitle}>
          {section.title}
        </Typography>
      )}
      renderItem={({ item }) => (
        <CityRow
          city={item}
          isSelected={item.id === selectedCityId}
          showsFormerName={query !== ''}
          onSelect={onSelect}
        />
      )}
      ListFooterComponent={BottomInset}
      stickySectionHeadersEnabled={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  sectionTitle: { paddingHorizontal: spacing.screen, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
