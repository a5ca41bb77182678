import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { createEnquiryFixture, postClose, postMessage } from '../support/enquiries.js';
import { runAllJobs, runQueuedJobs } from '../support/jobs.js';
import { createDeliveredFixture, createQueuedFixture, listPushes } from '../support/notifications.js';
import { clock, database, mailer, smsGateway } from '../support/testServer.js';

async function deliverEmailsTo(user) {
  await runQueuedJobs();
  return mailer.sentEmails.filter(({ to }) => to === user.email);
}

/** Sends one operator message after each delay. */
async function sendMessages({ enquiry, operator }, delaysSeconds) {
  for (const seconds of delaysSeconds) {
    clock.advanceTime({ seconds });
    await postMessage(operator, enquiry.id).expect(201);
  }
}

it.each([
  { delaysSeconds: [0, 599], expectedCount: 1 },
  { delaysSeconds: [0, 600], expectedCount: 2 },
  { delaysSeconds: [0, 360, 360], expectedCount: 2 },
])(
  'sends $expectedCount e-mail for messages $delaysSeconds seconds apart',
  async ({ delaysSeconds, expectedCount }) => {
    const fixture = await createDeliveredFixture();

    await sendMessages(fixture, delaysSeconds);

    expect(await deliverEmailsTo(fixture.seeker)).toHaveLength(expectedCount);
  },
);

it('sends one e-mail for concurrent messages', async () => {
  const { enquiry, seeker, operator } = await createDeliveredFixture();

  await Promise.all(Array.from({ length: 10 }, () => postMessage(operator, enquiry.id).expect(201)));

  expect(await deliverEmailsTo(seeker)).toHaveLength(1);
});

it('still pushes each message within the window', async () => {
  const fixture = await createDeliveredFixture();

  await sendMessages(fixture, [0, 60]);
  await runQueuedJobs();

  expect(await listPushes(fixture.seeker)).toHaveLength(2);
});

it('limits the SMS that replaces an e-mail too', async () => {
  const fixture = await createDeliveredFixture({ userOverrides: { email: null } });

  await sendMessages(fixture, [0, 60]);
  await runQueuedJobs();

  expect(smsGateway.sentMessages).toHaveLength(1);
});

it('starts with the e-mail about the new enquiry', async () => {
  const { enquiry, seeker, operator } = await createQueuedFixture();

  await postMessage(seeker, enquiry.id).expect(201);

  expect(await deliverEmailsTo(operator)).toMatchObject([{ subject: 'New enquiry for Banyan Works' }]);
});

it('is separate for each recipient', async () => {
  const { enquiry, seeker, operator } = await createQueuedFixture();

  await postMessage(operator, enquiry.id).expect(201);

  expect(await deliverEmailsTo(seeker)).toHaveLength(1);
});

it('is separate for each thread', async () => {
  const { enquiry, seeker, operator } = await createDeliveredFixture();
  const { enquiry: otherEnquiry } = await createEnquiryFixture({ seeker, operator });

  await postMessage(operator, enquiry.id).expect(201);
  await postMessage(operator, otherEnquiry.id).expect(201);

  expect(await deliverEmailsTo(seeker)).toHaveLength(2);
});

it('does not suppress the e-mail about a close', async () => {
  const { enquiry, seeker, operator } = await createDeliveredFixture();
  await postMessage(operator, enquiry.id).expect(201);

  await postClose(operator, enquiry.id, 'Full').expect(200);

  expect(await deliverEmailsTo(seeker)).toHaveLength(2);
});

it('delivers the e-mail of a window whose first attempt failed', async () => {
  const fixture = await createDeliveredFixture();
  mailer.isAvailable = false;
  await sendMessages(fixture, [0, 60]);
  await runQueuedJobs();

  mailer.isAvailable = true;

  expect(await deliverEmailsTo(fixture.seeker)).toHaveLength(1);
});

it('delivers the e-mail of a window whose worker was killed', async () => {
  const fixture = await createDeliveredFixture();
  await sendMessages(fixture, [0, 60]);
  await sql`
    update graphile_worker._private_jobs set locked_by = 'killed-worker', locked_at = now() - interval '3 minutes'
  `.execute(database);

  await runAllJobs();

  expect(mailer.sentEmails).toMatchObject([{ to: fixture.seeker.email }]);
});
