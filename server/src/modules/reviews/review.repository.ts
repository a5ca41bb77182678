import { type Insertable, sql } from 'kysely';

import type { Database } from '../../db/database.js';
import type { Reviews, ReviewStatus } from '../../db/schema.js';
import type { TimePageQuery } from '../../http/timeCursor.js';
import { buildCanReview } from './eligibility.js';
import type { Review } from './review.schemas.js';

export interface ReviewRow extends Omit<Review, 'authorName'> {
  userName: string | null;
}

interface Eligibility {
  operatorId: string | null;
  hasReviewed: boolean;
  canReview: boolean;
}

const userName = sql<string | null>`(select name from users where users.id = reviews.user_id)`.as('userName');
const REVIEW_COLUMNS = ['id', 'spaceId', 'rating', 'text', 'createdAt', userName] as const;

/** Returns up to `limit + 1` rows, newest first. */
export function listVisibleReviewRows(
  database: Database,
  spaceId: string,
  { cursor, limit }: TimePageQuery,
): Promise<ReviewRow[]> {
  let statement = database
    .selectFrom('reviews')
    .select(REVIEW_COLUMNS)
    .where('spaceId', '=', spaceId)
    .where('status', '=', 'visible');
  if (cursor) statement = statement.where(sql<boolean>`(created_at, id) < (${sql.join(cursor)})`);
  return statement
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
}

export function getEligibility(database: Database, userId: string, spaceId: string): Promise<Eligibility> {
  return database
    .selectFrom('spaces')
    .select([
      'operatorId',
      sql<boolean>`exists (select from reviews where user_id = ${userId} and space_id = spaces.id)`.as(
        'hasReviewed',
      ),
      buildCanReview(userId, spaceId).as('canReview'),
    ])
    .where('id', '=', spaceId)
    .executeTakeFirstOrThrow();
}

export function insertReview(database: Database, review: Insertable<Reviews>): Promise<ReviewRow> {
  return database.insertInto('reviews').values(review).returning(REVIEW_COLUMNS).executeTakeFirstOrThrow();
}

export function updateReviewStatus(
  database: Database,
  reviewId: string,
  status: ReviewStatus,
): Promise<{ spaceId: string } | undefined> {
  return database
    .updateTable('reviews')
    .set({ status })
    .where('id', '=', reviewId)
    .returning('spaceId')
    .executeTakeFirst();
}

/** Call `lockSpace` first: an update that waits for the row lock itself would average an old snapshot. */
export async function recomputeRating(transaction: Database, spaceId: string): Promise<void> {
  await sql`
    update spaces set (rating_avg, rating_count) = (
      select coalesce(round(avg(rating), 2), 0), count(*)
      from reviews
      where space_id = spaces.id and status = 'visible'
    )
    where id = ${spaceId}
  `.execute(transaction);
}
