import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { createEnquiryFixture } from '../support/enquiries.js';
import { runAllJobs } from '../support/jobs.js';
import { database, mailer } from '../support/testServer.js';

function lockQueuedJobs(lockAge) {
  return sql`
    update graphile_worker._private_jobs set locked_by = 'killed-worker', locked_at = now() - ${lockAge}::interval
  `.execute(database);
}

describe('a job locked by another worker', () => {
  it.each([
    ['30 seconds', 0],
    ['3 minutes', 1],
  ])('with a lock age of %s runs %i more times', async (lockAge, expectedRunCount) => {
    await createEnquiryFixture();
    await lockQueuedJobs(lockAge);

    await runAllJobs();

    expect(mailer.sentEmails).toHaveLength(expectedRunCount);
  });
});
