import { type Insertable, type Selectable, sql, type Updateable } from 'kysely';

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

export function lockUserRow(transaction: Database, userId: string): Promise<Selectable<Users> | undefined> {
  return transaction
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function updateUserRow(
  database: Database,
  userId: string,
  changes: Updateable<Users>,
): Promise<void> {
  await database.updateTable('users').set(changes).where('id', '=', userId).execute();
}

/** Foreign keys delete or anonymise the rows that refer to the user. */
export async function deleteUserRow(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('users').where('id', '=', userId).execute();
}

/** Pauses the live spaces. A draft stays a draft, because a paused space is visible by its link. */
export async function unassignOperatorSpaces(database: Database, operatorId: string): Promise<void> {
  await database
    .updateTable('spaces')
    .set({ operatorId: null, status: sql`case status when 'live' then 'paused' else status end` })
    .where('operatorId', '=', operatorId)
    .execute();
}
