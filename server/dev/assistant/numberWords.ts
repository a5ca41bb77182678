const UNIT_WORDS = [
  ...'one two three four five six seven eight nine ten eleven twelve'.split(' '),
  ...'thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' '),
];
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const VALUE_BY_WORD = new Map([
  ...UNIT_WORDS.map((word, index) => [word, index + 1] as const),
  ...TENS_WORDS.map((word, index) => [word, (index + 2) * 10] as const),
]);

const WORD_SOURCE = String.raw`(?:${[...VALUE_BY_WORD.keys()].join('|')}|hundred)\b`;
const NUMBER_PATTERN = new RegExp(String.raw`\b${WORD_SOURCE}(?:[ -]${WORD_SOURCE})*`, 'g');

function parseNumberWords(phrase: string): number {
  let total = 0;
  for (const word of phrase.split(/[ -]/)) {
    if (word === 'hundred') total = Math.max(total, 1) * 100;
    else total += VALUE_BY_WORD.get(word) ?? 0;
  }
  return total;
}

/** Rewrites lower-case English numbers below 1,000 as digits: "twenty five thousand" becomes "25 thousand". */
export function replaceNumberWords(text: string): string {
  return text
    .replace(NUMBER_PATTERN, (phrase) => String(parseNumberWords(phrase)))
    .replace(/(?<=\d) and (a )?half/, '.5')
    .replace(/\bhalf (a )?lakh/, '0.5 lakh')
    .replace(/\b(a|ek) lakh/, '1 lakh');
}
