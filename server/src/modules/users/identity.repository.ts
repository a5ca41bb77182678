import type { Database } from '../../db/database.js';
import { acquireTransactionLock } from '../../db/locks.js';
import { getIdentityKind } from '../auth/identifier.js';
import type { Identity } from './user.schemas.js';

interface NewIdentity {
  userId: string;
  identifier: string;
  createdAt: Date;
}

export async function insertIdentity(database: Database, identity: NewIdentity): Promise<void> {
  await database
    .insertInto('identities')
    .values({ ...identity, kind: getIdentityKind(identity.identifier) })
    .execute();
}

export async function findUserIdByIdentifier(
  database: Database,
  identifier: string,
): Promise<string | undefined> {
  const identity = await database
    .selectFrom('identities')
    .select('userId')
    .where('identifier', '=', identifier)
    .executeTakeFirst();
  return identity?.userId;
}

/** Oldest first. */
export function listIdentities(database: Database, userId: string): Promise<Identity[]> {
  return database
    .selectFrom('identities')
    .select(['id', 'kind', 'identifier'])
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

/** Returns the id of the user who holds `identifier`, and blocks other claims until the transaction ends. */
export async function lockIdentifier(transaction: Database, identifier: string): Promise<string | undefined> {
  await acquireTransactionLock(transaction, `identity:${identifier}`);
  return findUserIdByIdentifier(transaction, identifier);
}

export async function deleteIdentity(database: Database, identityId: string): Promise<void> {
  await database.deleteFrom('identities').where('id', '=', identityId).execute();
}
