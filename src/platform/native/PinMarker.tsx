import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';

import { spacing } from '@/theme';

import type { MapPin } from '../map';

// Long enough for changed content to be laid out before its bitmap is frozen.
const REDRAW_DURATION_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface PinMarkerProps {
  pin: MapPin;
  isSelected: boolean;
  onPress?: (pinId: string) => void;
}

export function PinMarker({ pin, isSelected, onPress }: PinMarkerProps): ReactElement {
  // `tracksViewChanges` rasterises the marker on every frame, so it is on only just after a change.
  const appearanceKey = `${isSelected}:${pin.label}`;
  const [frozenAppearanceKey, setFrozenAppearanceKey] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setFrozenAppearanceKey(appearanceKey), REDRAW_DURATION_MS);
    return () => {
      clearTimeout(timer);
      setFrozenAppearanceKey(null);
    };
  }, [appearanceKey]);

  return (
    <Marker
      accessibilityLabel={pin.label}
      anchor={CENTER_ANCHOR}
      coordinate={{ latitude: pin.position.lat, longitude: pin.position.lon }}
      tracksViewChanges={appearanceKey !== frozenAppearanceKey}
      zIndex={isSelected ? 1 : 0}
      onPress={() => onPress?.(pin.id)}
    >
      <View collapsable={false} style={styles.content}>
        {pin.content}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  // The bitmap ends at this view's edge, so the padding holds the shadow and enlarges the touch target.
  content: { padding: spacing.sm },
});
