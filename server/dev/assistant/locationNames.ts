import type { CriteriaContext } from '../../src/gateways/llmClient.js';
import { matchLocalities } from '../../src/modules/assistant/locations.js';
import { normalizeName } from '../../src/utils/name.js';
import { SEED_CITIES } from '../seed/cities.js';
import { replaceNumberWords } from './numberWords.js';
import { AMENITY_PATTERNS, PLAN_PATTERNS, TYPE_PATTERNS } from './vocabulary.js';

/** Replaces a model's general knowledge, because the context lists only the current city's localities. */
const LOCALITY_NAMES = [
  ...SEED_CITIES.flatMap(({ localities }) => localities.map(({ name }) => name)),
  ...['Andheri', 'Bandra', 'BKC', 'CP', 'Cyber City', 'Hinjewadi', 'Hitech City', 'HSR', 'OMR', 'Salt Lake'],
];
const CITY_BY_ABBREVIATION = new Map([
  ['blr', 'Bengaluru'],
  ['ggn', 'Gurugram'],
  ['hyd', 'Hyderabad'],
]);
const ADDITION_PATTERN = /^or\b|\b(also|as well)\b|\btoo\W*$/i;

/** Marks where a known name was, so that the rest of "in Domlur or Narnia" is still read as a list. */
const PLACEHOLDER = '§';

const STOP_WORDS = [
  'a|an|the|my|our|me|us|i|we|it|this|that|there|here|any|anywhere|some|something|somewhere|all|another|other',
  'and|or|but|for|with|without|in|at|on|to|of|from|by|near|nearby|close|around|about|under|below|within|upto|up',
  'is|has|having|which|not|no|only|also|too|again|instead|please|pls|then|least|most|max|less|more|total|advance',
  'budget|price|range|rs|inr|cheap|cheaper|low|lowest|reasonable|affordable|prime|good|best|rated',
  'need|want|team|mind|next|night|morning|evening',
  'area|areas|side|city|town|home|office|offices|space|spaces|desk|desks|seat|seats|ke|ka|ki|liye|mujhe|ek|mein',
  'jan(?:uary)?|feb(?:ruary)?|march|april|may|june|july|aug(?:ust)?|sept?(?:ember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?',
].join('|');

const WORD = String.raw`(?!(?:${STOP_WORDS})\b)(?:[a-z]\. ?)*[a-z][a-z-]{0,20}\b`;
const NAME = String.raw`(?:${PLACEHOLDER}|sector[ -]?\d{1,3}|${WORD}(?: ${WORD}){0,2})`;
const SEPARATOR = String.raw`, ?| ?\/ ?| or | and `;
const NAME_LIST_PATTERN = new RegExp(
  String.raw`(?<=\b(?:in|at|near|near to|close to|around|try|(?:what|how) about) )${NAME}(?:(?:${SEPARATOR})${NAME})*|\b${NAME}(?= mein\b)`,
  'gi',
);
// After a comma or "and", lower-case words are usually another requirement, as in "in Pune, quiet".
const TRAILING_CLAUSE_PATTERN = /(, ?| and )[a-z].*/;

const KEYWORD_PATTERN = new RegExp(
  [TYPE_PATTERNS, AMENITY_PATTERNS, PLAN_PATTERNS]
    .flatMap((patterns) => Object.values<RegExp>(patterns))
    .map(({ source }) => source)
    .join('|'),
  'gi',
);

/** Matches any of `names`, the longest first, with any spacing: "indira nagar", "M.G. Road". */
function createKnownNamePattern(names: string[]): RegExp {
  const sources = names
    .map(normalizeName)
    .sort((first, second) => second.length - first.length)
    .map((name) => [...name].join('[ .-]{0,2}'));
  return new RegExp(String.raw`\b(?:${sources.join('|')})\b`, 'gi');
}

function isName(phrase: string): boolean {
  return /^[a-z]/.test(replaceNumberWords(phrase.toLowerCase()));
}

function expandAbbreviations(text: string): string {
  return text.replace(/\w+/g, (word) => CITY_BY_ABBREVIATION.get(word.toLowerCase()) ?? word);
}

/** Returns the `knownNames` anywhere in `text`, then any other name that follows a word such as "in". */
function listNames(text: string, knownNames: string[]): string[] {
  const knownNamePattern = createKnownNamePattern(knownNames);
  const remainingText = text.replace(knownNamePattern, PLACEHOLDER).replace(KEYWORD_PATTERN, ';');
  const otherNames = (remainingText.match(NAME_LIST_PATTERN) ?? [])
    .flatMap((nameList) => nameList.replace(TRAILING_CLAUSE_PATTERN, '').split(new RegExp(SEPARATOR, 'i')))
    .filter(isName);
  return [...(text.match(knownNamePattern) ?? []), ...otherNames];
}

export function parseLocationNames(
  text: string,
  { currentCriteria, locationNames }: CriteriaContext,
): string[] {
  const names = listNames(expandAbbreviations(text), [...locationNames, ...LOCALITY_NAMES]);
  const isAddition =
    ADDITION_PATTERN.test(text) && names.every((name) => matchLocalities(LOCALITY_NAMES, name).length > 0);
  return isAddition ? [...currentCriteria.localities, ...names] : names;
}
