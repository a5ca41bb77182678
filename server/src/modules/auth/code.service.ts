import { randomInt } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';

import type { CodePurpose } from '../../db/schema.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, type ErrorCode } from '../../http/apiError.js';
import type { RateLimit } from '../../http/rateLimiter.js';
import { calculateKeyedHash } from '../../utils/hash.js';
import { buildCodeEmail, buildCodeSms, CODE_LIFETIME_MINUTES } from './code.messages.js';
import {
  type CodeKey,
  deleteCodes,
  insertCode,
  lockActiveCodes,
  setWrongAttemptCount,
} from './code.repository.js';
import { getIdentityKind } from './identifier.js';

/** A code is valid only for the normalised identifier and the purpose that it was sent for. */
interface CodeScope {
  identifier: string;
  purpose: CodePurpose;
}

type AttemptResult = 'accepted' | 'rejected' | 'exhausted';

const MAX_WRONG_ATTEMPT_COUNT = 5;

const CODE_LIMIT: RateLimit = {
  errorCode: 'code_limit_reached',
  description: 'codes per identifier',
  maxCount: 5,
  windowSeconds: 15 * secondsInMinute,
};
const NETWORK_CODE_LIMIT: RateLimit = {
  errorCode: 'network_code_limit_reached',
  description: 'codes per IP address',
  maxCount: 200,
  windowSeconds: secondsInHour,
};
const WRONG_CODE_LIMIT: RateLimit = {
  errorCode: 'wrong_code_limit_reached',
  description: 'wrong codes per identifier',
  maxCount: 30,
  windowSeconds: secondsInDay,
};

export const SEND_CODE_ERRORS: ErrorCode[] = [
  'code_limit_reached',
  'network_code_limit_reached',
  'code_delivery_failed',
];
export const VERIFY_CODE_ERRORS: ErrorCode[] = [
  'invalid_code',
  'code_attempts_exhausted',
  'wrong_code_limit_reached',
];

function getCodeKey(hashSecret: string, { identifier, purpose }: CodeScope): CodeKey {
  return { identifierHash: calculateKeyedHash(hashSecret, identifier), purpose };
}

function hashCode(hashSecret: string, { identifier }: CodeScope, code: string): string {
  return calculateKeyedHash(hashSecret, `${identifier}:${code}`);
}

async function storeCode(
  { database, clock, config }: Dependencies,
  scope: CodeScope,
  code: string,
): Promise<void> {
  const key = getCodeKey(config.hashSecret, scope);
  await database.transaction().execute(async (transaction) => {
    const { wrongAttemptCount } = await lockActiveCodes(transaction, key, clock.getNow());
    await insertCode(transaction, {
      ...key,
      codeHash: hashCode(config.hashSecret, scope, code),
      wrongAttemptCount,
      expiresAt: addMinutes(clock.getNow(), CODE_LIFETIME_MINUTES),
    });
  });
}

// Codes bypass the job queue, whose payload would store them in plain text.
async function deliverCode(
  dependencies: Dependencies,
  { identifier, purpose }: CodeScope,
  code: string,
): Promise<void> {
  const kind = getIdentityKind(identifier);
  try {
    if (kind === 'email') await dependencies.mailer.sendEmail(buildCodeEmail(identifier, code, purpose));
    else await dependencies.smsGateway.sendSms(buildCodeSms(identifier, code));
  } catch (cause) {
    await dependencies.rateLimiter.refundQuota(CODE_LIMIT, identifier);
    throw new ApiError('code_delivery_failed', `the ${kind} gateway did not accept the code`, { cause });
  }
}

export async function sendCode(dependencies: Dependencies, scope: CodeScope, ipAddress = ''): Promise<void> {
  await dependencies.rateLimiter.consumeQuota(NETWORK_CODE_LIMIT, ipAddress);
  await dependencies.rateLimiter.consumeQuota(CODE_LIMIT, scope.identifier);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  // Deliver first: a failed delivery is refunded, so it must not add a valid code.
  await deliverCode(dependencies, scope, code);
  await storeCode(dependencies, scope, code);
}

function recordAttempt(
  { database, clock, config }: Dependencies,
  scope: CodeScope,
  code: string,
): Promise<AttemptResult> {
  const key = getCodeKey(config.hashSecret, scope);
  return database.transaction().execute(async (transaction) => {
    const { codeHashes, wrongAttemptCount } = await lockActiveCodes(transaction, key, clock.getNow());
    if (codeHashes.includes(hashCode(config.hashSecret, scope, code))) {
      await deleteCodes(transaction, key);
      return 'accepted';
    }
    if (wrongAttemptCount + 1 >= MAX_WRONG_ATTEMPT_COUNT) {
      await deleteCodes(transaction, key);
      return 'exhausted';
    }
    await setWrongAttemptCount(transaction, key, wrongAttemptCount + 1);
    return 'rejected';
  });
}

/** Invalidates every code of `scope` when `code` is one of them, and throws otherwise. */
export async function verifyCode(dependencies: Dependencies, scope: CodeScope, code: string): Promise<void> {
  // Count the attempt as wrong until it succeeds, so that concurrent attempts cannot pass the limit.
  await dependencies.rateLimiter.consumeQuota(WRONG_CODE_LIMIT, scope.identifier);
  const result = await recordAttempt(dependencies, scope, code);
  if (result === 'rejected') throw new ApiError('invalid_code', 'code is wrong or expired');
  if (result === 'exhausted') {
    throw new ApiError(
      'code_attempts_exhausted',
      `${MAX_WRONG_ATTEMPT_COUNT} wrong attempts invalidated every code`,
    );
  }
  await dependencies.rateLimiter.refundQuota(WRONG_CODE_LIMIT, scope.identifier);
}
