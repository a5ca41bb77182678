const EXPONENT_BY_MAGNITUDE: Record<string, number> = {
  k: 3,
  thousand: 3,
  hazar: 3,
  hazaar: 3,
  l: 5,
  lac: 5,
  lakh: 5,
  cr: 7,
  crore: 7,
};

/** Regular expression source that matches a lower-case magnitude, such as "k" or "lakh". */
export const MAGNITUDE_SOURCE = Object.keys(EXPONENT_BY_MAGNITUDE).join('|');

export function applyMagnitude(significand: string, magnitude: string): number {
  // Exponent notation is exact where multiplication is not: 1.1 * 1e5 is 110000.00000000001.
  return Number(`${significand}e${EXPONENT_BY_MAGNITUDE[magnitude] ?? 0}`);
}
