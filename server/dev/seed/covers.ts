import { groupBy, minBy, sumBy } from 'es-toolkit';
import { sql } from 'kysely';

import type { Database } from '../../src/db/database.js';
import { planSchema } from '../../src/http/common.schemas.js';
import { searchSortSchema } from '../../src/modules/search/search.schemas.js';
import { searchSpaces } from '../../src/modules/search/search.service.js';
import type { SpaceSummary } from '../../src/modules/spaces/space.schemas.js';
import { getPhotoUrls, type PhotoUrls } from './photos.js';
import { SPACE_PROFILES } from './spaceProfiles.js';

interface ResultList {
  spaces: SpaceSummary[];
  weight: number;
}

const RESULT_COUNT = 100;
const DEFAULT_SORT_WEIGHT = 8;

async function listResults(database: Database, cityId: string): Promise<ResultList[]> {
  const resultLists: ResultList[] = [];
  for (const plan of planSchema.options.toReversed()) {
    for (const sort of searchSortSchema.options) {
      const { items } = await searchSpaces(database, {
        cityId,
        plan,
        sort,
        teamSize: 1,
        limit: RESULT_COUNT,
      });
      const weight = sort === 'relevance' ? DEFAULT_SORT_WEIGHT : 1;
      // Only spaces of one type share covers, and a type filter makes them adjacent.
      for (const spaces of Object.values(groupBy(items, (space) => space.type)))
        resultLists.push({ spaces, weight });
    }
  }
  return resultLists;
}

/** Grows steeply as `spaceId` gets closer to one of `otherIds` in a list. */
function calculateProximity({ spaces, weight }: ResultList, spaceId: string, otherIds: string[]): number {
  const spaceIndex = spaces.findIndex((space) => space.id === spaceId);
  if (spaceIndex === -1) return 0;
  return sumBy([...spaces.entries()], ([index, space]) =>
    otherIds.includes(space.id) ? weight / (index - spaceIndex) ** 2 : 0,
  );
}

/** Gives each space the cover, among those of its type, that is farthest from it in the city's results. */
export async function distributeCovers(
  database: Database,
  cityId: string,
  photoUrls: PhotoUrls,
): Promise<void> {
  const resultLists = await listResults(database, cityId);
  const typeBySpaceId = new Map(
    resultLists.flatMap(({ spaces }) => spaces.map(({ id, type }) => [id, type] as const)),
  );
  const spaceIdsByCover: Record<string, string[]> = {};

  for (const [spaceId, type] of typeBySpaceId) {
    const cover = minBy(getPhotoUrls(photoUrls, SPACE_PROFILES[type].coverImages), (photoUrl) =>
      sumBy(resultLists, (resultList) =>
        calculateProximity(resultList, spaceId, spaceIdsByCover[photoUrl] ?? []),
      ),
    );
    if (cover) (spaceIdsByCover[cover] ??= []).push(spaceId);
  }
  for (const [cover, spaceIds] of Object.entries(spaceIdsByCover)) {
    await sql`update spaces set photos[1] = ${cover} where id = any(${spaceIds})`.execute(database);
  }
}
