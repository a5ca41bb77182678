export interface Amount {
  value: number;
  /** True with a rupee marker or a magnitude, as in "Rs 500" or "25k". */
  isCurrency: boolean;
}

const MULTIPLIER_BY_MAGNITUDE: Record<string, number> = {
  k: 1e3,
  thousand: 1e3,
  hazar: 1e3,
  hazaar: 1e3,
  l: 1e5,
  lac: 1e5,
  lakh: 1e5,
  cr: 1e7,
  crore: 1e7,
};

export const MAGNITUDE_SOURCE = Object.keys(MULTIPLIER_BY_MAGNITUDE).join('|');

const AMOUNT_PATTERN = new RegExp(
  [
    String.raw`(?<prefix>(?:₹|\brs\.?|\binr)\s*)?`,
    String.raw`(?<digits>\d+(?:(?:,\d{2,3})*,\d{3}(?!\d))?(?:\.\d+)?)`,
    String.raw`(?:\s*(?<magnitude>${MAGNITUDE_SOURCE})s?\b)?`,
    String.raw`(?<suffix>\s*(?:\/-|rupees\b|(?:rs|inr)\b(?!\.?\s*\d)))?`,
  ].join(''),
  'g',
);

/** Returns every number in `text`, reading Indian notation: 25k, 1.5 lakh, ₹1,20,000. */
export function listAmounts(text: string): Amount[] {
  return [...text.toLowerCase().matchAll(AMOUNT_PATTERN)].map(({ groups = {} }) => {
    const { prefix, digits = '', magnitude = '', suffix } = groups;
    const number = Number(digits.replaceAll(',', ''));
    const multiplier = MULTIPLIER_BY_MAGNITUDE[magnitude];
    return {
      value: multiplier ? Math.round(number * multiplier) : number,
      isCurrency: Boolean(prefix ?? multiplier ?? suffix),
    };
  });
}
