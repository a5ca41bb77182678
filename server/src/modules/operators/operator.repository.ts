import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../../db/database.js';
import { loadNumberedPage, type NumberedPage, PAGE_SIZE } from '../../db/numberedPage.js';
import type { DB } from '../../db/schema.js';
import { buildTextSearchCondition } from '../../db/textSearch.js';
import { parsePhoneNumber } from '../../utils/phone.js';
import { buildOverdueCondition } from '../enquiries/enquiry.conditions.js';

export interface OperatorFilter {
  query: string;
  status?: 'overdue';
  page: number;
}

export interface OperatorProfile {
  id: string;
  name: string;
  company: string | null;
  /** Sign-in identities, e-mail addresses first. */
  identifiers: string[];
}

export interface OperatorRow extends OperatorProfile {
  listingCount: number;
  overdueCount: number;
  oldestDueDate: string | null;
}

const identifiers = sql<string[]>`array(
  select identifier from identities where user_id = users.id order by kind, created_at desc
)`;
const PROFILE_COLUMNS = ['id', 'name', 'company', identifiers.as('identifiers')] as const;

/** Applies `aggregate` to the overdue enquiries of the enclosing query's `users` row. */
function aggregateOverdueEnquiries<Value>(aggregate: RawBuilder<Value>, now: Date): RawBuilder<Value> {
  return sql`(select ${aggregate} from enquiries where operator_id = users.id and ${buildOverdueCondition(now)})`;
}

function selectOperators(database: Database): SelectQueryBuilder<DB, 'users', object> {
  return database.selectFrom('users').where('role', '=', 'operator');
}

export function findOperatorProfile(
  database: Database,
  operatorId: string,
): Promise<OperatorProfile | undefined> {
  return selectOperators(database).select(PROFILE_COLUMNS).where('id', '=', operatorId).executeTakeFirst();
}

/** Sorted by name. */
export async function searchOperators(
  database: Database,
  filter: OperatorFilter,
  now: Date,
): Promise<NumberedPage<OperatorRow>> {
  const overdueCount = aggregateOverdueEnquiries(sql<number>`count(*)`, now);
  let matches = selectOperators(database).where(
    buildTextSearchCondition(
      sql`concat_ws(' ', name, company, array_to_string(${identifiers}, ' '))`,
      parsePhoneNumber(filter.query) ?? filter.query,
    ),
  );
  if (filter.status === 'overdue') matches = matches.where(overdueCount, '>', 0);

  const { count } = await matches.select(sql<number>`count(*)`.as('count')).executeTakeFirstOrThrow();
  return loadNumberedPage(count, filter.page, (offset) =>
    selectOperators(database)
      .select(PROFILE_COLUMNS)
      .select([
        sql<number>`(select count(*) from spaces where operator_id = users.id)`.as('listingCount'),
        overdueCount.as('overdueCount'),
        aggregateOverdueEnquiries(sql<string | null>`min(reply_due_date)`, now).as('oldestDueDate'),
      ])
      .where('id', 'in', matches.select('id').orderBy('name').orderBy('id').limit(PAGE_SIZE).offset(offset))
      .orderBy('name')
      .orderBy('id')
      .execute(),
  );
}
