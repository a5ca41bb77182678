import { type Selectable, sql } from 'kysely';

import type { Database } from '../../db/database.js';
import { loadNumberedPage, type NumberedPage, PAGE_SIZE } from '../../db/numberedPage.js';
import type { Reviews, ReviewStatus } from '../../db/schema.js';
import { buildTextSearchCondition } from '../../db/textSearch.js';

export interface ReviewFilter {
  query: string;
  status?: ReviewStatus;
  rating?: number;
  spaceId?: string;
  page: number;
}

export interface ModerationRow extends Selectable<Reviews> {
  spaceName: string;
  authorName: string | null;
}

/** Includes hidden reviews. Newest first. */
export async function searchReviews(
  database: Database,
  filter: ReviewFilter,
): Promise<NumberedPage<ModerationRow>> {
  const { query, status, rating, spaceId, page } = filter;
  const matches = database
    .selectFrom('reviews')
    .where((eb) => eb.and({ status, rating, spaceId }))
    .where(buildTextSearchCondition(sql.ref('text'), query));
  const sortedIds = matches.select('id').orderBy('createdAt', 'desc').orderBy('id', 'desc');

  const { count } = await matches.select(sql<number>`count(*)`.as('count')).executeTakeFirstOrThrow();
  return loadNumberedPage(count, page, (offset) =>
    database
      .selectFrom('reviews')
      .innerJoin('spaces', 'spaces.id', 'reviews.spaceId')
      .leftJoin('users', 'users.id', 'reviews.userId')
      .selectAll('reviews')
      .select(['spaces.name as spaceName', 'users.name as authorName'])
      .where('reviews.id', 'in', sortedIds.limit(PAGE_SIZE).offset(offset))
      .orderBy('reviews.createdAt', 'desc')
      .orderBy('reviews.id', 'desc')
      .execute(),
  );
}
