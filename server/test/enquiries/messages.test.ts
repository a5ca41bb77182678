import { describe, expect, it } from 'vitest';

import {
  createEnquiryFixture,
  createRepliedFixture,
  getEnquiry,
  postMessage,
  postRead,
  updateSpace,
} from '../support/enquiries.js';
import { clock } from '../support/testServer.js';

describe('POST /enquiries/:id/messages', () => {
  it('returns the new message', async () => {
    const { enquiry, operator } = await createEnquiryFixture();

    const response = await postMessage(operator, enquiry.id, ' Yes, <b>₹8,500</b> 👍\nVisit today. ').expect(
      201,
    );

    expect(response.body).toEqual({
      id: expect.any(String),
      enquiryId: enquiry.id,
      sequence: 2,
      kind: 'message',
      senderRole: 'operator',
      body: 'Yes, <b>₹8,500</b> 👍\nVisit today.',
      idempotencyKey: null,
      createdAt: '2027-01-11T04:30:00.000Z',
    });
  });

  it.each([
    ['a blank body', ' \n ', 400],
    ['2,000 characters', 'a'.repeat(2000), 201],
    ['2,001 characters', 'a'.repeat(2001), 400],
  ])('checks the length of %s', async (_description, body, expectedStatus) => {
    const { enquiry, seeker } = await createEnquiryFixture();

    const response = await postMessage(seeker, enquiry.id, body);

    expect(response.status).toBe(expectedStatus);
  });

  it("keeps firstReplyAt at the operator's first message", async () => {
    const { enquiry, seeker, operator } = await createRepliedFixture();
    clock.advanceTime({ hours: 2 });

    await postMessage(operator, enquiry.id).expect(201);

    expect(await getEnquiry(seeker, enquiry.id)).toMatchObject({ firstReplyAt: '2027-01-11T04:30:00.000Z' });
  });

  it.each(['seeker', 'operator'])('lets the %s write in an open thread of a paused space', async (role) => {
    const fixture = await createEnquiryFixture();
    await updateSpace(fixture.space, { status: 'paused' });

    const response = await postMessage(fixture[role], fixture.enquiry.id);

    expect(response.status).toBe(201);
  });
});

describe('GET /enquiries/:id/messages', () => {
  it('continues below the cursor although a message arrived between pages', async () => {
    const { enquiry, seeker, operator } = await createRepliedFixture();
    const path = `/enquiries/${enquiry.id}/messages`;
    const { body: firstPage } = await seeker.api.get(path).query({ limit: 1 });
    await postMessage(operator, enquiry.id).expect(201);

    const { body: secondPage } = await seeker.api.get(path).query({ limit: 1, cursor: firstPage.nextCursor });

    expect([firstPage, secondPage]).toMatchObject([
      { items: [{ sequence: 2 }] },
      { items: [{ sequence: 1 }], nextCursor: null },
    ]);
  });

  it('rejects a malformed cursor', async () => {
    const { enquiry, seeker } = await createEnquiryFixture();

    const response = await seeker.api.get(`/enquiries/${enquiry.id}/messages?cursor=abc`).expect(400);

    expect(response.body.error.fieldErrors).toHaveProperty('cursor');
  });
});

describe('read cursors', () => {
  async function createUnreadFixture() {
    const fixture = await createRepliedFixture();
    await postMessage(fixture.operator, fixture.enquiry.id, 'Parking is included.').expect(201);
    return fixture;
  }

  it('counts an enquiry without a message as unread for the operator', async () => {
    const { enquiry, operator } = await createEnquiryFixture({ message: undefined });

    expect(await getEnquiry(operator, enquiry.id)).toMatchObject({ unreadCount: 1 });
  });

  it("counts the other side's new messages", async () => {
    const { enquiry, seeker } = await createUnreadFixture();

    expect(await getEnquiry(seeker, enquiry.id)).toMatchObject({ readSequence: 1, unreadCount: 2 });
  });

  it("moves the sender's cursor to the message", async () => {
    const { enquiry, operator } = await createUnreadFixture();

    expect(await getEnquiry(operator, enquiry.id)).toMatchObject({ readSequence: 3, unreadCount: 0 });
  });

  it.each([
    ['moves to the given sequence', 2, { readSequence: 2, unreadCount: 1 }],
    ['stops at the last sequence', Number.MAX_SAFE_INTEGER, { readSequence: 3, unreadCount: 0 }],
    ['never moves backwards', 0, { readSequence: 1, unreadCount: 2 }],
  ])('%s', async (_description, sequence, expectedCursor) => {
    const { enquiry, seeker } = await createUnreadFixture();

    await postRead(seeker, enquiry.id, sequence).expect(204);

    expect(await getEnquiry(seeker, enquiry.id)).toMatchObject(expectedCursor);
  });

  it('shows a cursor to the other side', async () => {
    const { enquiry, seeker, operator } = await createEnquiryFixture();

    await postRead(operator, enquiry.id, 1).expect(204);

    expect(await getEnquiry(seeker, enquiry.id)).toMatchObject({ counterpartReadSequence: 1 });
  });
});
