import { describe, expect, it } from 'vitest';

import {
  createClosedFixture,
  createEnquiryFixture,
  createExpiredFixture,
  createRepliedFixture,
  getEnquiry,
  listMessages,
  postEnquiry,
} from '../support/enquiries.js';
import { createTestSpace } from '../support/spaces.js';
import { database } from '../support/testServer.js';
import { createTestUser } from '../support/users.js';

describe('POST /enquiries', () => {
  it('returns the new enquiry', async () => {
    const seeker = await createTestUser();
    const space = await createTestSpace();

    const response = await postEnquiry(seeker, space).expect(201);

    expect(response.body).toEqual({
      id: expect.any(String),
      viewerRole: 'seeker',
      seekerId: seeker.id,
      isSeekerDeleted: false,
      spaceId: space.id,
      space: {
        id: space.id,
        name: 'Banyan Works',
        cardPhotoUrl: '/photos/banyan-card.webp',
        locality: 'Indiranagar',
        cityId: 'bengaluru',
        cityName: 'Bengaluru',
        type: 'coworking',
        status: 'live',
        medianReplyHours: null,
      },
      planOptionId: space.planOptions[0].id,
      planOption: { label: 'Dedicated desk', seats: 1, priceInr: 8500, gstIncluded: false },
      plan: 'monthly',
      teamSize: 6,
      startDate: '2027-02-01',
      duration: 3,
      estimatedTotalInr: 180_540,
      message: 'Can the six desks be together?',
      contactName: 'Meera Nair',
      contactPhone: '+919876543210',
      status: 'sent',
      createdAt: '2027-01-11T04:30:00.000Z',
      firstReplyAt: null,
      lastActivityAt: '2027-01-11T04:30:00.000Z',
      lastMessage: { senderRole: 'seeker', body: 'Can the six desks be together?' },
      lastSequence: 1,
      readSequence: 1,
      counterpartReadSequence: 0,
      unreadCount: 0,
      needsReply: true,
      replyDueDate: '2027-01-12',
      isOverdue: false,
      allowedActions: {
        canSend: true,
        canClose: true,
        canDismissReply: false,
        canReview: false,
        canEnquireAgain: false,
      },
    });
  });

  it("makes the message the thread's first entry", async () => {
    const { enquiry, operator } = await createEnquiryFixture({ message: ' Is parking included? ' });

    expect(await listMessages(operator, enquiry.id)).toMatchObject([
      { sequence: 1, kind: 'message', senderRole: 'seeker', body: 'Is parking included?' },
    ]);
  });

  it.each([undefined, '', ' \n '])(
    'starts the thread with a created event for message %j',
    async (message) => {
      const { enquiry, operator } = await createEnquiryFixture({ message });

      expect(await listMessages(operator, enquiry.id)).toMatchObject([
        { sequence: 1, kind: 'created', body: '' },
      ]);
    },
  );

  it.each([
    ['a price that includes GST', { planOptions: [{ gstIncluded: true }] }, 153_000],
    ['an office that seats the team', { planOptions: [{ seats: 8, priceInr: 60_000 }] }, 212_400],
    ['an office smaller than the team', { planOptions: [{ seats: 4, priceInr: 30_000 }] }, null],
    ['a virtual office', { type: 'virtual_office', planOptions: [{ priceInr: 1000 }] }, 3540],
  ])('estimates the total for %s', async (_description, space, expectedTotalInr) => {
    const { enquiry } = await createEnquiryFixture({ space, teamSize: 6, duration: 3 });

    expect(enquiry.estimatedTotalInr).toBe(expectedTotalInr);
  });

  it('stores an estimate beyond the 32-bit range', async () => {
    const space = { capacityMax: 500, planOptions: [{ priceInr: 100_000 }] };

    const { enquiry } = await createEnquiryFixture({ space, teamSize: 500, duration: 60 });

    expect(enquiry.estimatedTotalInr).toBe(3_540_000_000);
  });

  it('keeps the option snapshot after the option changes', async () => {
    const { enquiry, seeker } = await createEnquiryFixture();

    await database.updateTable('planOptions').set({ label: 'Premium desk', priceInr: 12_000 }).execute();

    expect(await getEnquiry(seeker, enquiry.id)).toMatchObject({
      planOption: { label: 'Dedicated desk', priceInr: 8500 },
      estimatedTotalInr: 180_540,
    });
  });

  it.each([
    [
      { name: '', phone: null },
      { name: 'Kabir Shah', phone: '+919811111111' },
    ],
    [
      { name: 'Dev Patel', phone: null },
      { name: 'Dev Patel', phone: '+919811111111' },
    ],
    [
      { name: '', phone: '+919822222222' },
      { name: 'Kabir Shah', phone: '+919822222222' },
    ],
  ])('fills only the empty fields of profile %j', async (profile, expectedProfile) => {
    const seeker = await createTestUser(profile);

    await createEnquiryFixture({ seeker, contactName: 'Kabir Shah', contactPhone: '9811111111' });

    const response = await seeker.api.get('/me');
    expect(response.body).toMatchObject(expectedProfile);
  });
});

describe('one open enquiry per seeker and plan option', () => {
  it.each([
    ['sent', createEnquiryFixture],
    ['replied', createRepliedFixture],
  ])('answers a duplicate of a %s enquiry with its id', async (_status, createFixture) => {
    const { enquiry, seeker, space } = await createFixture();

    const response = await postEnquiry(seeker, space).expect(409);

    expect(response.body.error).toMatchObject({ code: 'duplicate_enquiry', enquiryId: enquiry.id });
  });

  it.each([
    ['closed', createClosedFixture],
    ['expired', createExpiredFixture],
  ])('accepts a new enquiry after a %s one', async (_status, createFixture) => {
    const { seeker, space } = await createFixture();

    const response = await postEnquiry(seeker, space);

    expect(response.status).toBe(201);
  });

  it('accepts an enquiry for another option of the same space', async () => {
    const { seeker, space } = await createEnquiryFixture({ space: { planOptions: [{}, { plan: 'day' }] } });

    const response = await postEnquiry(seeker, space, { planOptionId: space.planOptions[1].id });

    expect(response.status).toBe(201);
  });

  it("accepts another seeker's enquiry for the same option", async () => {
    const { space } = await createEnquiryFixture();

    const response = await postEnquiry(await createTestUser(), space);

    expect(response.status).toBe(201);
  });

  it('is enforced by a unique index', async () => {
    const { enquiry, seeker, space } = await createClosedFixture();
    await postEnquiry(seeker, space).expect(201);

    const update = database.updateTable('enquiries').set({ status: 'replied' }).where('id', '=', enquiry.id);

    await expect(update.execute()).rejects.toMatchObject({ constraint: 'enquiries_open_index' });
  });
});
