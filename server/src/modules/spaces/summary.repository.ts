import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../db/database.js';
import { buildMatchedOption, type MatchedOptionRow, type OptionCriteria } from './planOption.repository.js';
import type { SpaceSummary } from './space.schemas.js';

type DerivedField = 'distanceKm' | 'isDistanceFromCentre' | 'matchedOption';

export interface SummaryRow extends Omit<SpaceSummary, DerivedField> {
  /** The first photo, still in its stored size. */
  cardPhotoUrl: string | null;
  matchedOption: MatchedOptionRow | null;
}

/** The summary of the enclosing query's `spaces` row, as one JSON value. */
export function buildSummaryRow(criteria: OptionCriteria): RawBuilder<SummaryRow> {
  return sql`(
    select row_to_json(summary) from (
      select
        spaces.id, name, type, status, city_id as "cityId", locality, lat, lon, amenities,
        capacity_max as "capacityMax", rating_avg as "ratingAvg", rating_count as "ratingCount",
        photos[1] as "cardPhotoUrl", ${buildMatchedOption(criteria)} as "matchedOption"
    ) as summary
  )`;
}

/** In the order of `spaceIds`, without draft or unknown spaces. */
export function listSummaryRows(
  database: Database,
  spaceIds: string[],
  criteria: OptionCriteria,
): Promise<{ summary: SummaryRow }[]> {
  return database
    .selectFrom('spaces')
    .select(buildSummaryRow(criteria).as('summary'))
    .where('id', '=', sql<string>`any(${spaceIds})`)
    .where('status', '!=', 'draft')
    .orderBy(sql`array_position(${spaceIds}, id)`)
    .execute();
}
