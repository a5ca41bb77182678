import type { Database } from '../../db/database.js';
import type { IdentityKind } from '../../db/schema.js';
import { createNotFoundError } from '../../http/apiError.js';
import { listIdentities } from './identity.repository.js';
import { findUserRow } from './user.repository.js';
import type { Identity, User } from './user.schemas.js';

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
