import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { calculateKeyedHash } from '../utils/hash.js';
import { ApiError, type ErrorCode } from './apiError.js';

export interface RateLimit {
  errorCode: ErrorCode;
  /** What is counted, for the error message: "codes per identifier". */
  description: string;
  maxCount: number;
  windowSeconds: number;
}

/** Fixed-window counters shared by all instances. Call it outside transactions: it takes a connection. */
export interface RateLimiter {
  /** Counts one use by `key`, and throws the limit's 429 error when that exceeds `maxCount`. */
  consumeQuota(limit: RateLimit, key: string): Promise<void>;
  refundQuota(limit: RateLimit, key: string): Promise<void>;
}

export function createRateLimitError(limit: RateLimit, retryAfterMs: number): ApiError {
  const message = `the limit is ${limit.maxCount} ${limit.description} in ${limit.windowSeconds} seconds`;
  return new ApiError(limit.errorCode, message, {
    retryAfterSeconds: Math.max(1, Math.ceil(retryAfterMs / 1000)),
  });
}

export function createRateLimiter(pool: Pool, hashSecret: string): RateLimiter {
  const counters = new Map<RateLimit, RateLimiterPostgres>();

  function getCounter(limit: RateLimit): RateLimiterPostgres {
    const counter =
      counters.get(limit) ??
      new RateLimiterPostgres({
        storeClient: pool,
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: limit.errorCode,
        points: limit.maxCount,
        duration: limit.windowSeconds,
      });
    counters.set(limit, counter);
    return counter;
  }

  // Keys are hashed because they can be phone numbers, e-mail addresses or IP addresses.
  return {
    async consumeQuota(limit, key): Promise<void> {
      try {
        await getCounter(limit).consume(calculateKeyedHash(hashSecret, key));
      } catch (error) {
        throw error instanceof RateLimiterRes ? createRateLimitError(limit, error.msBeforeNext) : error;
      }
    },
    async refundQuota(limit, key): Promise<void> {
      await getCounter(limit).reward(calculateKeyedHash(hashSecret, key));
    },
  };
}
