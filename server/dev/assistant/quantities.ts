import type { StatedCriteria } from '../../src/gateways/llmClient.js';
import { listAmounts } from '../../src/modules/assistant/amounts.js';
import type { Criteria } from '../../src/modules/assistant/assistant.schemas.js';
import { MAGNITUDE_SOURCE } from '../../src/utils/magnitude.js';
import { replaceNumberWords } from './numberWords.js';

type Budget = Pick<StatedCriteria, 'budgetMinInr' | 'budgetMaxInr'>;
type Quantities = Budget & Pick<StatedCriteria, 'teamSize' | 'isBudgetPerSeat' | 'minRating'>;

/** A smaller number without a rupee marker is a count or a date. */
const MIN_UNMARKED_BUDGET_INR = 100;
const CHEAPER_BUDGET_RATIO = 0.8;

const UNRELATED_NUMBER_PATTERN =
  /\b(sector|phase|block|pin ?code)[\s-]?\d+|\b[\d,]+ ?(days?|weeks?|months|years?|hours?|km|m|sq\.? ?ft|feet|cars?|bikes?)\b|\b\d{1,2} month\b|\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]* 20[2-9]\d\b/g;
const RATING_PATTERNS = [
  /\b([1-4]\.\d|[1-5])[\s+-]*(?:stars?|rating)\b/,
  /\brat(?:ed|ing)\D{1,14}([1-4]\.\d|[1-5])\b/,
];

const PEOPLE_SOURCE =
  'people|persons?|ppl|pax|members?|employees|staff|folks|of us|log|logon?|bande|seaters?|nos';
const SEATS_SOURCE = String.raw`(?:[a-z]+ ?)?(?:seats|desks|workstations)|seat|desk`;
const NOT_AFTER_PRICE_WORD = String.raw`(?<!(?:₹|\brs\.?|inr|under|below|within|up ?to|budget) ?|\d[,.]?)`;
const NOT_AN_AMOUNT = String.raw`(?![,.]?\d| ?(?:(?:${MAGNITUDE_SOURCE})s?|rupees|per|a day)\b|\/)`;
const TEAM_SIZE_PATTERNS = [
  new RegExp(String.raw`(\d+)[\s-]*(?:more )?(?:${PEOPLE_SOURCE})\b`),
  new RegExp(String.raw`${NOT_AFTER_PRICE_WORD}(\d{1,3})[\s-](?:${SEATS_SOURCE})\b`),
  new RegExp(
    String.raw`\b(?:team(?: size)?(?: of| is|:)?|for|we are|we['’]re|make it) (?:\d+ ?(?:-|to) ?)?(\d{1,3})${NOT_AN_AMOUNT}`,
  ),
];
const PIN_OR_PHONE_PATTERN = new RegExp(String.raw`${NOT_AFTER_PRICE_WORD}\b\d{6,}(?<!00)\b`, 'g');
const SOLO_PATTERN = /\b(just me|only me|myself|solo)\b/;

const ABBREVIATED_RANGE_PATTERN = new RegExp(
  String.raw`(?<![\d,.])(\d{1,3}(?:\.\d+)?) ?(?:-|–|to|and) ?([\d.]+) ?(${MAGNITUDE_SOURCE})s?\b`,
);
const LOWER_BOUND_PATTERN =
  /(?<!\bnot? (go )?)\b(above|over|more than|at ?least|min|minimum) (₹|rs\.?|inr)? ?\d/;
const PER_SEAT_PATTERN = /(\bper ?|\/ ?)(seat|person|head|desk)\b|\b(each|a head|pp)\b(?! month| day)/;

function findFirstMatch(text: string, patterns: RegExp[]): RegExpExecArray | undefined {
  return patterns.map((pattern) => pattern.exec(text)).find((match) => match !== null);
}

function removeMatch(text: string, match: RegExpExecArray | undefined): string {
  return match ? text.replace(match[0], ';') : text;
}

function parseTeamSize(text: string, match: RegExpExecArray | undefined, currentSize: number): number | null {
  if (!match) return SOLO_PATTERN.test(text) ? 1 : null;
  const count = Number(match[1]);
  if (count === 0) return null;
  return match[0].includes('more') ? currentSize + count : count;
}

function parseBudget(text: string, currentMaxInr: number | undefined): Budget {
  const amountsInr = listAmounts(text.replace(ABBREVIATED_RANGE_PATTERN, '$1$3 to $2$3'))
    .filter(({ value, isCurrency }) => isCurrency || value >= MIN_UNMARKED_BUDGET_INR)
    .map(({ value }) => Math.round(value));
  if (amountsInr.length > 1) {
    return { budgetMinInr: Math.min(...amountsInr), budgetMaxInr: Math.max(...amountsInr) };
  }

  const [amountInr = null] = amountsInr;
  if (amountInr === null && currentMaxInr && text.includes('cheaper')) {
    return { budgetMinInr: null, budgetMaxInr: Math.round(currentMaxInr * CHEAPER_BUDGET_RATIO) };
  }
  if (LOWER_BOUND_PATTERN.test(text)) return { budgetMinInr: amountInr, budgetMaxInr: null };
  return { budgetMinInr: null, budgetMaxInr: amountInr };
}

/** Each step removes the number that it reads, so whatever remains is the budget. */
export function parseQuantities(message: string, currentCriteria: Criteria): Quantities {
  const text = replaceNumberWords(message.toLowerCase())
    .replace(UNRELATED_NUMBER_PATTERN, ';')
    .replace(PIN_OR_PHONE_PATTERN, ';');
  const ratingMatch = findFirstMatch(text, RATING_PATTERNS);
  const textWithoutRating = removeMatch(text, ratingMatch);
  const teamSizeMatch = findFirstMatch(textWithoutRating, TEAM_SIZE_PATTERNS);
  return {
    minRating: ratingMatch ? Number(ratingMatch[1]) : null,
    teamSize: parseTeamSize(text, teamSizeMatch, currentCriteria.teamSize),
    ...parseBudget(removeMatch(textWithoutRating, teamSizeMatch), currentCriteria.budgetMaxInr),
    isBudgetPerSeat: PER_SEAT_PATTERN.test(text),
  };
}
