import type { Schema } from '@/api/types';

const SEPARATOR_PATTERN = /[\s.'’-]/g;

function normalizeName(name: string): string {
  return name.toLowerCase().replace(SEPARATOR_PATTERN, '');
}

/** Returns the cities whose current or former name contains `query`. Runs on the phone, to work offline. */
export function filterCities(cities: Schema<'City'>[], query: string): Schema<'City'>[] {
  const normalizedQuery = normalizeName(query);
  return cities.filter(({ name, formerNames }) =>
    [name, ...formerNames].some((cityName) => normalizeName(cityName).includes(normalizedQuery)),
  );
}
