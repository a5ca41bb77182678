import { clamp } from 'date-fns/clamp';
import { compareAsc } from 'date-fns/compareAsc';

import type { Database } from '../../db/database.js';
import { acquireTransactionLock } from '../../db/locks.js';
import type { Dependencies } from '../../dependencies.js';
import { filterVisibleSpaceIds } from '../spaces/space.repository.js';
import type { SummaryContext } from '../spaces/space.schemas.js';
import { expandSummaries } from '../spaces/summary.service.js';
import { deleteOldestViews, listRecentViewRows, upsertRecentViews } from './recent.repository.js';
import type { RecentView, ViewInput } from './recent.schemas.js';

const MAX_RECENT_VIEW_COUNT = 20;

function getLatestViewBySpaceId(views: ViewInput[]): Map<string, ViewInput> {
  const viewsOldestFirst = views.toSorted((first, second) => compareAsc(first.viewedAt, second.viewedAt));
  return new Map(viewsOldestFirst.map((view) => [view.spaceId, view]));
}

export async function listRecentViews(
  database: Database,
  userId: string,
  context: SummaryContext,
): Promise<RecentView[]> {
  return expandSummaries(database, await listRecentViewRows(database, userId, context), context);
}

export async function mergeRecentViews(
  { database, clock }: Dependencies,
  userId: string,
  views: ViewInput[],
): Promise<void> {
  const viewBySpaceId = getLatestViewBySpaceId(views);
  const visibleIds = await filterVisibleSpaceIds(database, [...viewBySpaceId.keys()]);
  const acceptedViews = [...viewBySpaceId.values()]
    .filter(({ spaceId }) => visibleIds.includes(spaceId))
    // A device clock that is ahead would otherwise keep its views first.
    .map((view) => ({ ...view, viewedAt: clamp(view.viewedAt, { start: 0, end: clock.getNow() }) }));

  await database.transaction().execute(async (transaction) => {
    await acquireTransactionLock(transaction, `recent-views:${userId}`);
    await upsertRecentViews(transaction, userId, acceptedViews);
    await deleteOldestViews(transaction, userId, MAX_RECENT_VIEW_COUNT);
  });
}
