import { normalizeName } from '../../utils/name.js';
import type { CityRow } from './city.schemas.js';

type NamedCity = Pick<CityRow, 'name' | 'formerNames'>;

function listNormalizedNames(city: NamedCity): string[] {
  return [city.name, ...city.formerNames].map(normalizeName);
}

/** Returns the city whose current or former name equals `typedName`. */
export function findCityByName<Item extends NamedCity>(
  cities: readonly Item[],
  typedName: string,
): Item | undefined {
  const normalizedName = normalizeName(typedName);
  return cities.find((city) => listNormalizedNames(city).includes(normalizedName));
}

/** Returns the cities whose current or former name contains `query`. */
export function filterCitiesByName(cities: readonly CityRow[], query: string): CityRow[] {
  const normalizedQuery = normalizeName(query);
  if (query !== '' && normalizedQuery === '') return [];
  return cities.filter((city) => listNormalizedNames(city).some((name) => name.includes(normalizedQuery)));
}
