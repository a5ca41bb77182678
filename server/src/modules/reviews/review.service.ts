import type { Database } from '../../db/database.js';
import type { ReviewStatus } from '../../db/schema.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, createNotFoundError } from '../../http/apiError.js';
import { buildPage, type Page } from '../../http/pagination.js';
import type { TimePageQuery } from '../../http/timeCursor.js';
import { lockSpace } from '../spaces/space.repository.js';
import { assertSpaceIsVisible } from '../spaces/space.service.js';
import { formatAuthorName } from './authorName.js';
import {
  getEligibility,
  insertReview,
  listVisibleReviewRows,
  recomputeRating,
  type ReviewRow,
  updateReviewStatus,
} from './review.repository.js';
import type { Review, ReviewInput } from './review.schemas.js';

function buildReview({ userName, ...columns }: ReviewRow): Review {
  return { ...columns, authorName: formatAuthorName(userName) };
}

async function assertCanReview(database: Database, userId: string, spaceId: string): Promise<void> {
  const { operatorId, hasReviewed, canReview } = await getEligibility(database, userId, spaceId);
  if (canReview) return;
  if (operatorId === userId) throw new ApiError('own_space', `the user operates space ${spaceId}`);
  if (hasReviewed) throw new ApiError('duplicate_review', `the user already reviewed space ${spaceId}`);
  throw new ApiError('review_not_allowed', `the user has no enquiry that space ${spaceId} replied to`);
}

export async function listReviews(
  database: Database,
  spaceId: string,
  query: TimePageQuery,
): Promise<Page<Review>> {
  await assertSpaceIsVisible(database, spaceId);
  const rows = await listVisibleReviewRows(database, spaceId, query);
  return buildPage(rows.map(buildReview), query.limit, ({ createdAt, id }) => [createdAt, id]);
}

export function createReview(
  { database, clock }: Dependencies,
  userId: string,
  spaceId: string,
  input: ReviewInput,
): Promise<Review> {
  return database.transaction().execute(async (transaction) => {
    await lockSpace(transaction, spaceId);
    await assertSpaceIsVisible(transaction, spaceId);
    await assertCanReview(transaction, userId, spaceId);
    const row = await insertReview(transaction, { ...input, userId, spaceId, createdAt: clock.getNow() });
    await recomputeRating(transaction, spaceId);
    return buildReview(row);
  });
}

/** Hides or restores a review. */
export function setReviewStatus(database: Database, reviewId: string, status: ReviewStatus): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const review = await updateReviewStatus(transaction, reviewId, status);
    if (!review) throw createNotFoundError('review', reviewId);
    await lockSpace(transaction, review.spaceId);
    await recomputeRating(transaction, review.spaceId);
  });
}
