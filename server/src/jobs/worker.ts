import { Logger, parseCronItems, run, type Runner, type RunnerOptions, type TaskList } from 'graphile-worker';
import type { Pool } from 'pg';

import type { Dependencies } from '../dependencies.js';
import { queuedJobs, scheduledJobs } from './registry.js';

const CONCURRENT_JOB_COUNT = 5;
// Without it, every new job makes every instance query for one. Job outcomes are not batched as well,
// because graphile-worker shuts down when a batch fails.
const LOCAL_QUEUE = { size: 5, ttl: 30_000, refetchDelay: { durationMs: 50, threshold: 4 } };
const EVERY_MINUTE = '* * * * *';

function buildTaskList(dependencies: Dependencies): TaskList {
  const taskList: TaskList = {};
  for (const job of queuedJobs) {
    taskList[job.name] = (payload) => job.run(dependencies, job.payloadSchema.parse(payload));
  }
  for (const job of scheduledJobs) {
    taskList[job.name] = () => job.run(dependencies);
  }
  return taskList;
}

export function buildRunnerOptions(pool: Pool, dependencies: Dependencies): RunnerOptions {
  const { logger } = dependencies;
  return {
    pgPool: pool,
    taskList: buildTaskList(dependencies),
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      if (level === 'error' || level === 'warning') logger.warn(message);
      else logger.debug(message);
    }),
  };
}

export function startWorker(pool: Pool, dependencies: Dependencies): Promise<Runner> {
  // graphile-worker 0.17 does not await the write of a job's outcome, so a dropped connection would terminate
  // the process. The job stays locked until releaseStaleLocksJob frees it. Remove this once it awaits the write.
  process.on('unhandledRejection', (error) => dependencies.logger.error({ error }, 'unhandled rejection'));

  // A scheduled job runs ahead of any backlog, and is not retried because the next minute repeats it.
  const cronItems = scheduledJobs.map((job) => ({
    task: job.name,
    match: EVERY_MINUTE,
    options: { maxAttempts: 1, priority: -1, jobKey: job.name },
  }));
  return run({
    ...buildRunnerOptions(pool, dependencies),
    concurrency: CONCURRENT_JOB_COUNT,
    preset: { worker: { localQueue: LOCAL_QUEUE } },
    parsedCronItems: parseCronItems(cronItems),
  });
}

export async function runScheduledJobs(dependencies: Dependencies): Promise<void> {
  for (const job of scheduledJobs) await job.run(dependencies);
}
