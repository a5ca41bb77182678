import { secondsInDay } from 'date-fns/constants';

import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, createNotFoundError } from '../../http/apiError.js';
import type { RateLimit } from '../../http/rateLimiter.js';
import type { SignInResult } from '../auth/auth.schemas.js';
import { signInUser } from '../auth/auth.service.js';
import { enqueueAccountNotices } from '../users/notice.jobs.js';
import { lockUser } from '../users/user.service.js';
import {
  deletePasskey,
  findPasskeyRow,
  insertPasskey,
  listPasskeyRows,
  recordPasskeyUse,
} from './passkey.repository.js';
import type { Assertion, Passkey, Registration } from './passkey.schemas.js';
import { getProviderName } from './providers.js';
import { verifyAssertion, verifyRegistration } from './verification.service.js';

// Each registration stores a row and sends notices, which can be paid SMS.
const PASSKEY_LIMIT: RateLimit = {
  errorCode: 'passkey_limit_reached',
  description: 'new passkeys per user',
  maxCount: 10,
  windowSeconds: secondsInDay,
};

export async function listPasskeys(database: Database, userId: string): Promise<Passkey[]> {
  const rows = await listPasskeyRows(database, userId);
  return rows.map(({ id, aaguid, createdAt, lastUsedAt }) => ({
    id,
    providerName: getProviderName(aaguid),
    createdAt,
    lastUsedAt,
  }));
}

export async function registerPasskey(
  dependencies: Dependencies,
  userId: string,
  registration: Registration,
): Promise<void> {
  const { database, clock, rateLimiter } = dependencies;
  const credential = await verifyRegistration(dependencies, userId, registration);
  await rateLimiter.consumeQuota(PASSKEY_LIMIT, userId);
  await database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const isNew = await insertPasskey(transaction, { ...credential, userId, createdAt: clock.getNow() });
    if (!isNew) throw new ApiError('invalid_passkey', 'credential id is already registered');
    await enqueueAccountNotices(transaction, userId, 'passkey');
  });
}

export async function removePasskey(database: Database, userId: string, passkeyId: string): Promise<void> {
  const isDeleted = await deletePasskey(database, userId, passkeyId);
  if (!isDeleted) throw createNotFoundError('passkey', passkeyId);
}

export async function signInWithPasskey(
  dependencies: Dependencies,
  assertion: Assertion,
): Promise<SignInResult> {
  const { database, clock } = dependencies;
  const passkey = await findPasskeyRow(database, assertion.id);
  if (!passkey) throw new ApiError('invalid_passkey', 'credential id is not registered');
  const signatureCount = await verifyAssertion(dependencies, passkey, assertion);
  await recordPasskeyUse(database, passkey.id, { signatureCount, lastUsedAt: clock.getNow() });
  return signInUser(dependencies, passkey.userId);
}
