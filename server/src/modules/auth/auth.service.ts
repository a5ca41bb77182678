import type { Dependencies } from '../../dependencies.js';
import { insertIdentity, lockIdentifier } from '../users/identity.repository.js';
import { insertUser } from '../users/user.repository.js';
import { getUser } from '../users/user.service.js';
import type { SignInResult } from './auth.schemas.js';
import { verifyCode } from './code.service.js';
import { getIdentityKind } from './identifier.js';
import { deleteSession } from './session.repository.js';
import { createSessionToken } from './session.service.js';

function findOrCreateUserId({ database, clock }: Dependencies, identifier: string): Promise<string> {
  return database.transaction().execute(async (transaction) => {
    const existingUserId = await lockIdentifier(transaction, identifier);
    if (existingUserId) return existingUserId;

    const createdAt = clock.getNow();
    const phone = getIdentityKind(identifier) === 'phone' ? identifier : null;
    const userId = await insertUser(transaction, { phone, createdAt });
    await insertIdentity(transaction, { userId, identifier, createdAt });
    return userId;
  });
}

export async function signInUser(dependencies: Dependencies, userId: string): Promise<SignInResult> {
  const token = await createSessionToken(dependencies, userId);
  return { token, user: await getUser(dependencies.database, userId) };
}

export async function signInWithCode(
  dependencies: Dependencies,
  identifier: string,
  code: string,
): Promise<SignInResult> {
  await verifyCode(dependencies, { identifier, purpose: 'sign_in' }, code);
  return signInUser(dependencies, await findOrCreateUserId(dependencies, identifier));
}

export async function signOut({ database, realtime }: Dependencies, sessionId: string): Promise<void> {
  await deleteSession(database, sessionId);
  realtime.disconnectSession(sessionId);
}
