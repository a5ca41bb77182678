import { describe, expect, it } from 'vitest';

import { expireEnquiriesJob } from '../../src/modules/enquiries/enquiry.jobs.js';
import {
  countStatuses,
  createClosedFixture,
  createEnquiryFixture,
  listEnquiries,
  listMessages,
  postClose,
  postEnquiry,
  postMessage,
  runConcurrently,
  updateSpace,
} from '../support/enquiries.js';
import { FakeClock } from '../support/fakes.js';
import { createTestSpace } from '../support/spaces.js';
import { clock, dependencies } from '../support/testServer.js';
import { createTestOperator, createTestUser } from '../support/users.js';

const RACE_COUNT = 10;

/** Oldest first, joined with spaces. */
async function describeEntryKinds(user, enquiryId) {
  const entries = await listMessages(user, enquiryId);
  return entries
    .map((entry) => entry.kind)
    .reverse()
    .join(' ');
}

describe('50 concurrent submits', () => {
  it.each([
    ['the same key', () => ({ 'Idempotency-Key': 'key' }), { 201: 50 }],
    ['different keys', (index) => ({ 'Idempotency-Key': `key-${index}` }), { 201: 1, 409: 49 }],
    ['no key', () => ({}), { 201: 1, 409: 49 }],
  ])('with %s make one enquiry', async (_description, buildHeaders, expectedCounts) => {
    const seeker = await createTestUser();
    const space = await createTestSpace();

    const responses = await runConcurrently(50, (index) =>
      postEnquiry(seeker, space).set(buildHeaders(index)),
    );

    const returnedIds = new Set(responses.map(({ body }) => body.id ?? body.error.enquiryId));
    expect(countStatuses(responses)).toEqual(expectedCounts);
    expect(returnedIds.size).toBe(1);
    expect(await listEnquiries(seeker)).toHaveLength(1);
  });
});

describe('concurrent messages', () => {
  it('from both sides get consecutive sequences', async () => {
    const { enquiry, seeker, operator } = await createEnquiryFixture();

    const responses = await runConcurrently(10, (index) =>
      postMessage(index % 2 ? seeker : operator, enquiry.id),
    );

    const sequences = responses.map(({ body }) => body.sequence).sort((left, right) => left - right);
    expect(sequences).toEqual([2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
  });

  it('with the same key make one message', async () => {
    const { enquiry, operator } = await createEnquiryFixture();

    await runConcurrently(50, () =>
      postMessage(operator, enquiry.id).set('Idempotency-Key', 'key').expect(201),
    );

    expect(await describeEntryKinds(operator, enquiry.id)).toBe('message message');
  });
});

describe('races', () => {
  it('never puts a reply after a close', async () => {
    const threads = await runConcurrently(RACE_COUNT, async () => {
      const { enquiry, seeker, operator } = await createEnquiryFixture();
      await Promise.all([postMessage(operator, enquiry.id), postClose(seeker, enquiry.id).expect(200)]);
      return describeEntryKinds(seeker, enquiry.id);
    });

    for (const thread of threads) expect(thread).toBeOneOf(['message closed', 'message message closed']);
  });

  it('records one close when both sides close', async () => {
    const { enquiry, seeker, operator } = await createEnquiryFixture();

    await runConcurrently(RACE_COUNT, (index) =>
      postClose(index % 2 ? seeker : operator, enquiry.id).expect(200),
    );

    expect(await describeEntryKinds(seeker, enquiry.id)).toBe('message closed');
  });

  it('accepts either a reopen or a new enquiry for the same option', async () => {
    const outcomes = await runConcurrently(RACE_COUNT, async () => {
      const { enquiry, seeker, space } = await createClosedFixture();
      return countStatuses(await Promise.all([postMessage(seeker, enquiry.id), postEnquiry(seeker, space)]));
    });

    expect(outcomes).toEqual(Array(RACE_COUNT).fill({ 201: 1, 409: 1 }));
  });

  it('accepts either a last-second reply or the expiry', async () => {
    const fixtures = await runConcurrently(RACE_COUNT, () => createEnquiryFixture());
    const workerClock = new FakeClock();
    workerClock.advanceTime({ days: 14 });
    clock.advanceTime({ days: 14, seconds: -1 });

    await Promise.all([
      ...fixtures.map(({ enquiry, operator }) => postMessage(operator, enquiry.id)),
      expireEnquiriesJob.run({ ...dependencies, clock: workerClock }),
    ]);

    for (const { enquiry, seeker } of fixtures) {
      expect(await describeEntryKinds(seeker, enquiry.id)).toBeOneOf(['message message', 'message expired']);
    }
  });

  it('gives the new operator every enquiry sent during a reassignment', async () => {
    const space = await createTestSpace();
    const newOperator = await createTestOperator();
    const seekers = await runConcurrently(20, () => createTestUser());
    const submissions = seekers.map((seeker) => postEnquiry(seeker, space).expect(201));

    await Promise.race(submissions);
    await updateSpace(space, { operatorId: newOperator.id });
    await Promise.all(submissions);

    expect(await listEnquiries(newOperator, { role: 'operator' })).toHaveLength(20);
  });
});
