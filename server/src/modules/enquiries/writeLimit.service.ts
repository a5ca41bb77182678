import { secondsInDay, secondsInMinute } from 'date-fns/constants';

import type { Database } from '../../db/database.js';
import { createRateLimitError, type RateLimit } from '../../http/rateLimiter.js';
import { findRecentEnquiry, findRecentMessage } from './writeLimit.repository.js';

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
  windowSeconds: secondsInDay,
  findRecentWrite: findRecentEnquiry,
};

export const MESSAGE_LIMIT: WriteLimit = {
  errorCode: 'message_limit_reached',
  description: 'messages per user',
  maxCount: 30,
  windowSeconds: secondsInMinute,
  findRecentWrite: findRecentMessage,
};

/** The caller holds the user's row lock, which makes the limit hold under concurrency. */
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
