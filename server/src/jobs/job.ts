import { sql } from 'kysely';
import type { z } from 'zod';

import type { Database } from '../db/database.js';
import type { Dependencies } from '../dependencies.js';

/** Work that is queued in a transaction and retried with backoff. Its payload holds ids, not personal data. */
export interface QueuedJob<Payload> {
  name: string;
  /** Jobs that share a queue name run one at a time. */
  queueName?: string;
  payloadSchema: z.ZodType<Payload>;
  run(dependencies: Dependencies, payload: Payload): Promise<void>;
}

/** Work that one instance runs every minute. It must be safe to run twice, also concurrently. */
export interface ScheduledJob {
  name: string;
  run(dependencies: Dependencies): Promise<void>;
}

/** Queues one run of `job` per payload, in a single statement that commits with `transaction`. */
export async function enqueueJobs<Payload>(
  transaction: Database,
  job: QueuedJob<Payload>,
  payloads: Payload[],
): Promise<void> {
  await sql`
    select graphile_worker.add_job(${job.name}, payload, queue_name => ${job.queueName ?? null})
    from json_array_elements(${JSON.stringify(payloads)}::json) as payload
  `.execute(transaction);
}
