import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, {
  PROVIDER_GOOGLE,
  type Details,
  type MapPressEvent,
  type MapStyleElement,
  type Region,
} from 'react-native-maps';

import type { MapBounds, MapViewProps } from '../map';
import { convertBoundsToRegion, convertRegionToBounds } from './mapRegion';
import { PinMarker } from './PinMarker';

const LOAD_TIMEOUT_MS = 15_000;

// Google's own business markers would compete with the pins.
const MAP_STYLE: MapStyleElement[] = [{ featureType: 'poi.business', stylers: [{ visibility: 'off' }] }];

export function GoogleMap({
  ref,
  accessibilityLabel,
  initialBounds,
  pins,
  selectedPinId,
  isInteractive = true,
  bottomInset = 0,
  style,
  onPinPress,
  onMapPress,
  onMoveEnd,
  onLoadFailure,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const reportLoadFailure = useEffectEvent(() => onLoadFailure?.());

  // The SDK has no error event: with a rejected key or no connection, the map only stays blank.
  useEffect(() => {
    if (isLoaded) return;
    const timer = setTimeout(() => reportLoadFailure(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded]);

  useImperativeHandle(ref, () => ({
    showBounds: (bounds: MapBounds): void => mapRef.current?.animateToRegion(convertBoundsToRegion(bounds)),
  }));

  function handlePress(event: MapPressEvent): void {
    // A marker's press event bubbles up to the map.
    if (event.nativeEvent.action !== 'marker-press') onMapPress?.();
  }

  function handleRegionChangeComplete(region: Region, { isGesture = false }: Details): void {
    // Android postpones `onMapLoaded` for as long as the user keeps moving the map.
    if (isGesture) setIsLoaded(true);
    onMoveEnd?.({ bounds: convertRegionToBounds(region), isUserGesture: isGesture });
  }

  return (
    <View style={[style, !isInteractive && styles.snippet]}>
      <MapView
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        accessibilityLabel={accessibilityLabel}
        style={StyleSheet.absoluteFill}
        customMapStyle={MAP_STYLE}
        userInterfaceStyle="light"
        initialRegion={convertBoundsToRegion(initialBounds)}
        mapPadding={{ top: 0, right: 0, bottom: bottomInset, left: 0 }}
        liteMode={!isInteractive}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
        onMapLoaded={() => setIsLoaded(true)}
        onPress={handlePress}
        onRegionChangeComplete={handleRegionChangeComplete}
      >
        {pins.map((pin) => (
          <PinMarker key={pin.id} pin={pin} isSelected={pin.id === selectedPinId} onPress={onPinPress} />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  snippet: { pointerEvents: 'none' },
});
