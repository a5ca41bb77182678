import { randomUUID } from 'node:crypto';

import { expect, it, onTestFinished, vi } from 'vitest';

import { enqueueJobs } from '../../src/jobs/job.js';
import { startWorker } from '../../src/jobs/worker.js';
import { updateReplyTimeJob } from '../../src/modules/enquiries/replyTime.jobs.js';
import { createEnquiryFixture } from '../support/enquiries.js';
import { database, dependencies, logLines, mailer, pool } from '../support/testServer.js';

async function dropConnectionDuringJobCompletion() {
  await pool.query(`
    create function drop_connection() returns trigger language plpgsql
    as 'begin perform pg_terminate_backend(pg_backend_pid()); return null; end';
    create trigger drop_connection before delete on graphile_worker._private_jobs
    execute function drop_connection();
  `);
  const handleConnectionRemoval = vi.fn();
  pool.once('remove', handleConnectionRemoval);
  // A single job, so that exactly one connection drops.
  await enqueueJobs(database, updateReplyTimeJob, [{ spaceId: randomUUID() }]);
  await expect.poll(() => logLines.join()).toContain('unhandled rejection');
  await expect.poll(() => handleConnectionRemoval).toHaveBeenCalled();
  await pool.query('drop function drop_connection cascade');
}

it('runs later jobs after a connection drops while a job completes', async () => {
  const worker = await startWorker(pool, dependencies);
  onTestFinished(() => worker.stop());
  await dropConnectionDuringJobCompletion();

  const { enquiry } = await createEnquiryFixture();

  await expect.poll(() => mailer.sentEmails.map(({ text }) => text).join()).toContain(enquiry.id);
});
