import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, createNotFoundError } from '../../http/apiError.js';
import { verifyCode } from '../auth/code.service.js';
import { getIdentityKind } from '../auth/identifier.js';
import { deleteIdentity, insertIdentity, listIdentities, lockIdentifier } from './identity.repository.js';
import { enqueueAccountNotices } from './notice.jobs.js';
import type { User } from './user.schemas.js';
import { getUser, lockUser } from './user.service.js';

export async function addIdentity(
  dependencies: Dependencies,
  userId: string,
  { identifier, code }: { identifier: string; code: string },
): Promise<User> {
  // Verify first, so that only the identifier's owner learns that another account holds it.
  await verifyCode(dependencies, { identifier, purpose: 'add_identity' }, code);
  return dependencies.database.transaction().execute(async (transaction) => {
    const holderId = await lockIdentifier(transaction, identifier);
    if (holderId === userId) return getUser(transaction, userId);
    if (holderId) throw new ApiError('identity_taken', 'identifier belongs to another account');

    await lockUser(transaction, userId);
    await enqueueAccountNotices(transaction, userId, getIdentityKind(identifier));
    await insertIdentity(transaction, { userId, identifier, createdAt: dependencies.clock.getNow() });
    return getUser(transaction, userId);
  });
}

export function removeIdentity(database: Database, userId: string, identityId: string): Promise<User> {
  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const identities = await listIdentities(transaction, userId);
    if (!identities.some(({ id }) => id === identityId)) throw createNotFoundError('identity', identityId);
    if (identities.length === 1) {
      throw new ApiError('last_identity', `identity ${identityId} is the account's only identity`);
    }
    await deleteIdentity(transaction, identityId);
    return getUser(transaction, userId);
  });
}
