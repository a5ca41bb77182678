import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../db/database.js';
import type { Coordinates } from '../cities/coordinates.js';
import { buildSummaryRow, type SummaryRow } from '../spaces/summary.repository.js';
import { buildSearchCondition, buildSortKey } from './search.expressions.js';
import type { SearchQuery } from './search.schemas.js';

interface SearchRow {
  summary: SummaryRow;
  sortKey: number;
  totalCount: number;
}

function buildMatchCount(query: SearchQuery): RawBuilder<number> {
  return sql`(select count(*) from search_entries where ${buildSearchCondition(query)})`;
}

/** Returns up to `limit + 1` rows. Spaces and their options are read for the page's entries only. */
export async function listSearchRows(
  database: Database,
  query: SearchQuery,
  origin: Coordinates,
): Promise<SearchRow[]> {
  const sortKey = buildSortKey(query, origin);
  const isAfterCursor = query.cursor ? sql`(${sortKey}, space_id) > (${sql.join(query.cursor)})` : sql`true`;
  const { rows } = await sql<SearchRow>`
    select
      (select ${buildSummaryRow(query)} from spaces where id = page.space_id) as summary,
      sort_key,
      ${buildMatchCount(query)} as total_count
    from (
      select space_id, ${sortKey} as sort_key
      from search_entries
      where ${buildSearchCondition(query)} and ${isAfterCursor}
      order by sort_key, space_id
      limit ${query.limit + 1}
    ) as page
    order by sort_key, space_id
  `.execute(database);
  return rows;
}

/** Returns the number of spaces that match each of `queries`, in one statement. */
export async function countMatches(database: Database, queries: SearchQuery[]): Promise<number[]> {
  const { counts } = await database
    .selectNoFrom(sql<number[]>`array[${sql.join(queries.map(buildMatchCount))}]::integer[]`.as('counts'))
    .executeTakeFirstOrThrow();
  return counts;
}
