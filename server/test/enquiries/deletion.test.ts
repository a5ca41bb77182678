import { describe, expect, it } from 'vitest';

import {
  createEnquiryFixture,
  createExpiredFixture,
  createRepliedFixture,
  getEnquiry,
  listMessages,
  postClose,
  postEnquiry,
  postMessage,
  runConcurrently,
  updateSpace,
} from '../support/enquiries.js';
import { createTestOperator, createTestUser } from '../support/users.js';

function deleteAccount(user) {
  return user.api.delete('/me').expect(204);
}

describe("after a seeker's account is deleted", () => {
  it.each([
    ['sent', 'closed', createEnquiryFixture],
    ['replied', 'closed', createRepliedFixture],
    ['expired', 'expired', createExpiredFixture],
  ])('a %s enquiry is %s', async (_status, expectedStatus, createFixture) => {
    const { enquiry, seeker, operator } = await createFixture();

    await deleteAccount(seeker);

    expect(await getEnquiry(operator, enquiry.id)).toMatchObject({
      status: expectedStatus,
      needsReply: false,
    });
  });

  it('the operator sees an anonymous enquiry', async () => {
    const { enquiry, seeker, operator } = await createEnquiryFixture();

    await deleteAccount(seeker);

    expect(await getEnquiry(operator, enquiry.id)).toMatchObject({
      isSeekerDeleted: true,
      seekerId: null,
      contactName: 'Deleted user',
      contactPhone: null,
      message: '',
      lastMessage: { body: '' },
    });
  });

  it("the thread keeps only the operator's text", async () => {
    const { enquiry, seeker, operator } = await createRepliedFixture();
    await postClose(seeker, enquiry.id, 'Call me on 98765 43210').expect(200);

    await deleteAccount(seeker);

    const entries = await listMessages(operator, enquiry.id);
    expect(entries.map((entry) => entry.body)).toEqual(['', 'Available from 1 February.', '']);
  });

  it("another seeker's enquiry is unchanged", async () => {
    const { enquiry, seeker, space } = await createEnquiryFixture();
    const deletedSeeker = await createTestUser();
    await postEnquiry(deletedSeeker, space).expect(201);

    await deleteAccount(deletedSeeker);

    expect(await getEnquiry(seeker, enquiry.id)).toEqual(enquiry);
  });

  it('no text remains of messages sent during the deletion', async () => {
    const { enquiry, seeker, operator } = await createEnquiryFixture();

    await Promise.all([deleteAccount(seeker), runConcurrently(10, () => postMessage(seeker, enquiry.id))]);

    const entries = await listMessages(operator, enquiry.id);
    expect(entries.filter((entry) => entry.body !== '')).toEqual([]);
  });
});

describe("after an operator's account is deleted", () => {
  it('the seeker keeps the thread', async () => {
    const { enquiry, seeker, operator } = await createRepliedFixture();

    await deleteAccount(operator);

    const entries = await listMessages(seeker, enquiry.id);
    expect(entries.map((entry) => entry.body)).toEqual([
      'Available from 1 February.',
      'Can the six desks be together?',
    ]);
  });

  it("the seeker's next message reaches the space's next operator", async () => {
    const { enquiry, seeker, operator, space } = await createRepliedFixture();
    await deleteAccount(operator);
    await postMessage(seeker, enquiry.id, 'Is anyone there?').expect(201);
    const newOperator = await createTestOperator();

    await updateSpace(space, { operatorId: newOperator.id });

    expect(await getEnquiry(newOperator, enquiry.id)).toMatchObject({
      lastMessage: { body: 'Is anyone there?' },
    });
  });
});
