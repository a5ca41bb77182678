import { millisecondsInDay, secondsInDay } from 'date-fns/constants';

import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { createRateLimitError, type RateLimit } from '../../http/rateLimiter.js';
import { getIndiaDate, getIndiaMidnight } from '../../utils/indiaTime.js';
import { lockUser } from '../users/user.service.js';
import { countTurnsSince, insertTurnRow, type TurnRow } from './assistant.repository.js';

const TURN_LIMIT: RateLimit = {
  errorCode: 'assistant_turn_limit_reached',
  description: 'assistant turns per user',
  maxCount: 30,
  windowSeconds: secondsInDay,
};

/** Bounds the model calls of turns that fail, or that lose a race for the last of the day's turns. */
const ATTEMPT_LIMIT: RateLimit = {
  errorCode: 'assistant_attempt_limit_reached',
  description: 'assistant attempts per user',
  maxCount: 100,
  windowSeconds: secondsInDay,
};

function getWindowStart(now: Date): Date {
  return getIndiaMidnight(getIndiaDate(now));
}

export async function countRemainingTurns(database: Database, userId: string, now: Date): Promise<number> {
  const turnCount = await countTurnsSince(database, userId, getWindowStart(now));
  return Math.max(0, TURN_LIMIT.maxCount - turnCount);
}

async function assertTurnRemains(database: Database, userId: string, now: Date): Promise<void> {
  if ((await countRemainingTurns(database, userId, now)) > 0) return;
  throw createRateLimitError(TURN_LIMIT, getWindowStart(now).getTime() + millisecondsInDay - now.getTime());
}

export async function consumeAttempt(
  { database, clock, rateLimiter }: Dependencies,
  userId: string,
): Promise<void> {
  await assertTurnRemains(database, userId, clock.getNow());
  await rateLimiter.consumeQuota(ATTEMPT_LIMIT, userId);
}

/** A turn counts only once it is stored, so neither a failure nor a crash needs a refund. */
export async function storeTurnWithinLimit(database: Database, userId: string, row: TurnRow): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    // The row lock serialises the count and the insert of concurrent turns, across instances.
    await lockUser(transaction, userId);
    await assertTurnRemains(transaction, userId, row.createdAt);
    await insertTurnRow(transaction, userId, row);
  });
}
