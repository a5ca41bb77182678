import { runOnce } from 'graphile-worker';
import { sql } from 'kysely';

import { buildRunnerOptions, runScheduledJobs } from '../../src/jobs/worker.js';
import { database, dependencies, pool } from './testServer.js';

/** Runs every queued job once, without waiting for a failed job's backoff. */
export async function runQueuedJobs() {
  await sql`
    select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())
  `.execute(database);
  await runOnce(buildRunnerOptions(pool, dependencies));
}

/** Runs the scheduled jobs at the fake clock's time, then the jobs that are queued. */
export async function runAllJobs() {
  await runScheduledJobs(dependencies);
  await runQueuedJobs();
}
