import { type Insertable, sql } from 'kysely';

import type { Database } from '../../db/database.js';
import type { SavedSpaces } from '../../db/schema.js';
import { buildSummaryRow, type SummaryRow } from '../spaces/summary.repository.js';
import type { SavedListQuery } from './saved.schemas.js';

/** Returns up to `limit + 1` rows, most recently saved first. */
export function listSavedRows(
  database: Database,
  userId: string,
  query: SavedListQuery,
): Promise<{ summary: SummaryRow; spaceId: string; savedAt: Date }[]> {
  let statement = database
    .selectFrom('savedSpaces')
    .innerJoin('spaces', 'spaces.id', 'spaceId')
    .select(['spaceId', 'savedAt', buildSummaryRow(query).as('summary')])
    .where('userId', '=', userId)
    .where('status', '!=', 'draft');
  if (query.cursor) {
    statement = statement.where(sql<boolean>`(saved_at, space_id) < (${sql.join(query.cursor)})`);
  }
  return statement
    .orderBy('savedAt', 'desc')
    .orderBy('spaceId', 'desc')
    .limit(query.limit + 1)
    .execute();
}

export async function listSavedSpaceIds(database: Database, userId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('savedSpaces')
    .select('spaceId')
    .where('userId', '=', userId)
    .orderBy('savedAt', 'desc')
    .execute();
  return rows.map((row) => row.spaceId);
}

export async function insertSavedSpace(
  database: Database,
  savedSpace: Insertable<SavedSpaces>,
): Promise<void> {
  await database
    .insertInto('savedSpaces')
    .values(savedSpace)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteSavedSpace(database: Database, userId: string, spaceId: string): Promise<void> {
  await database
    .deleteFrom('savedSpaces')
    .where('userId', '=', userId)
    .where('spaceId', '=', spaceId)
    .execute();
}
