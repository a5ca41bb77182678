import type { Schema } from '@/api/types';

import { executeSql } from './serverProcess';
import type { TestApi } from './TestApi';

type TestPlanOption = Pick<Schema<'PlanOption'>, 'plan' | 'seats' | 'priceInr'>;

export interface TestSpace {
  name: string;
  capacityMax?: number;
  lat: number;
  lon: number;
  planOptions: TestPlanOption[];
}

const INSERT_SPACE_SQL = `
  with space as (
    insert into spaces (city_id, name, capacity_max, lat, lon, operator_id, type, locality, address_line, hours, status)
    select $1, $2, $3, $4, $5, id, 'coworking', 'City Centre', '1 Main Road', 'Open 24 hours', 'live'
    from users where role = 'operator' limit 1
    returning id
  )
  insert into plan_options (space_id, plan, seats, price_inr, label, gst_included)
  select space.id, option.*, 'Seats ' || option.seats, false
  from space, json_to_recordset($6) as option(plan plan, seats integer, "priceInr" integer)`;

export function buildOption(plan: Schema<'Plan'>, priceInr: number, { seats = 1 } = {}): TestPlanOption {
  return { plan, seats, priceInr };
}

/** The public API cannot create listings, so this writes to the server's database. */
export async function insertSpaces(api: TestApi, cityId: string, spaces: TestSpace[]) {
  for (const { name, capacityMax = 40, lat, lon, planOptions } of spaces) {
    const values = [cityId, name, capacityMax, lat, lon, JSON.stringify(planOptions)];
    await executeSql(api.databaseUrl, INSERT_SPACE_SQL, values);
  }
}
