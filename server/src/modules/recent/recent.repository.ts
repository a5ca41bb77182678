import { sql } from 'kysely';

import type { Database } from '../../db/database.js';
import type { OptionCriteria } from '../spaces/planOption.repository.js';
import { buildSummaryRow, type SummaryRow } from '../spaces/summary.repository.js';
import type { FilterSnapshot, ViewInput } from './recent.schemas.js';

interface RecentViewRow extends Required<ViewInput> {
  summary: SummaryRow;
}

export function listRecentViewRows(
  database: Database,
  userId: string,
  criteria: OptionCriteria,
): Promise<RecentViewRow[]> {
  return database
    .selectFrom('recentViews')
    .innerJoin('spaces', 'spaces.id', 'spaceId')
    .select([
      'spaceId',
      'viewedAt',
      sql<FilterSnapshot>`filter_snapshot`.as('filterSnapshot'),
      buildSummaryRow(criteria).as('summary'),
    ])
    .where('userId', '=', userId)
    .where('status', '!=', 'draft')
    .orderBy('viewedAt', 'desc')
    .orderBy('spaceId')
    .execute();
}

/** A stored view that is later than the given one stays. `views` must not repeat a space. */
export async function upsertRecentViews(
  database: Database,
  userId: string,
  views: ViewInput[],
): Promise<void> {
  if (views.length === 0) return;
  await database
    .insertInto('recentViews')
    .values(views.map(({ filterSnapshot = {}, ...view }) => ({ ...view, userId, filterSnapshot })))
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'spaceId'])
        .doUpdateSet(({ ref }) => ({
          viewedAt: ref('excluded.viewedAt'),
          filterSnapshot: ref('excluded.filterSnapshot'),
        }))
        .whereRef('excluded.viewedAt', '>=', 'recentViews.viewedAt'),
    )
    .execute();
}

export async function deleteOldestViews(
  database: Database,
  userId: string,
  retainedCount: number,
): Promise<void> {
  const oldestSpaceIds = database
    .selectFrom('recentViews')
    .select('spaceId')
    .where('userId', '=', userId)
    .orderBy('viewedAt', 'desc')
    .orderBy('spaceId')
    .offset(retainedCount);
  await database
    .deleteFrom('recentViews')
    .where('userId', '=', userId)
    .where('spaceId', 'in', oldestSpaceIds)
    .execute();
}
