import { describe, expect, it } from 'vitest';

import {
  createClosedFixture,
  createEnquiryFixture,
  createRepliedFixture,
  postClose,
  postDismissReply,
  postEnquiry,
  postMessage,
  postRead,
} from '../support/enquiries.js';
import { runAllJobs } from '../support/jobs.js';
import { connectSocket } from '../support/sockets.js';
import { clock, pool } from '../support/testServer.js';
import { createTestUser } from '../support/users.js';

const LISTEN_CONNECTION_COUNT = 1;

async function expireEnquiries() {
  clock.advanceTime({ days: 14 });
  await runAllJobs();
}

async function createAwaitingReplyFixture() {
  const fixture = await createRepliedFixture();
  await postMessage(fixture.seeker, fixture.enquiry.id).set('Idempotency-Key', 'key').expect(201);
  return fixture;
}

/** An event is delivered after its NOTIFY statement, which can finish later than the HTTP response. */
async function waitForPendingEvents() {
  const countBusyConnections = () => pool.totalCount - pool.idleCount + pool.waitingCount;
  await expect.poll(countBusyConnections, { interval: 5 }).toBe(LISTEN_CONNECTION_COUNT);
}

/** Returns the ids in the enquiry:changed events that `user` receives from `runAction`. */
async function collectChangedIds(user, runAction) {
  await waitForPendingEvents();
  const { events } = await connectSocket(user);
  const listChangedIds = () =>
    events.filter(({ name }) => name === 'enquiry:changed').map(({ payload }) => payload.enquiryId);
  await runAction();
  await waitForPendingEvents();

  // A socket delivers in order, so the event of a later enquiry marks the end of the action's events.
  const { enquiry: sentinelEnquiry } = await createEnquiryFixture({ seeker: user });
  await expect.poll(listChangedIds).toContain(sentinelEnquiry.id);
  return listChangedIds().slice(0, -1);
}

describe.each([
  ['a message', createEnquiryFixture, ({ enquiry, operator }) => postMessage(operator, enquiry.id)],
  ['a read', createEnquiryFixture, ({ enquiry, operator }) => postRead(operator, enquiry.id, 1)],
  ['a close', createEnquiryFixture, ({ enquiry, seeker }) => postClose(seeker, enquiry.id)],
  ['a reopen', createClosedFixture, ({ enquiry, seeker }) => postMessage(seeker, enquiry.id)],
  [
    'a dismissal',
    createAwaitingReplyFixture,
    ({ enquiry, operator }) => postDismissReply(operator, enquiry.id),
  ],
  ['an expiry', createEnquiryFixture, expireEnquiries],
])('enquiry:changed after %s', (_description, createFixture, runAction) => {
  it.each(['seeker', 'operator'])('reaches the %s once', async (role) => {
    const fixture = await createFixture();

    expect(await collectChangedIds(fixture[role], () => runAction(fixture))).toEqual([fixture.enquiry.id]);
  });

  it.each(['seeker', 'operator'])('does not reach another %s', async (role) => {
    const fixture = await createFixture();
    const otherFixture = await createRepliedFixture();

    expect(await collectChangedIds(otherFixture[role], () => runAction(fixture))).toEqual([]);
  });
});

describe('the message in enquiry:changed', () => {
  async function receiveMessageEvent() {
    const { enquiry, seeker, operator } = await createEnquiryFixture();
    await waitForPendingEvents();
    const { events } = await connectSocket(seeker);
    await postMessage(operator, enquiry.id, 'Two slots.').set('Idempotency-Key', 'key').expect(201);
    await expect.poll(() => events).not.toEqual([]);
    return events[0].payload;
  }

  it('is the new thread entry', async () => {
    const { message } = await receiveMessageEvent();

    expect(message).toMatchObject({ sequence: 2, senderRole: 'operator', body: 'Two slots.' });
  });

  it("omits the sender's idempotency key", async () => {
    const { message } = await receiveMessageEvent();

    expect(message.idempotencyKey).toBeNull();
  });
});

describe('enquiry:changed', () => {
  it.each([
    ['operator', 1],
    ['seeker', 0],
  ])("for another seeker's new enquiry reaches the space's %s %i times", async (role, expectedCount) => {
    const fixture = await createEnquiryFixture();
    const otherSeeker = await createTestUser();

    const changedIds = await collectChangedIds(fixture[role], () => postEnquiry(otherSeeker, fixture.space));

    expect(changedIds).toHaveLength(expectedCount);
  });

  it("reaches the operator after the seeker's account is deleted", async () => {
    const { enquiry, seeker, operator } = await createEnquiryFixture();

    expect(await collectChangedIds(operator, () => seeker.api.delete('/me'))).toEqual([enquiry.id]);
  });

  it('is not emitted for a read that does not move the cursor', async () => {
    const { enquiry, seeker, operator } = await createEnquiryFixture();

    expect(await collectChangedIds(operator, () => postRead(seeker, enquiry.id, 5).expect(204))).toEqual([]);
  });

  it('is not emitted for a retried message', async () => {
    const { enquiry, seeker, operator } = await createAwaitingReplyFixture();
    const retryMessage = () => postMessage(seeker, enquiry.id).set('Idempotency-Key', 'key').expect(201);

    expect(await collectChangedIds(operator, retryMessage)).toEqual([]);
  });
});
