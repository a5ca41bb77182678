import type { Database } from '../../db/database.js';
import { ApiError, createNotFoundError, createValidationError } from '../../http/apiError.js';
import { listCitiesWithSpaceCount, listCityRows, listLocalityRows } from './city.repository.js';
import type { City, CityRow, Locality } from './city.schemas.js';
import { filterCitiesByName } from './cityName.js';
import type { Coordinates } from './coordinates.js';
import { isNearCity, MAX_CITY_DISTANCE_KM, selectNearestCity } from './proximity.js';

export function getCityById(cities: readonly CityRow[], cityId: string): CityRow {
  const city = cities.find(({ id }) => id === cityId);
  if (!city) throw createNotFoundError('city', cityId);
  return city;
}

/** For an id that a request holds in `fieldName`: an unknown one is invalid input, not a missing resource. */
export function getRequestedCity(
  cities: readonly CityRow[],
  cityId: string | undefined,
  fieldName = 'cityId',
): CityRow {
  const city = cities.find(({ id }) => id === cityId);
  if (!city) throw createValidationError({ [fieldName]: `must be the id of a city, received ${cityId}` });
  return city;
}

export async function listCities(database: Database, query = ''): Promise<City[]> {
  const cityIds = filterCitiesByName(await listCityRows(database), query).map(({ id }) => id);
  return listCitiesWithSpaceCount(database, cityIds);
}

export async function getNearestCity(database: Database, position: Coordinates): Promise<City> {
  const { id } = selectNearestCity(await listCityRows(database), position);
  const [city] = await listCitiesWithSpaceCount(database, [id]);
  if (!city || !isNearCity(position, city)) {
    throw new ApiError('not_found', `no city is within ${MAX_CITY_DISTANCE_KM} km of lat and lon`);
  }
  return city;
}

export async function listLocalities(database: Database, cityId: string): Promise<Locality[]> {
  const city = getCityById(await listCityRows(database), cityId);
  return listLocalityRows(database, city.id);
}
