import { createRef, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';

import type { MapBounds, MapMove, MapViewProps } from '@/platform';

interface MountedMap {
  bounds: MapBounds;
  moveCamera: (move: MapMove) => void;
  onLoadFailure?: () => void;
}

/** The controls act on the mounted interactive map and ignore snippets. */
export function createFakeMap() {
  const mountedMapRef = createRef<MountedMap>();

  function getMountedMap() {
    if (!mountedMapRef.current) throw new Error('No interactive MapView is mounted');
    return mountedMapRef.current;
  }

  function MapView({ ref, isInteractive = true, onLoadFailure, ...props }: MapViewProps) {
    const [bounds, setBounds] = useState(props.initialBounds);

    function moveCamera(move: MapMove) {
      setBounds(move.bounds);
      props.onMoveEnd?.(move);
    }

    useImperativeHandle(isInteractive ? mountedMapRef : null, () => ({ bounds, moveCamera, onLoadFailure }));
    useImperativeHandle(ref, () => ({
      showBounds: (targetBounds) => moveCamera({ bounds: targetBounds, isUserGesture: false }),
    }));

    return (
      <View>
        <Pressable testID="map" accessibilityLabel={props.accessibilityLabel} onPress={props.onMapPress} />
        {props.pins.map((pin) => (
          <Pressable
            key={pin.id}
            role="button"
            aria-label={pin.label}
            aria-selected={pin.id === props.selectedPinId}
            onPress={() => props.onPinPress?.(pin.id)}
          >
            {pin.content}
          </Pressable>
        ))}
      </View>
    );
  }

  return {
    isAvailable: true,
    MapView,
    getVisibleBounds: () => getMountedMap().bounds,
    panToBounds: (bounds: MapBounds) => getMountedMap().moveCamera({ bounds, isUserGesture: true }),
    failLoading: () => getMountedMap().onLoadFailure?.(),
  };
}
