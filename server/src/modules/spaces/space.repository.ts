import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../db/database.js';
import type { SpaceStatus } from '../../db/schema.js';
import { buildExpiryDueCondition, buildStoredAsOpenCondition } from '../enquiries/enquiry.conditions.js';
import { buildCanReview } from '../reviews/eligibility.js';
import { buildPlanOptionList, type OptionCriteria, type PlanOptionRow } from './planOption.repository.js';
import type { SpaceDetail, SpaceViewer } from './space.schemas.js';
import { buildSummaryRow, type SummaryRow } from './summary.repository.js';

interface DetailRow extends Pick<
  SpaceDetail,
  'addressLine' | 'photos' | 'hours' | 'medianReplyHours' | 'ratingBreakdown' | 'viewer'
> {
  summary: SummaryRow;
  planOptions: PlanOptionRow[];
}

const ratingBreakdown = sql<SpaceDetail['ratingBreakdown']>`(
  select json_agg(json_build_object('rating', rating, 'reviewCount', coalesce(count, 0)) order by rating desc)
  from generate_series(1, 5) as rating
  left join (
    select rating, count(*) from reviews where space_id = spaces.id and status = 'visible' group by rating
  ) as counts using (rating)
)`;

function buildViewer(userId: string | undefined, now: Date): RawBuilder<SpaceViewer | null> {
  if (!userId) return sql`null`;
  return sql`json_build_object(
    'isOwnSpace', spaces.operator_id is not distinct from ${userId},
    'canReview', ${buildCanReview(userId, sql.ref('spaces.id'))},
    'openEnquiries', array(
      select json_build_object('id', id, 'planOptionId', plan_option_id)
      from enquiries
      where seeker_id = ${userId} and space_id = spaces.id
        and ${buildStoredAsOpenCondition()} and not ${buildExpiryDueCondition(now)}
      order by created_at desc
    )
  )`;
}

export function findDetailRow(
  database: Database,
  spaceId: string,
  criteria: OptionCriteria,
  viewerId: string | undefined,
  now: Date,
): Promise<DetailRow | undefined> {
  return database
    .selectFrom('spaces')
    .select([
      'addressLine',
      'photos',
      'hours',
      'medianReplyHours',
      buildSummaryRow(criteria).as('summary'),
      buildPlanOptionList(criteria.teamSize).as('planOptions'),
      ratingBreakdown.as('ratingBreakdown'),
      buildViewer(viewerId, now).as('viewer'),
    ])
    .where('id', '=', spaceId)
    .where('status', '!=', 'draft')
    .executeTakeFirst();
}

/** Returns those of `spaceIds` that are live or paused. */
export async function filterVisibleSpaceIds(database: Database, spaceIds: string[]): Promise<string[]> {
  const spaces = await database
    .selectFrom('spaces')
    .select('id')
    .where('id', '=', sql<string>`any(${spaceIds})`)
    .where('status', '!=', 'draft')
    .execute();
  return spaces.map(({ id }) => id);
}

export async function getSpaceStatus(database: Database, spaceId: string): Promise<SpaceStatus> {
  const space = await database
    .selectFrom('spaces')
    .select('status')
    .where('id', '=', spaceId)
    .executeTakeFirstOrThrow();
  return space.status;
}

/** Serialises the transactions that change one space, its options or its reviews. */
export async function lockSpace(transaction: Database, spaceId: string): Promise<void> {
  await transaction.selectFrom('spaces').select('id').where('id', '=', spaceId).forNoKeyUpdate().execute();
}
