import { type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../../db/database.js';
import type { DB } from '../../db/schema.js';
import type { Relaxation } from '../search/search.schemas.js';
import type { Criteria, StoredResult, Turn, TurnListQuery } from './assistant.schemas.js';

export interface TurnRow extends Omit<Turn, 'cityName' | 'searchedTypes' | 'results'> {
  results: StoredResult[];
}

type SequencedTurnRow = TurnRow & { sequence: number };

function selectTurnRows(
  database: Database,
  userId: string,
): SelectQueryBuilder<DB, 'assistantTurns', SequencedTurnRow> {
  return database
    .selectFrom('assistantTurns')
    .select(['id', 'sequence', 'isFollowUp', 'input', 'summary', 'createdAt'])
    .select([
      sql<Turn['inputMode']>`input_mode`.as('inputMode'),
      sql<Criteria>`parsed_criteria`.as('parsedCriteria'),
      sql<StoredResult[]>`results`.as('results'),
      sql<Relaxation[]>`relaxations`.as('relaxations'),
    ])
    .where('userId', '=', userId);
}

export function findTurnRow(
  database: Database,
  userId: string,
  turnId: string,
): Promise<TurnRow | undefined> {
  return selectTurnRows(database, userId).where('id', '=', turnId).executeTakeFirst();
}

/** Returns up to `limit + 1` rows, newest first. */
export function listTurnRows(
  database: Database,
  userId: string,
  { cursor, limit }: TurnListQuery,
): Promise<SequencedTurnRow[]> {
  let statement = selectTurnRows(database, userId);
  if (cursor !== undefined) statement = statement.where('sequence', '<', cursor);
  return statement
    .orderBy('sequence', 'desc')
    .limit(limit + 1)
    .execute();
}

export async function countTurnsSince(database: Database, userId: string, startTime: Date): Promise<number> {
  const { turnCount } = await database
    .selectFrom('assistantTurns')
    .select(({ fn }) => fn.countAll<number>().as('turnCount'))
    .where('userId', '=', userId)
    .where('createdAt', '>=', startTime)
    .executeTakeFirstOrThrow();
  return turnCount;
}

export async function insertTurnRow(database: Database, userId: string, row: TurnRow): Promise<void> {
  await database
    .insertInto('assistantTurns')
    .values({
      ...row,
      userId,
      // pg would send an array as a PostgreSQL array, not as JSON.
      results: JSON.stringify(row.results),
      relaxations: JSON.stringify(row.relaxations),
    })
    .execute();
}
