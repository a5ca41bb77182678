import { describe, expect, it } from 'vitest';

import {
  createClosedFixture,
  createEnquiryFixture,
  createExpiredFixture,
  createRepliedFixture,
  getEnquiry,
  postClose,
  postMessage,
  updateSpace,
} from '../support/enquiries.js';
import { runAllJobs } from '../support/jobs.js';
import { clock } from '../support/testServer.js';

const FIXTURE_BY_STATUS = {
  sent: createEnquiryFixture,
  replied: createRepliedFixture,
  closed: createClosedFixture,
  expired: createExpiredFixture,
};

const REQUEST_BY_ACTION = {
  'seeker message': ({ enquiry, seeker }) => postMessage(seeker, enquiry.id),
  'operator message': ({ enquiry, operator }) => postMessage(operator, enquiry.id),
  'seeker close': ({ enquiry, seeker }) => postClose(seeker, enquiry.id),
  'operator close': ({ enquiry, operator }) => postClose(operator, enquiry.id),
};

describe('status transitions', () => {
  it.each([
    ['sent', 'seeker message', 'sent'],
    ['sent', 'operator message', 'replied'],
    ['sent', 'seeker close', 'closed'],
    ['sent', 'operator close', 'closed'],
    ['replied', 'seeker message', 'replied'],
    ['replied', 'operator message', 'replied'],
    ['replied', 'seeker close', 'closed'],
    ['replied', 'operator close', 'closed'],
    ['closed', 'seeker message', 'replied'],
    ['closed', 'seeker close', 'closed'],
    ['closed', 'operator close', 'closed'],
  ])('from %s, %s leads to %s', async (status, action, expectedStatus) => {
    const fixture = await FIXTURE_BY_STATUS[status]();

    const response = await REQUEST_BY_ACTION[action](fixture);

    expect(response.ok).toBe(true);
    expect(await getEnquiry(fixture.seeker, fixture.enquiry.id)).toMatchObject({ status: expectedStatus });
  });

  it.each([
    ['closed', 'operator message', 'enquiry_closed'],
    ['expired', 'seeker message', 'enquiry_expired'],
    ['expired', 'operator message', 'enquiry_expired'],
    ['expired', 'seeker close', 'enquiry_expired'],
    ['expired', 'operator close', 'enquiry_expired'],
  ])('from %s, %s is refused with %s', async (status, action, expectedCode) => {
    const fixture = await FIXTURE_BY_STATUS[status]();

    const response = await REQUEST_BY_ACTION[action](fixture).expect(409);

    expect(response.body.error.code).toBe(expectedCode);
  });

  it.each([
    ['sent', 'expired'],
    ['replied', 'replied'],
    ['closed', 'closed'],
    ['expired', 'expired'],
  ])('from %s, 14 days lead to %s', async (status, expectedStatus) => {
    const { enquiry, seeker } = await FIXTURE_BY_STATUS[status]();

    clock.advanceTime({ days: 14 });
    await runAllJobs();

    expect(await getEnquiry(seeker, enquiry.id)).toMatchObject({ status: expectedStatus });
  });
});

describe('allowedActions', () => {
  async function listAllowedActions(user, enquiryId) {
    const { allowedActions } = await getEnquiry(user, enquiryId);
    return Object.keys(allowedActions).filter((action) => allowedActions[action]);
  }

  it.each([
    ['sent', 'seeker', ['canSend', 'canClose']],
    ['sent', 'operator', ['canSend', 'canClose']],
    ['replied', 'seeker', ['canSend', 'canClose', 'canReview']],
    ['replied', 'operator', ['canSend', 'canClose']],
    ['closed', 'seeker', ['canSend', 'canReview']],
    ['closed', 'operator', []],
    ['expired', 'seeker', ['canEnquireAgain']],
    ['expired', 'operator', []],
  ])('in status %s gives the %s %j', async (status, role, expectedActions) => {
    const fixture = await FIXTURE_BY_STATUS[status]();

    expect(await listAllowedActions(fixture[role], fixture.enquiry.id)).toEqual(expectedActions);
  });

  it.each([
    ['sent', ['canSend', 'canClose']],
    ['closed', ['canReview']],
    ['expired', []],
  ])('in status %s at a paused space gives the seeker %j', async (status, expectedActions) => {
    const { enquiry, seeker, space } = await FIXTURE_BY_STATUS[status]();

    await updateSpace(space, { status: 'paused' });

    expect(await listAllowedActions(seeker, enquiry.id)).toEqual(expectedActions);
  });

  it('lets the operator dismiss a message that follows a first reply', async () => {
    const { enquiry, seeker, operator } = await createRepliedFixture();

    await postMessage(seeker, enquiry.id, 'Thank you!').expect(201);

    expect(await listAllowedActions(operator, enquiry.id)).toContain('canDismissReply');
  });

  it('offers no review of an enquiry closed without a reply', async () => {
    const { enquiry, seeker } = await createEnquiryFixture();

    await postClose(seeker, enquiry.id).expect(200);

    expect(await listAllowedActions(seeker, enquiry.id)).toEqual(['canSend']);
  });

  it('offers no second review', async () => {
    const { enquiry, seeker, space } = await createClosedFixture();

    await seeker.api
      .post(`/spaces/${space.id}/reviews`)
      .send({ rating: 5, text: 'Quiet floor.' })
      .expect(201);

    expect(await listAllowedActions(seeker, enquiry.id)).toEqual(['canSend']);
  });
});
