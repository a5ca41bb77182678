import type { Schema } from '@/api/types';

export type RankedRow = 'total' | 'rating' | 'distance';

type Space = Schema<'SpaceSummary'>;

function roundAsDisplayed(value: number): number {
  return Number(value.toFixed(1));
}

/** Lower is better. Null means that the space has no value in `row`. */
function getRank(space: Space, row: RankedRow): number | null {
  if (space.status === 'paused') return null;
  if (row === 'total') return space.matchedOption?.teamTotalWithGstInr ?? null;
  if (row === 'distance') return roundAsDisplayed(space.distanceKm);
  return space.ratingCount > 0 ? -roundAsDisplayed(space.ratingAvg) : null;
}

function haveSameDistanceOrigin(spaces: Space[]): boolean {
  const origins = spaces.map(({ isDistanceFromCentre, cityId }) => (isDistanceFromCentre ? cityId : null));
  return new Set(origins).size === 1;
}

/** True when `space` has the minimum rank in `row`, and the ranks of `spaces` are not all equal. */
export function hasBestValue(space: Space, spaces: Space[], row: RankedRow): boolean {
  const rank = getRank(space, row);
  if (rank === null) return false;
  if (row === 'distance' && !haveSameDistanceOrigin(spaces)) return false;

  const ranks = spaces.flatMap((otherSpace) => getRank(otherSpace, row) ?? []);
  return rank === Math.min(...ranks) && rank < Math.max(...ranks);
}
