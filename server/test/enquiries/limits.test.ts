import { describe, expect, it } from 'vitest';

import {
  countStatuses,
  createEnquiryFixture,
  postEnquiry,
  postMessage,
  runConcurrently,
} from '../support/enquiries.js';
import { createTestSpace } from '../support/spaces.js';
import { clock } from '../support/testServer.js';
import { createTestUser } from '../support/users.js';

describe('20 enquiries per user a day', () => {
  /** Returns a function that sends one seeker's enquiry for the plan option at an index. */
  async function createEnquirySender() {
    const seeker = await createTestUser();
    const planOptions = Array.from({ length: 25 }, (_, index) => ({ label: `Desk ${index}` }));
    const space = await createTestSpace({ planOptions });
    return (index) => postEnquiry(seeker, space, { planOptionId: space.planOptions[index].id });
  }

  it('holds under concurrency', async () => {
    const sendEnquiry = await createEnquirySender();

    const responses = await runConcurrently(25, sendEnquiry);

    expect(countStatuses(responses)).toEqual({ 201: 20, 429: 5 });
  });

  it('says when to retry', async () => {
    const sendEnquiry = await createEnquirySender();
    await runConcurrently(20, sendEnquiry);
    clock.advanceTime({ hours: 23 });

    const response = await sendEnquiry(20).expect(429);

    expect(response.body.error.code).toBe('enquiry_limit_reached');
    expect(response.headers['retry-after']).toBe('3600');
  });

  it('accepts an enquiry 24 hours later', async () => {
    const sendEnquiry = await createEnquirySender();
    await runConcurrently(20, sendEnquiry);
    clock.advanceTime({ hours: 24 });

    const response = await sendEnquiry(20);

    expect(response.status).toBe(201);
  });

  it('does not count duplicates', async () => {
    const sendEnquiry = await createEnquirySender();
    await runConcurrently(25, () => sendEnquiry(0));

    const response = await sendEnquiry(1);

    expect(response.status).toBe(201);
  });

  it('answers a retry at the limit', async () => {
    const sendEnquiry = await createEnquirySender();
    await runConcurrently(20, (index) => sendEnquiry(index).set('Idempotency-Key', `key-${index}`));

    const response = await sendEnquiry(19).set('Idempotency-Key', 'key-19');

    expect(response.status).toBe(201);
  });
});

describe('30 messages per user a minute', () => {
  async function createLimitReachedFixture() {
    const fixture = await createEnquiryFixture();
    await runConcurrently(30, (index) =>
      postMessage(fixture.seeker, fixture.enquiry.id).set('Idempotency-Key', `key-${index}`).expect(201),
    );
    return fixture;
  }

  it('holds under concurrency across threads', async () => {
    const seeker = await createTestUser();
    const fixtures = await runConcurrently(2, () => createEnquiryFixture({ seeker }));

    const responses = await runConcurrently(40, (index) =>
      postMessage(seeker, fixtures[index % 2].enquiry.id),
    );

    expect(countStatuses(responses)).toEqual({ 201: 30, 429: 10 });
  });

  it('says when to retry', async () => {
    const { enquiry, seeker } = await createLimitReachedFixture();
    clock.advanceTime({ seconds: 45 });

    const response = await postMessage(seeker, enquiry.id).expect(429);

    expect(response.body.error.code).toBe('message_limit_reached');
    expect(response.headers['retry-after']).toBe('15');
  });

  it('accepts a message a minute later, however many were refused', async () => {
    const { enquiry, seeker } = await createLimitReachedFixture();
    clock.advanceTime({ seconds: 59 });
    await runConcurrently(30, () => postMessage(seeker, enquiry.id).expect(429));
    clock.advanceTime({ seconds: 1 });

    const response = await postMessage(seeker, enquiry.id);

    expect(response.status).toBe(201);
  });

  it('answers a retry at the limit', async () => {
    const { enquiry, seeker } = await createLimitReachedFixture();

    const response = await postMessage(seeker, enquiry.id).set('Idempotency-Key', 'key-29');

    expect(response.status).toBe(201);
  });

  it('does not limit the other side', async () => {
    const { enquiry, operator } = await createLimitReachedFixture();

    const response = await postMessage(operator, enquiry.id);

    expect(response.status).toBe(201);
  });
});
