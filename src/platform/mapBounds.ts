import type { Coordinates } from './location';
import type { MapBounds } from './map';

const MARGIN_RATIO = 0.3;
// About 550 m, so that a single position shows its neighbourhood.
const MIN_MARGIN_DEGREES = 0.005;

function calculateRange(degrees: number[], minMarginDegrees: number): [number, number] {
  const minimum = Math.min(...degrees);
  const maximum = Math.max(...degrees);
  const margin = Math.max((maximum - minimum) * MARGIN_RATIO, minMarginDegrees);
  return [minimum - margin, maximum + margin];
}

/** Returns bounds that contain every position, with a margin that keeps pins clear of the edges. */
export function calculateBounds(
  positions: Coordinates[],
  minMarginDegrees: number = MIN_MARGIN_DEGREES,
): MapBounds {
  if (positions.length === 0) throw new RangeError('positions must contain at least 1 element, received 0');

  const latitudes = positions.map((position) => position.lat);
  const longitudes = positions.map((position) => position.lon);
  const [south, north] = calculateRange(latitudes, minMarginDegrees);
  const [west, east] = calculateRange(longitudes, minMarginDegrees);
  return { south, west, north, east };
}

export function calculateCenter({ south, west, north, east }: MapBounds): Coordinates {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}
