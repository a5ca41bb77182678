import type { Database } from '../../db/database.js';
import { ApiError } from '../../http/apiError.js';
import { createRateLimitError, type RateLimit } from '../../http/rateLimiter.js';
import {
  findRecentEnquiry,
  findRecentMessage,
  lockSenderProfile,
  type SenderProfile,
} from './sender.repository.js';

/** A sliding window over the stored rows, so that neither a refused write nor a retry counts. */
interface WriteLimit extends RateLimit {
  findRecentWrite(
    database: Database,
    userId: string,
    index: number,
  ): Promise<{ createdAt: Date } | undefined>;
}

export const ENQUIRY_LIMIT: WriteLimit = {
  errorCode: 'enquiry_limit_reached',
  description: 'enquiries per user',
  maxCount: 20,
  windowSeconds: 24 * 60 * 60,
  findRecentWrite: findRecentEnquiry,
};

export const MESSAGE_LIMIT: WriteLimit = {
  errorCode: 'message_limit_reached',
  description: 'messages per user',
  maxCount: 30,
  windowSeconds: 60,
  findRecentWrite: findRecentMessage,
};

/**
 * Serialises one user's writes, so that limits and idempotency keys hold under concurrency and no write
 * follows the account's deletion. To avoid deadlock, take this lock before any enquiry's.
 */
export async function lockSender(transaction: Database, userId: string): Promise<SenderProfile> {
  const profile = await lockSenderProfile(transaction, userId);
  if (!profile) throw new ApiError('unauthenticated', `user ${userId} was deleted`);
  return profile;
}

export async function assertWithinLimit(
  transaction: Database,
  limit: WriteLimit,
  userId: string,
  now: Date,
): Promise<void> {
  const oldestCountedWrite = await limit.findRecentWrite(transaction, userId, limit.maxCount - 1);
  if (!oldestCountedWrite) return;
  const retryAfterMs = oldestCountedWrite.createdAt.getTime() + limit.windowSeconds * 1000 - now.getTime();
  if (retryAfterMs > 0) throw createRateLimitError(limit, retryAfterMs);
}
