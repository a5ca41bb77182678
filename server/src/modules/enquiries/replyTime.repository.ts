import { sql } from 'kysely';

import type { Database } from '../../db/database.js';

const MAX_MEDIAN_SAMPLE_SIZE = 50;
const MIN_MEDIAN_SAMPLE_SIZE = 5;

/** A reply time is clamped to 0, because two instances' clocks can differ. */
export async function updateMedianReplyHours(database: Database, spaceId: string): Promise<void> {
  await sql`
    with recent_replies as (
      select extract(epoch from first_reply_at - created_at) / 3600 as reply_hours
      from enquiries
      where space_id = ${spaceId} and first_reply_at is not null
      order by first_reply_at desc
      limit ${MAX_MEDIAN_SAMPLE_SIZE}
    )
    update spaces
    set median_reply_hours = (
      select percentile_cont(0.5) within group (order by greatest(reply_hours, 0))
      from recent_replies
      having count(*) >= ${MIN_MEDIAN_SAMPLE_SIZE}
    )
    where id = ${spaceId}
  `.execute(database);
}
