import { describe, expect, it } from 'vitest';

import { expireEnquiriesJob } from '../../src/modules/enquiries/enquiry.jobs.js';
import {
  createClosedFixture,
  createEnquiryFixture,
  getEnquiry,
  listEnquiries,
  listMessages,
  postClose,
  postEnquiry,
  postMessage,
  runConcurrently,
} from '../support/enquiries.js';
import { runAllJobs } from '../support/jobs.js';
import { clock, database, dependencies } from '../support/testServer.js';

describe('the expiry job', () => {
  it('leaves an enquiry sent one second before 14 days', async () => {
    const { enquiry, seeker } = await createEnquiryFixture();

    clock.advanceTime({ days: 14, seconds: -1 });
    await runAllJobs();

    expect(await getEnquiry(seeker, enquiry.id)).toMatchObject({ status: 'sent' });
  });

  it("counts from creation, not from the seeker's last message", async () => {
    const { enquiry, seeker } = await createEnquiryFixture();
    clock.advanceTime({ days: 13 });
    await postMessage(seeker, enquiry.id, 'Any news?').expect(201);

    clock.advanceTime({ days: 1 });
    await runAllJobs();

    expect(await getEnquiry(seeker, enquiry.id)).toMatchObject({ status: 'expired' });
  });

  it('records one expired event when it runs concurrently', async () => {
    const { enquiry, seeker } = await createEnquiryFixture();
    clock.advanceTime({ days: 14 });

    await runConcurrently(5, () => expireEnquiriesJob.run(dependencies));

    expect(await listMessages(seeker, enquiry.id)).toMatchObject([
      { sequence: 2, kind: 'expired', senderRole: null },
      { sequence: 1, kind: 'message' },
    ]);
  });

  it('dates the event 14 days after creation when it runs late', async () => {
    const { enquiry, seeker } = await createEnquiryFixture();

    clock.advanceTime({ days: 20 });
    await runAllJobs();

    const [lastEntry] = await listMessages(seeker, enquiry.id);
    expect(lastEntry).toMatchObject({ kind: 'expired', createdAt: '2027-01-25T04:30:00.000Z' });
  });

  it('stores every due expiry in one run', async () => {
    await runConcurrently(3, () => createEnquiryFixture());
    clock.advanceTime({ days: 14 });

    await expireEnquiriesJob.run(dependencies);

    const rows = await database.selectFrom('enquiries').select('status').execute();
    expect(rows.map((row) => row.status)).toEqual(['expired', 'expired', 'expired']);
  });
});

describe('a 14-day-old enquiry before the expiry job runs', () => {
  async function createExpiryDueFixture() {
    const fixture = await createEnquiryFixture();
    clock.advanceTime({ days: 14 });
    return fixture;
  }

  it('reads as expired', async () => {
    const { enquiry, seeker } = await createExpiryDueFixture();

    expect(await getEnquiry(seeker, enquiry.id)).toMatchObject({
      status: 'expired',
      needsReply: false,
      replyDueDate: null,
      isOverdue: false,
    });
  });

  it.each([
    [{ status: 'expired' }, 1],
    [{ status: 'sent' }, 0],
    [{ needsReply: true }, 0],
  ])('appears under filter %j %i times', async (filter, expectedCount) => {
    const { operator } = await createExpiryDueFixture();

    expect(await listEnquiries(operator, { role: 'operator', ...filter })).toHaveLength(expectedCount);
  });

  it.each([
    ['a reply', postMessage],
    ['a close', postClose],
  ])('refuses %s', async (_description, sendRequest) => {
    const { enquiry, operator } = await createExpiryDueFixture();

    const response = await sendRequest(operator, enquiry.id).expect(409);

    expect(response.body.error.code).toBe('enquiry_expired');
  });

  it('does not block a new enquiry for its option', async () => {
    const { seeker, space } = await createExpiryDueFixture();

    const response = await postEnquiry(seeker, space);

    expect(response.status).toBe(201);
  });

  it('does not block reopening an older enquiry for its option', async () => {
    const { enquiry: closedEnquiry, seeker, space } = await createClosedFixture();
    await postEnquiry(seeker, space).expect(201);
    clock.advanceTime({ days: 14 });

    const response = await postMessage(seeker, closedEnquiry.id);

    expect(response.status).toBe(201);
  });
});
