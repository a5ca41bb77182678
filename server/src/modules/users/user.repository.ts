import type { Insertable, Selectable } from 'kysely';

import type { Database } from '../../db/database.js';
import type { Users } from '../../db/schema.js';

/** Returns the new user's id. */
export async function insertUser(database: Database, user: Insertable<Users>): Promise<string> {
  const { id } = await database.insertInto('users').values(user).returning('id').executeTakeFirstOrThrow();
  return id;
}

export function findUserRow(database: Database, userId: string): Promise<Selectable<Users> | undefined> {
  return database.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
}
