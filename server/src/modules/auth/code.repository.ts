import type { Insertable } from 'kysely';

import type { Database } from '../../db/database.js';
import { acquireTransactionLock } from '../../db/locks.js';
import type { CodePurpose, OneTimeCodes } from '../../db/schema.js';

/** Selects the codes of one identifier and purpose. */
export interface CodeKey {
  identifierHash: string;
  purpose: CodePurpose;
}

interface ActiveCodes {
  codeHashes: string[];
  wrongAttemptCount: number;
}

/** Reads the unexpired codes under a lock, so that concurrent attempts are counted one at a time. */
export async function lockActiveCodes(transaction: Database, key: CodeKey, now: Date): Promise<ActiveCodes> {
  await acquireTransactionLock(transaction, `code:${key.identifierHash}`);
  const codes = await transaction
    .selectFrom('oneTimeCodes')
    .select(['codeHash', 'wrongAttemptCount'])
    .where((eb) => eb.and(key))
    .where('expiresAt', '>', now)
    .execute();
  return {
    codeHashes: codes.map((code) => code.codeHash),
    wrongAttemptCount: codes[0]?.wrongAttemptCount ?? 0,
  };
}

export async function insertCode(database: Database, code: Insertable<OneTimeCodes>): Promise<void> {
  await database.insertInto('oneTimeCodes').values(code).execute();
}

export async function setWrongAttemptCount(
  database: Database,
  key: CodeKey,
  wrongAttemptCount: number,
): Promise<void> {
  await database
    .updateTable('oneTimeCodes')
    .set({ wrongAttemptCount })
    .where((eb) => eb.and(key))
    .execute();
}

export async function deleteCodes(database: Database, key: CodeKey): Promise<void> {
  await database
    .deleteFrom('oneTimeCodes')
    .where((eb) => eb.and(key))
    .execute();
}

export async function deleteExpiredCodes(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('oneTimeCodes').where('expiresAt', '<=', now).execute();
}
