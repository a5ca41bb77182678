import { addHours } from 'date-fns/addHours';

import type { Clock } from '../../clock.js';
import type { Database } from '../../db/database.js';
import { ApiError } from '../../http/apiError.js';
import { generateToken, hashToken } from '../../utils/hash.js';
import { findActiveSession, insertSession, type Session } from './session.repository.js';

const SESSION_LIFETIME_HOURS = 90 * 24;

export interface SessionDependencies {
  database: Database;
  clock: Clock;
}

export async function createSessionToken(
  { database, clock }: SessionDependencies,
  userId: string,
): Promise<string> {
  const token = generateToken();
  const expiresAt = addHours(clock.getNow(), SESSION_LIFETIME_HOURS);
  await insertSession(database, { userId, tokenHash: hashToken(token), expiresAt });
  return token;
}

export async function authenticateToken(
  { database, clock }: SessionDependencies,
  token: string,
): Promise<Session> {
  const session = await findActiveSession(database, hashToken(token), clock.getNow());
  if (!session) throw new ApiError('unauthenticated', 'Bearer token is missing, revoked or expired');
  return session;
}
