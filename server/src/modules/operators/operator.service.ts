import type { Selectable } from 'kysely';

import type { Database } from '../../db/database.js';
import type { Users } from '../../db/schema.js';
import type { Dependencies } from '../../dependencies.js';
import { createValidationError } from '../../http/apiError.js';
import { getIdentityKind } from '../auth/identifier.js';
import { findUserIdByIdentifier, insertIdentity, lockIdentifier } from '../users/identity.repository.js';
import { enqueueAccountNotices } from '../users/notice.jobs.js';
import { insertUser, lockUserRow, updateUserRow } from '../users/user.repository.js';
import type { User } from '../users/user.schemas.js';
import { getUser } from '../users/user.service.js';
import type { NewOperator } from './operator.schemas.js';

type CreationResult = { outcome: 'created' | 'promoted' } | { outcome: 'unconfirmed'; seeker: User };

/** Returns the seeker who signs in with `email` or `phone`, if any. */
async function lockMatchingSeeker(
  transaction: Database,
  { email, phone }: NewOperator,
): Promise<Selectable<Users> | undefined> {
  const emailHolderId = await lockIdentifier(transaction, email);
  const phoneHolderId = await lockIdentifier(transaction, phone);
  if (emailHolderId && phoneHolderId && emailHolderId !== phoneHolderId) {
    throw createValidationError({ phone: 'belongs to a different account from the e-mail address' });
  }

  const userId = emailHolderId ?? phoneHolderId;
  const user = userId ? await lockUserRow(transaction, userId) : undefined;
  if (user?.role === 'operator') {
    throw createValidationError({ [emailHolderId ? 'email' : 'phone']: 'already belongs to an operator' });
  }
  return user;
}

async function insertOperator(transaction: Database, input: NewOperator, createdAt: Date): Promise<void> {
  const { name, company, phone, email } = input;
  const userId = await insertUser(transaction, {
    role: 'operator',
    name,
    company: company || null,
    phone,
    createdAt,
  });
  for (const identifier of [email, phone]) {
    await insertIdentity(transaction, { userId, identifier, createdAt });
  }
}

/** Keeps the profile that the seeker wrote, and fills only its empty fields. */
async function promoteSeeker(
  transaction: Database,
  seeker: Selectable<Users>,
  input: NewOperator,
  now: Date,
): Promise<void> {
  await updateUserRow(transaction, seeker.id, {
    role: 'operator',
    name: seeker.name || input.name,
    company: seeker.company || input.company || null,
    phone: seeker.phone ?? input.phone,
  });
  for (const identifier of [input.email, input.phone]) {
    if (await findUserIdByIdentifier(transaction, identifier)) continue;
    await enqueueAccountNotices(transaction, seeker.id, getIdentityKind(identifier));
    await insertIdentity(transaction, { userId: seeker.id, identifier, createdAt: now });
  }
}

export function createOperator(
  { database, clock }: Dependencies,
  input: NewOperator,
): Promise<CreationResult> {
  return database.transaction().execute(async (transaction) => {
    const seeker = await lockMatchingSeeker(transaction, input);
    if (!seeker) {
      await insertOperator(transaction, input, clock.getNow());
      return { outcome: 'created' };
    }
    // Without confirmation, a mistyped identifier would let the operator sign in to another user's account.
    if (seeker.id !== input.confirmedUserId) {
      return { outcome: 'unconfirmed', seeker: await getUser(transaction, seeker.id) };
    }
    await promoteSeeker(transaction, seeker, input, clock.getNow());
    return { outcome: 'promoted' };
  });
}
