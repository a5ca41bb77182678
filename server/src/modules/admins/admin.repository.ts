import type { Insertable, Selectable } from 'kysely';

import type { Database } from '../../db/database.js';
import type { Admins, AdminSessions } from '../../db/schema.js';

export type Admin = Selectable<Admins>;

/** Returns false when `email` already belongs to an admin. */
export async function insertAdmin(database: Database, email: string): Promise<boolean> {
  const admin = await database
    .insertInto('admins')
    .values({ email })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return admin !== undefined;
}

export function findAdminByEmail(database: Database, email: string): Promise<Admin | undefined> {
  return database.selectFrom('admins').selectAll().where('email', '=', email).executeTakeFirst();
}

export function findAdminBySession(
  database: Database,
  tokenHash: string,
  now: Date,
): Promise<Admin | undefined> {
  return database
    .selectFrom('adminSessions')
    .innerJoin('admins', 'admins.id', 'adminSessions.adminId')
    .selectAll('admins')
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

export async function insertAdminSession(
  database: Database,
  session: Insertable<AdminSessions>,
): Promise<void> {
  await database.insertInto('adminSessions').values(session).execute();
}

export async function deleteAdminSession(database: Database, tokenHash: string): Promise<void> {
  await database.deleteFrom('adminSessions').where('tokenHash', '=', tokenHash).execute();
}

export async function deleteExpiredAdminSessions(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('adminSessions').where('expiresAt', '<=', now).execute();
}
