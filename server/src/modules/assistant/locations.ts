import { uniq } from 'es-toolkit';

import type { StatedCriteria } from '../../gateways/llmClient.js';
import { normalizeName } from '../../utils/name.js';
import type { CityRow } from '../cities/city.schemas.js';

/** Shorter names that share their consonants are often different locations, such as Thane and Theni. */
const MIN_VARIANT_LENGTH = 7;

/** Romanised spellings differ mostly in their vowels and in "h": Hinjewadi and Hinjawadi, Hitech and HITEC. */
function getSpellingKey(name: string): string {
  const normalizedName = normalizeName(name);
  if (normalizedName.length < MIN_VARIANT_LENGTH) return normalizedName;
  return normalizedName.replace(/(?!^)[aeiouh]/g, '');
}

/** Returns the items that have `statedName` as an alias or, when none has, a variant spelling of it. */
function filterByAlias<Item>(
  items: readonly Item[],
  listAliases: (item: Item) => string[],
  statedName: string,
): Item[] {
  function filterByKey(getKey: (name: string) => string): Item[] {
    const statedKey = getKey(statedName);
    return items.filter((item) => listAliases(item).map(getKey).includes(statedKey));
  }

  const exactMatches = filterByKey(normalizeName);
  return exactMatches.length > 0 ? exactMatches : filterByKey(getSpellingKey);
}

/** Returns the leading words ("HSR"), the last two or more words ("Cyber City") and the initials ("BKC"). */
function listLocalityAliases(localityName: string): string[] {
  const words = localityName.split(/\s+/);
  if (words.length === 1) return words;

  const prefixes = words.map((_word, index) => words.slice(0, index + 1).join(' '));
  const suffixes = words.slice(0, -1).map((_word, index) => words.slice(index).join(' '));
  const initials = words.map((word) => word.charAt(0)).join('');
  return [...prefixes, ...suffixes, initials];
}

export function matchCities(cities: readonly CityRow[], statedName: string): CityRow[] {
  return filterByAlias(cities, ({ name, formerNames }) => [name, ...formerNames], statedName);
}

/** Returns the localities that `statedName` can mean: "Bandra" is Bandra West and Bandra Kurla Complex. */
export function matchLocalities(localityNames: string[], statedName: string): string[] {
  return filterByAlias(localityNames, listLocalityAliases, statedName);
}

/** One list, city first, because a model can take a locality for a city, or return "Baner, Pune" as one name. */
export function listStatedLocations({ city, localities }: StatedCriteria): string[] {
  const names = [city ?? '', ...localities].flatMap((name) => name.split(','));
  return uniq(names.map((name) => name.trim()).filter((name) => normalizeName(name) !== ''));
}

/** A name that matches nothing stays as it is, so that it still restricts the search. */
export function resolveLocalities(localityNames: string[], statedNames: string[]): string[] {
  const resolvedNames = statedNames.flatMap((statedName) => {
    const matches = matchLocalities(localityNames, statedName);
    return matches.length > 0 ? matches : [statedName];
  });
  return uniq(resolvedNames);
}
