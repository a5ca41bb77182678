import { applyMagnitude, MAGNITUDE_SOURCE } from './magnitude.js';

const CURRENCY_PREFIX_PATTERN = /^(?:₹|inr|rs)\.?\s?/;
const CURRENCY_SUFFIX_PATTERN = /\s?(?:\/-)?\s?(?:₹|inr|rs\.?|rupees)?\s?(?:only)?$/;
const SCALED_AMOUNT_PATTERN = new RegExp(String.raw`^(\d+(?:\.\d+)?)\s?(${MAGNITUDE_SOURCE})s?$`);
// Indian or international grouping. Three decimals are refused, because "8.500" can mean 8500.
const PLAIN_AMOUNT_PATTERN = /^(?:\d+|[1-9]\d{0,2}(?:[,' ]\d{2,3})*[,' ]\d{3})(?:\.\d{1,2})?$/;

/** Reads "₹8,500", "Rs. 1,20,000/-" or "1.2 lakh". Returns undefined unless `text` has exactly one meaning. */
export function parseTypedAmount(text: string): number | undefined {
  const amountText = text
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(CURRENCY_PREFIX_PATTERN, '')
    .replace(CURRENCY_SUFFIX_PATTERN, '');
  if (PLAIN_AMOUNT_PATTERN.test(amountText)) return Number(amountText.replace(/[,' ]/g, ''));

  const [, significand, magnitude] = SCALED_AMOUNT_PATTERN.exec(amountText) ?? [];
  return significand && magnitude ? applyMagnitude(significand, magnitude) : undefined;
}
