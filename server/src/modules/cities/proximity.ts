import { calculateDistanceKm, type Coordinates } from './coordinates.js';

export interface DistanceOrigin extends Coordinates {
  isCityCentre: boolean;
}

export const MAX_CITY_DISTANCE_KM = 100;

export function isNearCity(position: Coordinates, city: Coordinates): boolean {
  return calculateDistanceKm(position, city) <= MAX_CITY_DISTANCE_KM;
}

export function selectNearestCity<Item extends Coordinates>(
  cities: readonly Item[],
  position: Coordinates,
): Item {
  return cities.reduce((nearestCity, city) =>
    calculateDistanceKm(position, city) < calculateDistanceKm(position, nearestCity) ? city : nearestCity,
  );
}

export function getDeviceOrigin({ lat, lon }: Partial<Coordinates>): DistanceOrigin | undefined {
  return lat === undefined || lon === undefined ? undefined : { lat, lon, isCityCentre: false };
}

/** Distance is measured from the device when it is near `city`, and from the city centre otherwise. */
export function getDistanceOrigin(city: Coordinates, devicePosition: Partial<Coordinates>): DistanceOrigin {
  const deviceOrigin = getDeviceOrigin(devicePosition);
  if (deviceOrigin && isNearCity(deviceOrigin, city)) return deviceOrigin;
  return { lat: city.lat, lon: city.lon, isCityCentre: true };
}
