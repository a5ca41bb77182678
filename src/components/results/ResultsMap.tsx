import type { UseQueryResult } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapResults } from '@/hooks/search/useSpaceSearch';
import {
  calculateBounds,
  calculateCenter,
  usePlatformServices,
  type Coordinates,
  type MapBounds,
  type MapHandle,
  type MapMove,
} from '@/platform';
import { showToast } from '@/store/toast.store';
import { spacing } from '@/theme';
import { clusterPins } from '@/utils/search/pinClusters';

import { MapStatus } from './MapStatus';
import { MyLocationButton } from './MyLocationButton';
import { PinCards } from './PinCards';
import { buildPricePin } from './PricePin';
import { ViewModeButton } from './ViewModeButton';

const SELECTED_CARD_HEIGHT = 136;
/** About 2 km. */
const NEARBY_MARGIN_DEGREES = 0.02;

interface ResultsMapProps {
  initialBounds: MapBounds;
  mapQuery: UseQueryResult<MapResults>;
  /** Pinned while `mapQuery` has no data, so that the map also opens offline. */
  fallbackResults: Pick<MapResults, 'items' | 'plan'>;
  onSearchArea: (bounds: MapBounds) => void;
  onShowList: () => void;
}

export function ResultsMap({
  initialBounds,
  mapQuery,
  fallbackResults,
  onSearchArea,
  onShowList,
}: ResultsMapProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = usePlatformServices().map;
  const { bottom } = useSafeAreaInsets();
  const viewport = useWindowDimensions();
  const mapRef = useRef<MapHandle>(null);
  const [selectedSpaceId, setSelectedSpaceId] = useState<string | null>(null);
  const [visibleBounds, setVisibleBounds] = useState(initialBounds);
  const [hasMovedSinceSearch, setHasMovedSinceSearch] = useState(false);

  const { items: spaces, plan } = mapQuery.data ?? fallbackResults;
  const clusters = clusterPins(spaces, visibleBounds, viewport);
  const selectedCluster = clusters.find((cluster) => cluster.some(({ id }) => id === selectedSpaceId));
  const selectedPinId = selectedCluster?.[0].id;

  function handleMoveEnd({ bounds, isUserGesture }: MapMove): void {
    setVisibleBounds(bounds);
    if (isUserGesture) setHasMovedSinceSearch(true);
  }

  // The card and its controls can cover most of the lower half, so a pin there moves up to the middle.
  function selectPin(spaceId: string): void {
    setSelectedSpaceId(spaceId);
    const space = spaces.find(({ id }) => id === spaceId);
    const latOffset = space ? space.lat - calculateCenter(visibleBounds).lat : 0;
    if (latOffset >= 0) return;

    const { south, north } = visibleBounds;
    mapRef.current?.showBounds({ ...visibleBounds, south: south + latOffset, north: north + latOffset });
  }

  function showPosition(position: Coordinates): void {
    setHasMovedSinceSearch(true);
    mapRef.current?.showBounds(calculateBounds([position], NEARBY_MARGIN_DEGREES));
  }

  function searchVisibleArea(): void {
    setHasMovedSinceSearch(false);
    onSearchArea(visibleBounds);
  }

  function handleLoadFailure(): void {
    showToast({ message: t('discovery.map.loadFailure') });
    onShowList();
  }

  return (
    <View style={styles.fill}>
      <MapView
        ref={mapRef}
        accessibilityLabel={t('discovery.map.label')}
        initialBounds={initialBounds}
        pins={clusters.map((cluster) => buildPricePin(cluster, cluster === selectedCluster))}
        selectedPinId={selectedPinId}
        bottomInset={bottom + SELECTED_CARD_HEIGHT}
        onPinPress={selectPin}
        onMapPress={() => setSelectedSpaceId(null)}
        onMoveEnd={handleMoveEnd}
        onLoadFailure={handleLoadFailure}
        style={styles.fill}
      />
      <MapStatus mapQuery={mapQuery} onSearchArea={hasMovedSinceSearch ? searchVisibleArea : undefined} />
      <View style={[styles.bottomOverlay, { bottom }]}>
        <View style={styles.controls}>
          <ViewModeButton targetMode="list" onPress={onShowList} />
          <MyLocationButton onLocated={showPosition} style={styles.locationButton} />
        </View>
        {selectedCluster && <PinCards key={selectedPinId} spaces={selectedCluster} plan={plan} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bottomOverlay: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  controls: { marginHorizontal: spacing.screen, marginBottom: spacing.md, pointerEvents: 'box-none' },
  locationButton: { position: 'absolute', top: 0, right: 0 },
});
