import * as Location from 'expo-location';

import type { Coordinates, LocationService, PositionResult } from '../location';

const POSITION_TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 5 * 60_000;

// Matches ERR_LOCATION_UNAVAILABLE, ERR_CURRENT_LOCATION_IS_UNAVAILABLE and the module's other fix failures.
function isLocationError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && String(error.code).includes('LOCATION');
}

async function getCurrentLocation(): Promise<Location.LocationObject | null> {
  // expo-location has no timeout option, and indoors a request can stay pending for minutes.
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
  });
  const request = Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
    mayShowUserSettingsDialog: false,
  });

  try {
    return await Promise.race([request, timeout]);
  } catch (error) {
    if (isLocationError(error)) return null;
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

async function readPosition(): Promise<Coordinates | null> {
  const recentLocation = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
  const fix = recentLocation ?? (await getCurrentLocation());
  return fix && { lat: fix.coords.latitude, lon: fix.coords.longitude };
}

async function requestPosition(): Promise<PositionResult> {
  // Checked first, because iOS reports the permission as denied while location services are off.
  if (!(await Location.hasServicesEnabledAsync())) return { status: 'servicesOff' };

  const permission = await Location.requestForegroundPermissionsAsync();
  if (!permission.granted) return { status: 'denied' };

  const position = await readPosition();
  return position ? { status: 'located', position } : { status: 'timeout' };
}

async function getPositionIfGranted(): Promise<Coordinates | null> {
  const permission = await Location.getForegroundPermissionsAsync();
  const canLocate = permission.granted && (await Location.hasServicesEnabledAsync());
  return canLocate ? readPosition() : null;
}

export const location: LocationService = { requestPosition, getPositionIfGranted };
