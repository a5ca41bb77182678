import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { buildPage, type Page } from '../../http/pagination.js';
import { assertSpaceIsVisible } from '../spaces/space.service.js';
import { expandSummaries } from '../spaces/summary.service.js';
import { insertSavedSpace, listSavedRows } from './saved.repository.js';
import type { SavedListQuery, SavedSpace } from './saved.schemas.js';

export async function listSavedSpaces(
  database: Database,
  userId: string,
  query: SavedListQuery,
): Promise<Page<SavedSpace>> {
  const rows = await listSavedRows(database, userId, query);
  const savedSpaces = await expandSummaries(database, rows, query);
  return buildPage(savedSpaces, query.limit, ({ savedAt, spaceId }) => [savedAt, spaceId]);
}

export async function saveSpace(
  { database, clock }: Dependencies,
  userId: string,
  spaceId: string,
): Promise<void> {
  await assertSpaceIsVisible(database, spaceId);
  await insertSavedSpace(database, { userId, spaceId, savedAt: clock.getNow() });
}
