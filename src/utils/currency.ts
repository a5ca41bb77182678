const INDIAN_NUMBER_FORMAT = new Intl.NumberFormat('en-IN', { maximumFractionDigits: 0 });

const SHORT_UNITS = [
  { suffix: 'Cr', valueInr: 10_000_000 },
  { suffix: 'L', valueInr: 100_000 },
  { suffix: 'k', valueInr: 1_000 },
];

const SEPARATOR_PATTERN = /[\s,\p{Cf}]/gu;
const AMOUNT_PATTERN = /^(?:₹|rs\.?|inr)?(\d{1,12})(?:\.0{0,2})?(?:\/-)?$/i;

/** 180540 becomes "₹1,80,540". */
export function formatInr(amountInr: number): string {
  return `₹${INDIAN_NUMBER_FORMAT.format(amountInr)}`;
}

/** 51000 becomes "₹51k" and 120000 becomes "₹1.2L". */
export function formatInrShort(amountInr: number): string {
  // The unit is selected after rounding, so that 99,999 is "₹1L" rather than "₹100k".
  const roundedInr = Number(amountInr.toPrecision(3));
  const unit = SHORT_UNITS.find(({ valueInr }) => roundedInr >= valueInr);
  if (!unit) return formatInr(amountInr);

  const unitCount = Math.round((amountInr * 10) / unit.valueInr) / 10;
  return `₹${unitCount}${unit.suffix}`;
}

/** Parses whole rupees, such as "₹60,000" or "Rs. 60 000/-". Returns null for any other `text`. */
export function parseInrAmount(text: string): number | null {
  const digits = AMOUNT_PATTERN.exec(text.replace(SEPARATOR_PATTERN, ''))?.[1];
  return digits === undefined ? null : Number(digits);
}
