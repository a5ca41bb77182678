import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../db/database.js';
import { buildMatchedOption, type MatchedOptionRow, type OptionCriteria } from './planOption.repository.js';
import type { SpaceSummary } from './space.schemas.js';

type DerivedField = 'cardPhotoUrl' | 'distanceKm' | 'isDistanceFromCentre' | 'matchedOption';

export interface SummaryRow extends Omit<SpaceSummary, DerivedField> {
  coverPhotoUrl: string | null;
  matchedOption: MatchedOptionRow | null;
}

/**
 * The summary of the enclosing query's `spaces` row. It is one JSON value because Node parses that
 * much faster than separate columns and arrays.
 */
export function buildSummaryRow(criteria: OptionCriteria): RawBuilder<SummaryRow> {
  return sql`(
    select to_json(summary) from (
      select
        spaces.id, name, type, status, city_id as "cityId", locality, lat, lon, amenities,
        capacity_max as "capacityMax", rating_avg as "ratingAvg", rating_count as "ratingCount",
        photos[1] as "coverPhotoUrl", ${buildMatchedOption(criteria)} as "matchedOption"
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
