// The level of a quiet room. Recorders report values down to -160 dBFS.
const NOISE_FLOOR_DECIBELS = -60;

/** Maps a power in dBFS to the range from 0 to 1. */
export function convertDecibelsToLevel(decibels: number = NOISE_FLOOR_DECIBELS): number {
  const level = 1 - decibels / NOISE_FLOOR_DECIBELS;
  return Math.min(1, Math.max(0, level));
}
