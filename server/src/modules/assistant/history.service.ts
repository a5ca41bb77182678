import type { Database } from '../../db/database.js';
import { buildPage, type Page } from '../../http/pagination.js';
import { listCityRows } from '../cities/city.repository.js';
import { getCityById } from '../cities/city.service.js';
import { listSpaceSummaries } from '../spaces/summary.service.js';
import { listTurnRows, type TurnRow } from './assistant.repository.js';
import type { Turn, TurnListQuery } from './assistant.schemas.js';
import { listSearchedTypes } from './criteria.js';

/** Attaches each space as it is now, so that an old turn shows the current price and availability. */
export async function expandTurn(database: Database, row: TurnRow): Promise<Turn> {
  const { cityId, plan, teamSize, budgetMinInr } = row.parsedCriteria;
  const spaceIds = row.results.map(({ spaceId }) => spaceId);
  const spaces = await listSpaceSummaries(database, spaceIds, { plan, teamSize, budgetMinInr });
  const results = row.results.flatMap((result) => {
    const space = spaces.find(({ id }) => id === result.spaceId);
    return space ? [{ ...result, space }] : [];
  });
  const cityName = getCityById(await listCityRows(database), cityId).name;
  return { ...row, cityName, searchedTypes: listSearchedTypes(row.parsedCriteria), results };
}

export async function listTurns(
  database: Database,
  userId: string,
  query: TurnListQuery,
): Promise<Page<Turn>> {
  const rows = await listTurnRows(database, userId, query);
  const { items, nextCursor } = buildPage(rows, query.limit, ({ sequence }) => sequence);
  const turns = await Promise.all(items.map(({ sequence, ...row }) => expandTurn(database, row)));
  return { items: turns, nextCursor };
}
