import { sql } from 'kysely';

import type { ScheduledJob } from './job.js';

// Longer than any gateway call can take. graphile-worker itself keeps a killed worker's lock for four hours.
const STALE_LOCK_AGE = '2 minutes';

export const releaseStaleLocksJob: ScheduledJob = {
  name: 'release_stale_locks',
  async run({ database }): Promise<void> {
    await sql`
      select graphile_worker.force_unlock_workers(array(
        select distinct locked_by from graphile_worker.jobs where locked_at < now() - ${STALE_LOCK_AGE}::interval
      ))
    `.execute(database);
  },
};
