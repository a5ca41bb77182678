import { describe, expect, it } from 'vitest';

import {
  createClosedFixture,
  createEnquiryFixture,
  createRepliedFixture,
  getEnquiry,
  postClose,
  postDismissReply,
  postMessage,
} from '../support/enquiries.js';
import { runAllJobs, runQueuedJobs } from '../support/jobs.js';
import { clock, mailer } from '../support/testServer.js';

describe('replyDueDate', () => {
  it.each([
    ['Friday', '2027-01-15T23:59:00+05:30', '2027-01-16'],
    ['Saturday, just after midnight in India', '2027-01-16T00:01:00+05:30', '2027-01-18'],
    ['Sunday', '2027-01-17T12:00:00+05:30', '2027-01-18'],
    ['the day before Republic Day', '2027-01-25T12:00:00+05:30', '2027-01-27'],
    ['the day before Independence Day', '2028-08-14T12:00:00+05:30', '2028-08-16'],
    ['the Friday before Gandhi Jayanti', '2027-10-01T12:00:00+05:30', '2027-10-04'],
  ])('is the first business day after %s', async (_description, now, expectedDueDate) => {
    clock.setNow(now);

    const { enquiry } = await createEnquiryFixture({ startDate: expectedDueDate });

    expect(enquiry.replyDueDate).toBe(expectedDueDate);
  });

  it("counts from the seeker's oldest unanswered message", async () => {
    const { enquiry, seeker } = await createEnquiryFixture();
    clock.advanceTime({ days: 2 });

    await postMessage(seeker, enquiry.id, 'Any news?').expect(201);

    expect(await getEnquiry(seeker, enquiry.id)).toMatchObject({ replyDueDate: '2027-01-12' });
  });

  it.each([
    ['a reply', postMessage],
    ['a close', postClose],
  ])('is null after %s', async (_description, sendRequest) => {
    const { enquiry, seeker, operator } = await createEnquiryFixture();

    await sendRequest(operator, enquiry.id);

    expect(await getEnquiry(seeker, enquiry.id)).toMatchObject({ needsReply: false, replyDueDate: null });
  });

  it.each([
    ['replied', createRepliedFixture],
    ['closed', createClosedFixture],
  ])('is set again by a seeker message in a %s enquiry', async (_status, createFixture) => {
    const { enquiry, seeker } = await createFixture();
    clock.advanceTime({ days: 2 });

    await postMessage(seeker, enquiry.id, 'Is the deposit refundable?').expect(201);

    expect(await getEnquiry(seeker, enquiry.id)).toMatchObject({
      needsReply: true,
      replyDueDate: '2027-01-14',
    });
  });

  it.each([
    ['2027-01-12T23:59:59+05:30', false],
    ['2027-01-13T00:00:00+05:30', true],
  ])('of 12 January at %s makes isOverdue %s', async (now, expectedIsOverdue) => {
    const { enquiry, operator } = await createEnquiryFixture();

    clock.setNow(now);

    expect(await getEnquiry(operator, enquiry.id)).toMatchObject({ isOverdue: expectedIsOverdue });
  });
});

describe('POST /enquiries/:id/dismiss-reply', () => {
  it('clears the due date', async () => {
    const { enquiry, seeker, operator } = await createRepliedFixture();
    await postMessage(seeker, enquiry.id, 'Thank you!').expect(201);

    const response = await postDismissReply(operator, enquiry.id).expect(200);

    expect(response.body).toMatchObject({ status: 'replied', needsReply: false, replyDueDate: null });
  });

  it('succeeds when no message waits', async () => {
    const { enquiry, operator } = await createRepliedFixture();

    const response = await postDismissReply(operator, enquiry.id);

    expect(response.status).toBe(200);
  });

  it('is refused before a first reply', async () => {
    const { enquiry, operator } = await createEnquiryFixture();

    const response = await postDismissReply(operator, enquiry.id).expect(409);

    expect(response.body.error.code).toBe('first_reply_required');
  });

  it('answers the seeker with 404', async () => {
    const { enquiry, seeker } = await createRepliedFixture();

    const response = await postDismissReply(seeker, enquiry.id);

    expect(response.status).toBe(404);
  });
});

describe('the overdue reminder', () => {
  /** Returns the number of e-mails that one run of the scheduled jobs at `now` sends to `operator`. */
  async function countRemindersAt(now, operator) {
    await runQueuedJobs();
    mailer.resetState();
    clock.setNow(now);
    await runAllJobs();
    return mailer.sentEmails.filter((email) => email.to === operator.email).length;
  }

  it.each([
    ['2027-01-11T10:00:00+05:30', '2027-01-13T08:59:59+05:30', 0],
    ['2027-01-11T10:00:00+05:30', '2027-01-13T09:00:00+05:30', 1],
    ['2027-01-15T10:00:00+05:30', '2027-01-17T12:00:00+05:30', 0],
    ['2027-01-15T10:00:00+05:30', '2027-01-18T09:00:00+05:30', 1],
  ])('for an enquiry of %s, at %s is sent %i times', async (createdAt, now, expectedCount) => {
    clock.setNow(createdAt);
    const { operator } = await createEnquiryFixture();

    expect(await countRemindersAt(now, operator)).toBe(expectedCount);
  });

  it('is not repeated while the same message waits', async () => {
    const { enquiry, seeker, operator } = await createEnquiryFixture();
    await countRemindersAt('2027-01-13T09:00:00+05:30', operator);
    await postMessage(seeker, enquiry.id, 'Any news?').expect(201);

    expect(await countRemindersAt('2027-01-20T09:00:00+05:30', operator)).toBe(0);
  });

  it('is sent again for a message that follows a reply', async () => {
    const { enquiry, seeker, operator } = await createEnquiryFixture();
    await countRemindersAt('2027-01-13T09:00:00+05:30', operator);
    await postMessage(operator, enquiry.id).expect(201);
    await postMessage(seeker, enquiry.id, 'Is the deposit refundable?').expect(201);

    expect(await countRemindersAt('2027-01-15T09:00:00+05:30', operator)).toBe(1);
  });

  it('is not sent after a reply', async () => {
    const { operator } = await createRepliedFixture();

    expect(await countRemindersAt('2027-01-13T09:00:00+05:30', operator)).toBe(0);
  });

  it('is not sent for an expired enquiry', async () => {
    const { operator } = await createEnquiryFixture();

    expect(await countRemindersAt('2027-01-25T10:00:00+05:30', operator)).toBe(0);
  });
});
