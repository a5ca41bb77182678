import type { Region } from 'react-native-maps';

import type { MapBounds } from '../map';
import { calculateCenter } from '../mapBounds';

export function convertBoundsToRegion(bounds: MapBounds): Region {
  const center = calculateCenter(bounds);
  return {
    latitude: center.lat,
    longitude: center.lon,
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

/** Clamps to valid coordinates, which a region exceeds when the map is zoomed far out. */
export function convertRegionToBounds({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}: Region): MapBounds {
  return {
    south: Math.max(latitude - latitudeDelta / 2, -90),
    west: Math.max(longitude - longitudeDelta / 2, -180),
    north: Math.min(latitude + latitudeDelta / 2, 90),
    east: Math.min(longitude + longitudeDelta / 2, 180),
  };
}
