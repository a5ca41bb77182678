import type { UseQueryResult } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Schema } from '@/api/types';
import { SpaceRow } from '@/components/spaces/SpaceRow';
import { useOpenSpace } from '@/hooks/useOpenSpace';
import type { MapResults } from '@/hooks/useSpaceSearch';
import {
  calculateBounds,
  usePlatformServices,
  type Coordinates,
  type MapBounds,
  type MapHandle,
  type MapMove,
  type MapPin,
} from '@/platform';
import { showToast } from '@/store/toast.store';
import { spacing } from '@/theme';
import { formatInrShort } from '@/utils/currency';
import { getDisplayedPriceInr } from '@/utils/priceLabels';

import { MapStatus } from './MapStatus';
import { MyLocationButton } from './MyLocationButton';
import { PricePin } from './PricePin';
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

function buildPins(spaces: Schema<'SpaceSummary'>[], selectedSpaceId: string | null): MapPin[] {
  return spaces.flatMap(({ id, name, lat, lon, matchedOption }) => {
    if (!matchedOption) return [];
    const price = formatInrShort(getDisplayedPriceInr(matchedOption));
    const content = <PricePin price={price} isSelected={id === selectedSpaceId} />;
    return { id, position: { lat, lon }, label: `${name}, ${price}`, content };
  });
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
  const openSpace = useOpenSpace();
  const mapRef = useRef<MapHandle>(null);
  const [selectedSpaceId, setSelectedSpaceId] = useState<string | null>(null);
  const [unsearchedBounds, setUnsearchedBounds] = useState<MapBounds>();

  const { items: spaces, plan } = mapQuery.data ?? fallbackResults;
  const selectedSpace = spaces.find(({ id }) => id === selectedSpaceId);

  // A move without a gesture is the first layout, or the end of the animation that `showPosition` starts.
  function handleMoveEnd({ bounds, isUserGesture }: MapMove): void {
    if (isUserGesture || unsearchedBounds) setUnsearchedBounds(bounds);
  }

  function showPosition(position: Coordinates): void {
    const bounds = calculateBounds([position], NEARBY_MARGIN_DEGREES);
    setUnsearchedBounds(bounds);
    mapRef.current?.showBounds(bounds);
  }

  function searchArea(bounds: MapBounds): void {
    setUnsearchedBounds(undefined);
    onSearchArea(bounds);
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
        pins={buildPins(spaces, selectedSpaceId)}
        selectedPinId={selectedSpaceId}
        bottomInset={bottom + SELECTED_CARD_HEIGHT}
        onPinPress={setSelectedSpaceId}
        onMapPress={() => setSelectedSpaceId(null)}
        onMoveEnd={handleMoveEnd}
        onLoadFailure={handleLoadFailure}
        style={styles.fill}
      />
      <MapStatus
        mapQuery={mapQuery}
        onSearchArea={unsearchedBounds && ((): void => searchArea(unsearchedBounds))}
      />
      <View style={[styles.bottomOverlay, { bottom: bottom + spacing.md }]}>
        <ViewModeButton targetMode="list" onPress={onShowList} />
        <MyLocationButton onLocated={showPosition} style={styles.locationButton} />
        {selectedSpace && <SpaceRow space={selectedSpace} plan={plan} showsDistance onPress={openSpace} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bottomOverlay: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  locationButton: { position: 'absolute', top: 0, right: 0 },
});
