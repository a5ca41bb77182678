import { type RawBuilder, type Selectable, sql } from 'kysely';

import type { Database } from '../../db/database.js';
import type { Plan, PlanOptions, SpaceStatus, SpaceType } from '../../db/schema.js';
import { DEFAULT_TEAM_SIZE } from './pricing.js';
import type { MatchedOption, PlanOption } from './space.schemas.js';

export type MatchedOptionRow = Omit<MatchedOption, 'teamTotalWithGstInr'>;
export type PlanOptionRow = Omit<PlanOption, 'teamTotalWithGstInr'>;

export interface PricedOption extends Selectable<PlanOptions> {
  spaceType: SpaceType;
  spaceStatus: SpaceStatus;
  operatorId: string | null;
  capacityMax: number;
  teamTotalInr: number | null;
}

export interface OptionCriteria {
  plan: Plan;
  teamSize?: number;
  budgetMinInr?: number;
}

function buildTeamTotal(teamSize = DEFAULT_TEAM_SIZE): RawBuilder<number | null> {
  return sql`calculate_team_total(spaces.type, seats, price_inr, ${teamSize})`;
}

/** The aliases become JSON keys, which Kysely does not convert to camel case. */
function buildPriceColumns(teamSize?: number): RawBuilder<unknown> {
  return sql`
    label, seats, price_inr as "priceInr", gst_included as "gstIncluded",
    is_priced_per_seat(spaces.type, seats) as "isPerSeat", ${buildTeamTotal(teamSize)} as "teamTotalInr"
  `;
}

/**
 * The matched option of the enclosing query's `spaces` row, as a record: the lowest team total from
 * `budgetMinInr` up, else the lowest below it, else the largest office. A maximum never changes this choice.
 */
export function buildMatchedOption({
  plan,
  teamSize,
  budgetMinInr = 0,
}: OptionCriteria): RawBuilder<unknown> {
  return sql`(
    select matched_option from (
      select id as "planOptionId", ${buildPriceColumns(teamSize)}
      from plan_options
      where space_id = spaces.id and plan = ${plan} and not is_archived
      order by
        ${buildTeamTotal(teamSize)} < ${budgetMinInr} nulls last,
        "teamTotalInr" nulls last, seats desc, price_inr, gst_included desc, id
      limit 1
    ) as matched_option
  )`;
}

/** The active options of the enclosing query's `spaces` row. */
export function buildPlanOptionList(teamSize?: number): RawBuilder<PlanOptionRow[]> {
  return sql`(
    select coalesce(json_agg(options order by plan, seats, "priceInr", id), '[]') from (
      select id, plan, ${buildPriceColumns(teamSize)}
      from plan_options
      where space_id = spaces.id and not is_archived
    ) as options
  )`;
}

/** Also returns an archived option, and an option of a space that is not live. */
export function findPricedOption(
  database: Database,
  planOptionId: string,
  teamSize: number,
): Promise<PricedOption | undefined> {
  return database
    .selectFrom('planOptions')
    .innerJoin('spaces', 'spaces.id', 'planOptions.spaceId')
    .selectAll('planOptions')
    .select(['spaces.type as spaceType', 'spaces.status as spaceStatus', 'operatorId', 'capacityMax'])
    .select(buildTeamTotal(teamSize).as('teamTotalInr'))
    .where('planOptions.id', '=', planOptionId)
    .executeTakeFirst();
}
