import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ResultsFooter } from '@/components/results/ResultsFooter';
import { ResultsList } from '@/components/results/ResultsList';
import { ResultsMap } from '@/components/results/ResultsMap';
import { SearchToolbar } from '@/components/results/SearchToolbar';
import { SearchPlanToggle } from '@/components/spaces/SearchPlanToggle';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useMapResults, useSearchResults } from '@/hooks/search/useSpaceSearch';
import type { RootScreenProps } from '@/navigation/routes';
import { calculateBounds, usePlatformServices, type MapBounds } from '@/platform';
import { updateFilters, useSearchStore, useSelectedCity } from '@/store/search.store';
import { CLEARED_FILTER_VALUES } from '@/utils/search/searchFilters';
import { formatSpaceCountForTeam } from '@/utils/spaces/spaceLabels';

export function ResultsScreen({ navigation }: RootScreenProps<'Results'>): ReactElement {
  const { t } = useTranslation();
  const { map } = usePlatformServices();
  const city = useSelectedCity();
  const { plan, sort, filters } = useSearchStore();
  const [mapArea, setMapArea] = useState<{ cityId: string; bounds: MapBounds }>();
  /** Undefined while the list is shown. */
  const [initialMapBounds, setInitialMapBounds] = useState<MapBounds>();

  const bounds = mapArea?.cityId === city.id ? mapArea.bounds : undefined;
  const scope = { cityId: city.id, plan, bounds };
  const criteria = { ...scope, ...filters, sort };
  const resultsQuery = useSearchResults(criteria);
  const mapQuery = useMapResults(criteria, initialMapBounds && (bounds ?? initialMapBounds));

  const spaces = resultsQuery.data?.items ?? [];
  const clearBounds = bounds && ((): void => setMapArea(undefined));
  const canShowMap = map.isAvailable && spaces.length > 0;

  function describeResultCount(): string | undefined {
    if (resultsQuery.isPending) return t('discovery.results.searching');
    if (resultsQuery.isLoadingError) return undefined;

    return formatSpaceCountForTeam(resultsQuery.data.totalCount, filters.teamSize);
  }

  // Selected localities would hide the spaces of the area that the user has just asked for.
  function searchArea(visibleBounds: MapBounds): void {
    updateFilters(CLEARED_FILTER_VALUES.localities);
    setMapArea({ cityId: city.id, bounds: visibleBounds });
  }

  function showMap(): void {
    setInitialMapBounds(bounds ?? calculateBounds(spaces));
  }

  return (
    <Screen topColor="surface">
      <ScreenHeader
        variant="surface"
        title={bounds ? t('discovery.results.mapArea') : city.name}
        subtitle={describeResultCount()}
        trailing={<SearchPlanToggle />}
        onBack={navigation.goBack}
      >
        <SearchToolbar scope={scope} onClearBounds={initialMapBounds ? undefined : clearBounds} />
      </ScreenHeader>
      {initialMapBounds ? (
        <ResultsMap
          initialBounds={initialMapBounds}
          mapQuery={mapQuery}
          fallbackResults={{ items: spaces, plan }}
          onSearchArea={searchArea}
          onShowList={() => setInitialMapBounds(undefined)}
        />
      ) : (
        <>
          {/* The key resets the scroll position for each new search. */}
          <ResultsList
            key={JSON.stringify(criteria)}
            resultsQuery={resultsQuery}
            onClearBounds={clearBounds}
          />
          <ResultsFooter onShowMap={canShowMap ? showMap : undefined} />
        </>
      )}
    </Screen>
  );
}
