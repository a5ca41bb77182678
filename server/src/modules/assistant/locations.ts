import { uniq } from 'es-toolkit';

import type { StatedCriteria } from '../../gateways/llmClient.js';
import { normalizeName } from '../cities/cityName.js';

/** The normalised names by which people call a locality: its leading words ("HSR") or its initials ("BKC"). */
function listAliases(localityName: string): string[] {
  const words = localityName.split(/\s+/).map(normalizeName);
  const prefixes = words.map((_word, index) => words.slice(0, index + 1).join(''));
  const initials = words.map((word) => word.charAt(0)).join('');
  return words.length > 1 ? [...prefixes, initials] : prefixes;
}

/** Returns the localities that `statedName` can mean: "Bandra" is Bandra West and Bandra Kurla Complex. */
function matchLocalities(localityNames: string[], statedName: string): string[] {
  const normalizedName = normalizeName(statedName);
  return localityNames.filter((localityName) => listAliases(localityName).includes(normalizedName));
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
