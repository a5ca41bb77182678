import { describe, expect, it } from 'vitest';

import {
  createClosedFixture,
  createEnquiryFixture,
  createRepliedFixture,
  getEnquiry,
  listMessages,
  postClose,
  postEnquiry,
  postMessage,
  updateSpace,
} from '../support/enquiries.js';

describe('closing', () => {
  it.each(['seeker', 'operator'])("records the %s's close with its reason", async (role) => {
    const fixture = await createEnquiryFixture();

    await postClose(fixture[role], fixture.enquiry.id, 'Plans changed').expect(200);

    const [lastEntry] = await listMessages(fixture.seeker, fixture.enquiry.id);
    expect(lastEntry).toMatchObject({ sequence: 2, kind: 'closed', senderRole: role, body: 'Plans changed' });
  });

  it('accepts a request without a body', async () => {
    const { enquiry, seeker } = await createEnquiryFixture();

    const response = await seeker.api.post(`/enquiries/${enquiry.id}/close`).expect(200);

    expect(response.body.status).toBe('closed');
  });

  it('adds no event for a second close', async () => {
    const { enquiry, seeker } = await createClosedFixture();

    const response = await postClose(seeker, enquiry.id).expect(200);

    expect(response.body.lastSequence).toBe(3);
  });

  it('keeps the last text message as lastMessage', async () => {
    const { enquiry, operator } = await createRepliedFixture();

    const response = await postClose(operator, enquiry.id, 'Fully booked').expect(200);

    expect(response.body.lastMessage).toEqual({ senderRole: 'operator', body: 'Available from 1 February.' });
  });

  it('rejects a reason over 500 characters', async () => {
    const { enquiry, seeker } = await createEnquiryFixture();

    const response = await postClose(seeker, enquiry.id, 'a'.repeat(501)).expect(400);

    expect(response.body.error.fieldErrors).toHaveProperty('reason');
  });
});

describe('reopening', () => {
  it('records a reopened event before the message', async () => {
    const { enquiry, seeker } = await createClosedFixture();

    await postMessage(seeker, enquiry.id, 'Is it still free?').expect(201);

    const entries = await listMessages(seeker, enquiry.id);
    expect(entries.slice(0, 3)).toMatchObject([
      { sequence: 5, kind: 'message', senderRole: 'seeker', body: 'Is it still free?' },
      { sequence: 4, kind: 'reopened', senderRole: 'seeker' },
      { sequence: 3, kind: 'closed', senderRole: 'operator' },
    ]);
  });

  it('is refused as a duplicate while another enquiry for the option is open', async () => {
    const { enquiry, seeker, space } = await createClosedFixture();
    const { body: openEnquiry } = await postEnquiry(seeker, space).expect(201);

    const response = await postMessage(seeker, enquiry.id).expect(409);

    expect(response.body.error).toMatchObject({ code: 'duplicate_enquiry', enquiryId: openEnquiry.id });
  });

  it('is refused at a paused space', async () => {
    const { enquiry, seeker, space } = await createClosedFixture();
    await updateSpace(space, { status: 'paused' });

    const response = await postMessage(seeker, enquiry.id).expect(409);

    expect(response.body.error.code).toBe('space_unavailable');
  });

  it('does not count as a first reply', async () => {
    const { enquiry, seeker } = await createEnquiryFixture();
    await postClose(seeker, enquiry.id).expect(200);

    await postMessage(seeker, enquiry.id).expect(201);

    expect(await getEnquiry(seeker, enquiry.id)).toMatchObject({ status: 'replied', firstReplyAt: null });
  });
});
