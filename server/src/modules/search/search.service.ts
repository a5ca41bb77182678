import type { Database } from '../../db/database.js';
import { buildPage } from '../../http/pagination.js';
import { listCityRows } from '../cities/city.repository.js';
import type { CityRow } from '../cities/city.schemas.js';
import { getRequestedCity } from '../cities/city.service.js';
import type { Coordinates } from '../cities/coordinates.js';
import {
  type DistanceOrigin,
  getDeviceOrigin,
  getDistanceOrigin,
  selectNearestCity,
} from '../cities/proximity.js';
import { buildSummary } from '../spaces/summary.service.js';
import { listActiveFilters, removeFilter } from './relaxation.js';
import { countMatches, listSearchRows } from './search.repository.js';
import type { Bounds, Relaxation, SearchPage, SearchQuery } from './search.schemas.js';

function getMidpoint({ south, west, north, east }: Bounds): Coordinates {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

function getSearchOrigin(cities: readonly CityRow[], query: SearchQuery): DistanceOrigin {
  const { cityId, bounds } = query;
  if (bounds && !cityId) {
    return getDeviceOrigin(query) ?? getDistanceOrigin(selectNearestCity(cities, getMidpoint(bounds)), query);
  }
  return getDistanceOrigin(getRequestedCity(cities, cityId), query);
}

async function listRelaxations(database: Database, query: SearchQuery): Promise<Relaxation[]> {
  const filters = listActiveFilters(query);
  if (filters.length === 0) return [];

  const relaxedQueries = filters.map((filter) => removeFilter(query, filter));
  const counts = await countMatches(database, query, relaxedQueries);
  return filters
    .map((filter, index) => ({ filter, spaceCount: counts[index] ?? 0 }))
    .filter(({ spaceCount }) => spaceCount > 0)
    .sort((first, second) => second.spaceCount - first.spaceCount);
}

async function getEmptyPage(database: Database, query: SearchQuery): Promise<SearchPage> {
  // A later page is empty when its spaces stopped matching, although earlier ones may still match.
  const [totalCount = 0] = query.cursor ? await countMatches(database, query, [query]) : [];
  const relaxations = totalCount === 0 ? await listRelaxations(database, query) : [];
  return { items: [], nextCursor: null, totalCount, relaxations };
}

export async function searchSpaces(database: Database, query: SearchQuery): Promise<SearchPage> {
  const origin = getSearchOrigin(await listCityRows(database), query);
  const rows = await listSearchRows(database, query, origin);
  const [firstRow] = rows;
  if (!firstRow) return getEmptyPage(database, query);

  const { items, nextCursor } = buildPage(rows, query.limit, (row) => [row.sortKey, row.summary.id]);
  return {
    items: items.map((row) => buildSummary(row.summary, origin)),
    nextCursor,
    totalCount: firstRow.totalCount,
    relaxations: [],
  };
}
