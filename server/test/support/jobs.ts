import { runOnce } from 'graphile-worker';
import { sql } from 'kysely';
import { expect } from 'vitest';

import { buildRunnerOptions, runScheduledJobs } from '../../src/jobs/worker.js';
import { database, dependencies, pool } from './testServer.js';

async function countLockedJobs() {
  const { rows } = await sql`select from graphile_worker.jobs where locked_at is not null`.execute(database);
  return rows.length;
}

/** Runs every queued job once, without waiting for a failed job's backoff. */
export async function runQueuedJobs() {
  await sql`
    select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())
  `.execute(database);
  const initialLockedCount = await countLockedJobs();
  await runOnce(buildRunnerOptions(pool, dependencies));
  // runOnce resolves before the outcome of its last job is written.
  await expect.poll(countLockedJobs, { interval: 5 }).toBe(initialLockedCount);
}

/** Runs the scheduled jobs at the fake clock's time, then the jobs that are queued. */
export async function runAllJobs() {
  await runScheduledJobs(dependencies);
  await runQueuedJobs();
}
