import { sql } from 'kysely';

import type { Database } from '../../db/database.js';
import type { Coordinates } from '../cities/coordinates.js';
import { buildSummaryRow, type SummaryRow } from '../spaces/summary.repository.js';
import { buildCandidateCondition, buildFilterCondition, buildSortKey } from './search.expressions.js';
import type { SearchQuery } from './search.schemas.js';

interface SearchRow {
  summary: SummaryRow;
  sortKey: number;
  totalCount: number;
}

/** Returns up to `limit + 1` rows. Spaces and their options are read for the page's entries only. */
export async function listSearchRows(
  database: Database,
  query: SearchQuery,
  origin: Coordinates,
): Promise<SearchRow[]> {
  const isAfterCursor = query.cursor ? sql`(sort_key, space_id) > (${sql.join(query.cursor)})` : sql`true`;
  const { rows } = await sql<SearchRow>`
    with matches as (
      select space_id, ${buildSortKey(query, origin)} as sort_key
      from search_entries
      where ${buildCandidateCondition(query)} and ${buildFilterCondition(query)}
    ), page as (
      select * from matches where ${isAfterCursor} order by sort_key, space_id limit ${query.limit + 1}
    )
    select
      (select ${buildSummaryRow(query)} from spaces where id = page.space_id) as summary,
      sort_key,
      (select count(*) from matches) as total_count
    from page
    order by sort_key, space_id
  `.execute(database);
  return rows;
}

/** Returns the number of spaces that match each of `variants`: `query`, or `query` without a filter. */
export async function countMatches(
  database: Database,
  query: SearchQuery,
  variants: SearchQuery[],
): Promise<number[]> {
  const counts = variants.map((variant) => sql`count(*) filter (where ${buildFilterCondition(variant)})`);
  const row = await database
    .selectFrom('searchEntries')
    .select(sql<number[]>`array[${sql.join(counts)}]::integer[]`.as('counts'))
    .where(buildCandidateCondition(query))
    .executeTakeFirstOrThrow();
  return row.counts;
}
