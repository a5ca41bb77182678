import type { Insertable } from 'kysely';

import type { Database } from '../../db/database.js';
import type { Sessions } from '../../db/schema.js';

export interface Session {
  id: string;
  userId: string;
}

export async function insertSession(database: Database, session: Insertable<Sessions>): Promise<void> {
  await database.insertInto('sessions').values(session).execute();
}

export function findActiveSession(
  database: Database,
  tokenHash: string,
  now: Date,
): Promise<Session | undefined> {
  return database
    .selectFrom('sessions')
    .select(['id', 'userId'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

/** Returns the ids of the deleted sessions. */
export async function deleteExpiredSessions(database: Database, now: Date): Promise<string[]> {
  const sessions = await database
    .deleteFrom('sessions')
    .where('expiresAt', '<=', now)
    .returning('id')
    .execute();
  return sessions.map((session) => session.id);
}
