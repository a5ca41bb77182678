import { orderBy } from 'es-toolkit';

import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import type { Relaxation, SearchPage } from '../search/search.schemas.js';
import { searchSpaces } from '../search/search.service.js';
import type { Criteria, StoredResult } from './assistant.schemas.js';
import { clearFilters, listSearchedTypes } from './criteria.js';
import { attachReasons } from './reasons.js';
import { assignVerdicts } from './verdicts.js';

interface Shortlist {
  results: StoredResult[];
  totalCount: number;
  relaxations: Relaxation[];
}

const MAX_RESULT_COUNT = 5;

function searchByCriteria(database: Database, criteria: Criteria): Promise<SearchPage> {
  const { type, nearTransit, isBudgetScaledByTeamSize, ...filters } = criteria;
  const types = listSearchedTypes(criteria);
  return searchSpaces(database, { ...filters, types, sort: 'relevance', limit: MAX_RESULT_COUNT });
}

/** The search's count without `types` includes virtual offices, which the assistant lists only on request. */
async function recountTypeRelaxation(
  database: Database,
  criteria: Criteria,
  relaxations: Relaxation[],
): Promise<Relaxation[]> {
  const { totalCount } = await searchByCriteria(database, clearFilters(criteria, ['types']));
  const recountedRelaxations = relaxations.filter(({ filter }) => filter !== 'types');
  if (totalCount > 0) recountedRelaxations.push({ filter: 'types', spaceCount: totalCount });
  return orderBy(recountedRelaxations, ['spaceCount'], ['desc']);
}

export async function buildShortlist(
  { database, llmClient, logger }: Dependencies,
  criteria: Criteria,
  signal: AbortSignal,
): Promise<Shortlist> {
  const { items, totalCount, relaxations } = await searchByCriteria(database, criteria);
  if (totalCount === 0) {
    return {
      results: [],
      totalCount,
      relaxations: await recountTypeRelaxation(database, criteria, relaxations),
    };
  }

  const spaces = assignVerdicts(items, criteria);
  const modelReasons = await llmClient.writeReasons(criteria, spaces, signal).catch((error: unknown) => {
    logger.warn({ error }, 'writeReasons failed; reasons are built from listing facts');
    return [];
  });
  return { results: attachReasons(spaces, modelReasons, criteria), totalCount, relaxations };
}
