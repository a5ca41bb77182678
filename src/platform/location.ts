export interface Coordinates {
  lat: number;
  lon: number;
}

/** `timeout` covers every case in which the device produced no position in time. */
export type PositionFailure = 'denied' | 'servicesOff' | 'timeout';

export type PositionResult = { status: 'located'; position: Coordinates } | { status: PositionFailure };

export interface LocationService {
  /** Shows the permission prompt when necessary. */
  requestPosition: () => Promise<PositionResult>;
  /** Never shows a prompt. Resolves to null without permission or without a position. */
  getPositionIfGranted: () => Promise<Coordinates | null>;
}
