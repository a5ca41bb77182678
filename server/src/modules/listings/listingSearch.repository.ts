import { sum } from 'es-toolkit';
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../../db/database.js';
import { loadNumberedPage, type NumberedPage, PAGE_SIZE } from '../../db/numberedPage.js';
import type { DB, Spaces, SpaceStatus, SpaceType } from '../../db/schema.js';
import { buildTextSearchCondition } from '../../db/textSearch.js';

export interface ListingFilter {
  query: string;
  status?: SpaceStatus;
  cityId?: string;
  type?: SpaceType;
  operatorId?: string;
  page: number;
}

export interface ListingRow extends Selectable<Spaces> {
  cityName: string;
  operatorName: string | null;
}

export interface ListingSearchResult extends NumberedPage<ListingRow> {
  /** Ignores the filter's own `status`. */
  countByStatus: Record<SpaceStatus, number>;
}

export function selectMatchesOfAnyStatus(
  database: Database,
  filter: ListingFilter,
): SelectQueryBuilder<DB, 'spaces', object> {
  const { query, cityId, type, operatorId } = filter;
  return database
    .selectFrom('spaces')
    .where((eb) => eb.and({ cityId, type, operatorId }))
    .where(buildTextSearchCondition(sql`concat_ws(' ', name, locality, city_id, listing_code)`, query));
}

async function countMatchesByStatus(
  database: Database,
  filter: ListingFilter,
): Promise<Record<SpaceStatus, number>> {
  const rows = await selectMatchesOfAnyStatus(database, filter)
    .select(['status', sql<number>`count(*)`.as('count')])
    .groupBy('status')
    .execute();
  const countByStatus = { draft: 0, live: 0, paused: 0 };
  for (const { status, count } of rows) countByStatus[status] = count;
  return countByStatus;
}

function listMatches(database: Database, filter: ListingFilter, offset: number): Promise<ListingRow[]> {
  // Paging over ids alone keeps the joins off the rows that `offset` skips.
  const pageIds = selectMatchesOfAnyStatus(database, filter)
    .select('id')
    .where((eb) => eb.and({ status: filter.status }))
    .orderBy('name')
    .orderBy('id')
    .limit(PAGE_SIZE)
    .offset(offset);
  return database
    .selectFrom('spaces')
    .innerJoin('cities', 'cities.id', 'spaces.cityId')
    .leftJoin('users', 'users.id', 'spaces.operatorId')
    .selectAll('spaces')
    .select(['cities.name as cityName', 'users.name as operatorName'])
    .where('spaces.id', 'in', pageIds)
    .orderBy('spaces.name')
    .orderBy('spaces.id')
    .execute();
}

/** Sorted by name. */
export async function searchListings(
  database: Database,
  filter: ListingFilter,
): Promise<ListingSearchResult> {
  const countByStatus = await countMatchesByStatus(database, filter);
  const totalCount = filter.status ? countByStatus[filter.status] : sum(Object.values(countByStatus));
  const page = await loadNumberedPage(totalCount, filter.page, (offset) =>
    listMatches(database, filter, offset),
  );
  return { ...page, countByStatus };
}
