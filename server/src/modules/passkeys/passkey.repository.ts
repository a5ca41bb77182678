import type { Insertable, Selectable } from 'kysely';

import type { Database } from '../../db/database.js';
import type { Passkeys } from '../../db/schema.js';

export type PasskeyRow = Selectable<Passkeys>;

/** Returns false when the credential is already registered. */
export async function insertPasskey(database: Database, passkey: Insertable<Passkeys>): Promise<boolean> {
  const result = await database
    .insertInto('passkeys')
    .values(passkey)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return result.numInsertedOrUpdatedRows === 1n;
}

/** Oldest first. */
export function listPasskeyRows(database: Database, userId: string): Promise<PasskeyRow[]> {
  return database
    .selectFrom('passkeys')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

export function findPasskeyRow(database: Database, credentialId: string): Promise<PasskeyRow | undefined> {
  return database
    .selectFrom('passkeys')
    .selectAll()
    .where('credentialId', '=', credentialId)
    .executeTakeFirst();
}

export async function recordPasskeyUse(
  database: Database,
  passkeyId: string,
  use: { signatureCount: number; lastUsedAt: Date },
): Promise<void> {
  await database.updateTable('passkeys').set(use).where('id', '=', passkeyId).execute();
}

/** Returns false when the user has no such passkey. */
export async function deletePasskey(database: Database, userId: string, passkeyId: string): Promise<boolean> {
  const result = await database
    .deleteFrom('passkeys')
    .where('id', '=', passkeyId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return result.numDeletedRows === 1n;
}

/** Returns false when `challenge` is already consumed. */
export async function insertConsumedChallenge(
  database: Database,
  challenge: string,
  consumedAt: Date,
): Promise<boolean> {
  const result = await database
    .insertInto('consumedPasskeyChallenges')
    .values({ challenge, consumedAt })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return result.numInsertedOrUpdatedRows === 1n;
}

export async function deleteConsumedChallenges(database: Database, consumedBefore: Date): Promise<void> {
  await database.deleteFrom('consumedPasskeyChallenges').where('consumedAt', '<', consumedBefore).execute();
}
