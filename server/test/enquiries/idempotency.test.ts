import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';

import {
  createEnquiryFixture,
  listEnquiries,
  listMessages,
  postClose,
  postEnquiry,
  postMessage,
} from '../support/enquiries.js';
import { runQueuedJobs } from '../support/jobs.js';
import { createTestSpace } from '../support/spaces.js';
import { baseUrl, clock, mailer } from '../support/testServer.js';
import { createTestOperator, createTestUser } from '../support/users.js';

const KEY_HEADER = { 'Idempotency-Key': 'first-attempt' };

/** Returns `user` behind a proxy that delivers each request, then drops the connection at the response. */
async function connectThroughLossyProxy(user) {
  const proxy = createServer((clientSocket) => {
    const serverSocket = connect(Number(new URL(baseUrl).port), '127.0.0.1');
    clientSocket.pipe(serverSocket).once('data', () => {
      clientSocket.destroy();
      serverSocket.destroy();
    });
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());
  const api = supertest
    .agent(`http://127.0.0.1:${proxy.address().port}`)
    .auth(user.token, { type: 'bearer' });
  return { ...user, api };
}

async function countEmails(user) {
  await runQueuedJobs();
  return mailer.sentEmails.filter((email) => email.to === user.email).length;
}

describe('an enquiry retried after its response was dropped', () => {
  async function dropEnquiryResponse(overrides) {
    const seeker = await createTestUser();
    const operator = await createTestOperator();
    const space = await createTestSpace({ operatorId: operator.id });
    const request = postEnquiry(await connectThroughLossyProxy(seeker), space, overrides).set(KEY_HEADER);
    await expect(request).rejects.toThrow('socket hang up');
    return { seeker, operator, space };
  }

  it('returns the only enquiry', async () => {
    const { seeker, space } = await dropEnquiryResponse();

    const response = await postEnquiry(seeker, space).set(KEY_HEADER).expect(201);

    expect(await listEnquiries(seeker)).toEqual([response.body]);
  });

  it('notifies the operator once', async () => {
    const { seeker, operator, space } = await dropEnquiryResponse();

    await postEnquiry(seeker, space).set(KEY_HEADER).expect(201);

    expect(await countEmails(operator)).toBe(1);
  });

  it('succeeds although its start date has passed', async () => {
    const { seeker, space } = await dropEnquiryResponse({ startDate: '2027-01-11' });
    clock.advanceTime({ days: 1 });

    const response = await postEnquiry(seeker, space, { startDate: '2027-01-11' }).set(KEY_HEADER);

    expect(response.status).toBe(201);
  });
});

describe('a message retried after its response was dropped', () => {
  async function dropReplyResponse() {
    const fixture = await createEnquiryFixture();
    const request = postMessage(await connectThroughLossyProxy(fixture.operator), fixture.enquiry.id);
    await expect(request.set(KEY_HEADER)).rejects.toThrow('socket hang up');
    return fixture;
  }

  it('returns the only reply', async () => {
    const { enquiry, operator } = await dropReplyResponse();

    const response = await postMessage(operator, enquiry.id).set(KEY_HEADER).expect(201);

    expect(await listMessages(operator, enquiry.id)).toMatchObject([response.body, { sequence: 1 }]);
  });

  it('notifies the seeker once', async () => {
    const { enquiry, seeker, operator } = await dropReplyResponse();
    // Within 10 minutes, the e-mail window would hide a second notification.
    clock.advanceTime({ minutes: 11 });

    await postMessage(operator, enquiry.id).set(KEY_HEADER).expect(201);

    expect(await countEmails(seeker)).toBe(1);
  });

  it('succeeds although the enquiry has been closed', async () => {
    const { enquiry, seeker, operator } = await dropReplyResponse();
    await postClose(seeker, enquiry.id).expect(200);

    const response = await postMessage(operator, enquiry.id).set(KEY_HEADER).expect(201);

    expect(response.body.sequence).toBe(2);
  });
});

describe('an idempotency key', () => {
  it('of an enquiry is scoped to its user', async () => {
    const space = await createTestSpace();
    await postEnquiry(await createTestUser(), space)
      .set(KEY_HEADER)
      .expect(201);
    const otherSeeker = await createTestUser();

    const response = await postEnquiry(otherSeeker, space).set(KEY_HEADER).expect(201);

    expect(response.body.seekerId).toBe(otherSeeker.id);
  });

  it('of a message is scoped to its user', async () => {
    const { enquiry, seeker, operator } = await createEnquiryFixture();
    await postMessage(operator, enquiry.id).set(KEY_HEADER).expect(201);

    const response = await postMessage(seeker, enquiry.id).set(KEY_HEADER).expect(201);

    expect(response.body).toMatchObject({ sequence: 3, senderRole: 'seeker' });
  });

  it('is rejected when reused for another plan option', async () => {
    const seeker = await createTestUser();
    await postEnquiry(seeker, await createTestSpace())
      .set(KEY_HEADER)
      .expect(201);

    const response = await postEnquiry(seeker, await createTestSpace()).set(KEY_HEADER);

    expect(response.body.error.fieldErrors).toHaveProperty('idempotency-key');
  });

  it('is rejected when reused in another thread', async () => {
    const { enquiry, seeker } = await createEnquiryFixture();
    const { enquiry: otherEnquiry } = await createEnquiryFixture({ seeker });
    await postMessage(seeker, enquiry.id).set(KEY_HEADER).expect(201);

    const response = await postMessage(seeker, otherEnquiry.id).set(KEY_HEADER);

    expect(response.body.error.fieldErrors).toHaveProperty('idempotency-key');
  });

  it.each([
    ['operator', 'first-attempt'],
    ['seeker', null],
  ])('of a reply is listed to the %s as %j', async (role, expectedKey) => {
    const fixture = await createEnquiryFixture();
    await postMessage(fixture.operator, fixture.enquiry.id).set(KEY_HEADER).expect(201);

    const [reply] = await listMessages(fixture[role], fixture.enquiry.id);

    expect(reply.idempotencyKey).toBe(expectedKey);
  });
});
