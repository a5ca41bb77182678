import type { ComponentType, ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Coordinates } from './location';

export interface MapBounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface MapPin {
  id: string;
  position: Coordinates;
  /**
   * The accessible name. The map draws `content` to a bitmap and redraws it only when `label` or the
   * selection changes, so `label` must include every value that `content` shows.
   */
  label: string;
  /** Static content, centred on `position`. */
  content: ReactNode;
}

export interface MapMove {
  bounds: MapBounds;
  isUserGesture: boolean;
}

export interface MapHandle {
  showBounds: (bounds: MapBounds) => void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  accessibilityLabel: string;
  initialBounds: MapBounds;
  pins: MapPin[];
  selectedPinId?: string | null;
  /** When false, the map is a static snippet whose touches reach its parent. Defaults to true. */
  isInteractive?: boolean;
  /** Height of the app's overlays at the bottom edge. Google's terms require its logo to stay above them. */
  bottomInset?: number;
  style?: StyleProp<ViewStyle>;
  onPinPress?: (pinId: string) => void;
  onMapPress?: () => void;
  onMoveEnd?: (move: MapMove) => void;
  /** Called once if no tiles were drawn within the load timeout. */
  onLoadFailure?: () => void;
}

export interface MapService {
  /** False when the build has no API key for this platform. Rendering `MapView` then crashes the app. */
  isAvailable: boolean;
  MapView: ComponentType<MapViewProps>;
}
