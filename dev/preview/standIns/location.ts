import type { Coordinates, LocationService, PositionResult } from '@/platform';

import { queryPermission } from './permission';

const POSITION_TIMEOUT_MS = 5_000;

function requestPosition(): Promise<PositionResult> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ status: 'located', position: { lat: coords.latitude, lon: coords.longitude } }),
      (error) => resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'timeout' }),
      { timeout: POSITION_TIMEOUT_MS },
    );
  });
}

async function getPositionIfGranted(): Promise<Coordinates | null> {
  if ((await queryPermission('geolocation')) !== 'granted') return null;

  const result = await requestPosition();
  return result.status === 'located' ? result.position : null;
}

export const location: LocationService = { requestPosition, getPositionIfGranted };
