import { applyMagnitude, MAGNITUDE_SOURCE } from '../../utils/magnitude.js';

interface Amount {
  value: number;
  /** True with a rupee marker or a magnitude, as in "Rs 500" or "25k". */
  isCurrency: boolean;
}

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
    return {
      value: applyMagnitude(digits.replaceAll(',', ''), magnitude),
      isCurrency: Boolean(prefix || magnitude || suffix),
    };
  });
}
