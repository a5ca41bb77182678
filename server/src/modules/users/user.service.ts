import type { Selectable } from 'kysely';

import type { Database } from '../../db/database.js';
import type { IdentityKind, Users } from '../../db/schema.js';
import { ApiError, createNotFoundError } from '../../http/apiError.js';
import { listCityRows } from '../cities/city.repository.js';
import { getRequestedCity } from '../cities/city.service.js';
import { listIdentities } from './identity.repository.js';
import { findUserRow, lockUserRow, updateUserRow } from './user.repository.js';
import type { Identity, ProfileChanges, User } from './user.schemas.js';

/** Returns the address that notifications of `kind` go to: the newest of `identities`. */
export function getNotificationAddress(identities: Identity[], kind: IdentityKind): string | null {
  return identities.findLast((identity) => identity.kind === kind)?.identifier ?? null;
}

export async function getUser(database: Database, userId: string): Promise<User> {
  const userRow = await findUserRow(database, userId);
  if (!userRow) throw createNotFoundError('user', userId);
  const identities = await listIdentities(database, userId);
  return { ...userRow, email: getNotificationAddress(identities, 'email'), identities };
}

/** Serialises one user's writes, so that none follows the account's deletion. */
export async function lockUser(transaction: Database, userId: string): Promise<Selectable<Users>> {
  const userRow = await lockUserRow(transaction, userId);
  if (!userRow) throw new ApiError('unauthenticated', `user ${userId} was deleted`);
  return userRow;
}

export async function updateProfile(
  database: Database,
  userId: string,
  changes: ProfileChanges,
): Promise<User> {
  if (changes.defaultCityId) {
    getRequestedCity(await listCityRows(database), changes.defaultCityId, 'defaultCityId');
  }
  if (Object.keys(changes).length > 0) await updateUserRow(database, userId, changes);
  return getUser(database, userId);
}
