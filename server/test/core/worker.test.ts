import { expect, it, onTestFinished } from 'vitest';

import { startWorker } from '../../src/jobs/worker.js';
import { createEnquiryFixture } from '../support/enquiries.js';
import { dependencies, logLines, mailer, pool } from '../support/testServer.js';

async function dropConnectionDuringJobCompletion() {
  await pool.query(`
    create function drop_connection() returns trigger language plpgsql
    as 'begin perform pg_terminate_backend(pg_backend_pid()); return null; end';
    create trigger drop_connection before delete on graphile_worker._private_jobs
    execute function drop_connection();
  `);
  await createEnquiryFixture();
  await expect.poll(() => logLines.join()).toContain('unhandled rejection');
  await pool.query('drop function drop_connection cascade');
}

it('runs later jobs after a connection drops while a job completes', async () => {
  const worker = await startWorker(pool, dependencies);
  onTestFinished(() => worker.stop());
  await dropConnectionDuringJobCompletion();

  const { enquiry } = await createEnquiryFixture();

  await expect.poll(() => mailer.sentEmails.map(({ text }) => text).join()).toContain(enquiry.id);
});
