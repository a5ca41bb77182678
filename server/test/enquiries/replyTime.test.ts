import { describe, expect, it } from 'vitest';

import { postEnquiry, postMessage } from '../support/enquiries.js';
import { runQueuedJobs } from '../support/jobs.js';
import { createTestSpace } from '../support/spaces.js';
import { clock, guest } from '../support/testServer.js';
import { createTestOperator, createTestUser } from '../support/users.js';

/** Answers one new enquiry after each of `replyHours`. Returns the space's medianReplyHours. */
async function measureMedianAfterReplies(replyHours) {
  const operator = await createTestOperator();
  const space = await createTestSpace({ operatorId: operator.id });
  for (const hours of replyHours) {
    const { body: enquiry } = await postEnquiry(await createTestUser(), space).expect(201);
    clock.advanceTime({ hours });
    await postMessage(operator, enquiry.id).expect(201);
  }
  await runQueuedJobs();
  const response = await guest.get(`/spaces/${space.id}`).expect(200);
  return response.body.medianReplyHours;
}

describe('medianReplyHours', () => {
  it.each([
    [[1, 2, 3, 4], null],
    [[1, 40, 3, 2, 5], 3],
    [[1, 40, 3, 2, 5, 4], 3.5],
  ])('after first replies in %j hours is %s', async (replyHours, expectedMedian) => {
    expect(await measureMedianAfterReplies(replyHours)).toBe(expectedMedian);
  });

  it('covers only the last 50 first replies', async () => {
    const replyHours = [...Array(26).fill(3), ...Array(25).fill(1)];

    expect(await measureMedianAfterReplies(replyHours)).toBe(2);
  });
});
