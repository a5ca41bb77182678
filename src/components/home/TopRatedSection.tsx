import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/app/ErrorState';
import { EmptyCityState } from '@/components/results/EmptyCityState';
import { NoResultsState } from '@/components/results/NoResultsState';
import { useBrowseSpaces } from '@/hooks/search/useBrowseSpaces';
import { usePriceContext } from '@/hooks/search/usePriceContext';
import { useTopRatedSpaces } from '@/hooks/search/useSpaceSearch';
import { useOpenSpace } from '@/hooks/spaces/useOpenSpace';
import { useSelectedCity } from '@/store/search.store';

import { HomeSection } from './HomeSection';
import { SpaceStrip, SpaceStripSkeleton } from './SpaceStrip';

export function TopRatedSection({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const city = useSelectedCity();
  const priceContext = usePriceContext();
  const topRatedQuery = useTopRatedSpaces({ cityId: city.id, ...priceContext });
  const browseSpaces = useBrowseSpaces();
  const openSpace = useOpenSpace();

  if (topRatedQuery.isLoadingError) {
    return (
      <ErrorState title={t('discovery.results.loadError')} error={topRatedQuery.error} onRetry={onRetry} />
    );
  }
  if (topRatedQuery.data?.totalCount === 0) {
    const { relaxations } = topRatedQuery.data;
    return relaxations.length > 0 ? <NoResultsState relaxations={relaxations} /> : <EmptyCityState />;
  }

  return (
    <HomeSection
      title={t('discovery.home.topRated', { city: city.name })}
      action={{
        label: t('common.seeAll'),
        accessibilityLabel: t('discovery.home.seeAllTopRated'),
        onPress: () => browseSpaces({ sort: 'relevance' }),
      }}
    >
      {topRatedQuery.isPending ? (
        <SpaceStripSkeleton />
      ) : (
        <SpaceStrip spaces={topRatedQuery.data.items} onPress={openSpace} />
      )}
    </HomeSection>
  );
}
