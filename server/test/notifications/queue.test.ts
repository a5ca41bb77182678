import { describe, expect, it } from 'vitest';

import { runScheduledJobs } from '../../src/jobs/worker.js';
import { createEnquiryFixture, postMessage } from '../support/enquiries.js';
import { runQueuedJobs } from '../support/jobs.js';
import {
  createDeliveredFixture,
  createQueuedFixture,
  listQueuedNotifications,
  REMINDER_TIME,
} from '../support/notifications.js';
import { clock, database, dependencies, mailer } from '../support/testServer.js';
import { createTestOperator } from '../support/users.js';

it('keeps personal data out of job payloads', async () => {
  const { enquiry } = await createQueuedFixture();

  const payload = { enquiryId: enquiry.id, event: 'created', recipientRole: 'operator', sequence: 1 };
  expect(await listQueuedNotifications()).toEqual([{ payload }, { payload }, { payload }]);
});

it('queues no job for a message within the e-mail window of a recipient without a device', async () => {
  const { enquiry, seeker } = await createEnquiryFixture();
  await runQueuedJobs();

  await postMessage(seeker, enquiry.id).expect(201);

  expect(await listQueuedNotifications()).toEqual([]);
});

it('delivers a queued notification to the new operator of a reassigned space', async () => {
  await createQueuedFixture();
  const newOperator = await createTestOperator({ email: 'new@example.com' });
  await database.updateTable('spaces').set({ operatorId: newOperator.id }).execute();

  await runQueuedJobs();

  expect(mailer.sentEmails).toMatchObject([{ to: 'new@example.com' }]);
});

it('drops a queued overdue reminder once the operator has replied', async () => {
  const { enquiry, operator } = await createDeliveredFixture();
  clock.setNow(REMINDER_TIME);
  await runScheduledJobs(dependencies);

  await postMessage(operator, enquiry.id).expect(201);
  await runQueuedJobs();

  expect(mailer.sentEmails).toMatchObject([{ subject: 'Banyan Works replied' }]);
});

describe('account deletion', () => {
  it("removes only the deleted user's queued notifications", async () => {
    const { enquiry, operator } = await createEnquiryFixture();
    await postMessage(operator, enquiry.id).expect(201);

    await operator.api.delete('/me').expect(204);

    expect(await listQueuedNotifications()).toMatchObject([{ payload: { recipientRole: 'seeker' } }]);
  });

  it("drops the queued notifications about a deleted seeker's messages", async () => {
    const { enquiry, seeker } = await createQueuedFixture();
    clock.advanceTime({ minutes: 10 });
    await postMessage(seeker, enquiry.id).expect(201);

    await seeker.api.delete('/me').expect(204);
    await runQueuedJobs();

    expect(mailer.sentEmails).toMatchObject([
      { subject: 'Deleted user closed their enquiry for Banyan Works' },
    ]);
  });

  it('sends nothing for a job that outlives its recipient', async () => {
    const { enquiry, seeker, operator } = await createDeliveredFixture();
    await postMessage(operator, enquiry.id).expect(201);
    await database.deleteFrom('users').where('id', '=', seeker.id).execute();

    await runQueuedJobs();

    expect({ emails: mailer.sentEmails, jobs: await listQueuedNotifications() }).toEqual({
      emails: [],
      jobs: [],
    });
  });
});
