import type { Insertable, Selectable } from 'kysely';

import type { Database } from '../../db/database.js';
import type { AccountNotices } from '../../db/schema.js';

export function insertNotices(
  database: Database,
  notices: Insertable<AccountNotices>[],
): Promise<{ noticeId: string }[]> {
  return database.insertInto('accountNotices').values(notices).returning('id as noticeId').execute();
}

export function findNotice(
  database: Database,
  noticeId: string,
): Promise<Selectable<AccountNotices> | undefined> {
  return database.selectFrom('accountNotices').selectAll().where('id', '=', noticeId).executeTakeFirst();
}

export async function deleteNotice(database: Database, noticeId: string): Promise<void> {
  await database.deleteFrom('accountNotices').where('id', '=', noticeId).execute();
}
