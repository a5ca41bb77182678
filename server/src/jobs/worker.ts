import { once } from 'node:events';

import { delay } from 'es-toolkit';
import { Logger, parseCronItems, run, type Runner, type RunnerOptions, type TaskList } from 'graphile-worker';
import type { Pool } from 'pg';

import type { Dependencies } from '../dependencies.js';
import { queuedJobs, scheduledJobs } from './registry.js';

interface Worker {
  /** Waits for the jobs in progress. */
  stop(): Promise<void>;
}

const CONCURRENT_JOB_COUNT = 5;
const EVERY_MINUTE = '* * * * *';
const OUTCOME_BATCH_DELAY_MS = 20;
const RESTART_DELAY_MS = 1000;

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

function startRunner(pool: Pool, dependencies: Dependencies): Promise<Runner> {
  // A scheduled job runs ahead of any backlog, and is not retried because the next minute repeats it.
  const cronItems = scheduledJobs.map((job) => ({
    task: job.name,
    match: EVERY_MINUTE,
    options: { maxAttempts: 1, priority: -1, jobKey: job.name },
  }));
  return run({
    ...buildRunnerOptions(pool, dependencies),
    concurrency: CONCURRENT_JOB_COUNT,
    parsedCronItems: parseCronItems(cronItems),
    // Without batching, graphile-worker 0.17 leaves a failed write of a job's outcome as an unhandled
    // rejection, which terminates the process. With batching, only the runner stops.
    preset: {
      worker: { completeJobBatchDelay: OUTCOME_BATCH_DELAY_MS, failJobBatchDelay: OUTCOME_BATCH_DELAY_MS },
    },
  });
}

/** Runs jobs until `stop` is called, and replaces a runner that a database failure has stopped. */
export function startWorker(pool: Pool, dependencies: Dependencies): Worker {
  const stopController = new AbortController();
  const { signal } = stopController;
  const stopRequest = once(signal, 'abort');

  async function superviseRunners(): Promise<void> {
    while (!signal.aborted) {
      try {
        const runner = await startRunner(pool, dependencies);
        await Promise.race([runner.promise, stopRequest]);
        if (signal.aborted) await runner.stop();
      } catch (error) {
        dependencies.logger.error({ error }, 'job runner failed');
        await delay(RESTART_DELAY_MS);
      }
    }
  }

  const supervision = superviseRunners();
  return {
    stop(): Promise<void> {
      stopController.abort();
      return supervision;
    },
  };
}

export async function runScheduledJobs(dependencies: Dependencies): Promise<void> {
  for (const job of scheduledJobs) await job.run(dependencies);
}
