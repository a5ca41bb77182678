import { describe, expect, it } from 'vitest';

import {
  createEnquiryFixture,
  createRepliedFixture,
  getEnquiry,
  listEnquiries,
  postMessage,
  updateSpace,
} from '../support/enquiries.js';
import { guest } from '../support/testServer.js';
import { createTestOperator, createTestUser } from '../support/users.js';

const THREAD_ROUTES = [
  ['get', '/enquiries/:id', undefined],
  ['get', '/enquiries/:id/messages', undefined],
  ['post', '/enquiries/:id/messages', { body: 'Hello' }],
  ['post', '/enquiries/:id/read', { sequence: 3 }],
  ['post', '/enquiries/:id/close', {}],
  ['post', '/enquiries/:id/dismiss-reply', undefined],
];

describe.each([
  ['seeker', createTestUser],
  ['operator', async () => (await createEnquiryFixture()).operator],
])('another %s', (_role, createOtherUser) => {
  /** Sends the request to a thread that every route would change for its own operator. */
  async function sendRequestAsOtherUser(method, path, body) {
    const { enquiry, seeker } = await createRepliedFixture();
    await postMessage(seeker, enquiry.id).expect(201);
    const otherUser = await createOtherUser();
    const response = await otherUser.api[method](path.replace(':id', enquiry.id)).send(body);
    return { response, enquiry, seeker };
  }

  it.each(THREAD_ROUTES)('gets 404 from %s %s', async (method, path, body) => {
    const { response } = await sendRequestAsOtherUser(method, path, body);

    expect(response.status).toBe(404);
  });

  it.each(THREAD_ROUTES.filter(([method]) => method === 'post'))(
    'changes nothing through %s %s',
    async (method, path, body) => {
      const { enquiry, seeker } = await sendRequestAsOtherUser(method, path, body);

      expect(await getEnquiry(seeker, enquiry.id)).toMatchObject({
        status: 'replied',
        lastSequence: 3,
        counterpartReadSequence: 2,
        needsReply: true,
      });
    },
  );
});

describe('a user without enquiries', () => {
  it.each([
    ['/enquiries', { items: [], nextCursor: null }],
    ['/enquiries?role=operator', { items: [], nextCursor: null }],
    ['/enquiries/spaces', { items: [], nextCursor: null }],
    ['/enquiries/summary', { seekerUnreadCount: 0, operatorUnreadCount: 0, needsReplyCount: 0 }],
  ])("sees nothing of another operator's space at %s", async (path, expectedBody) => {
    const { space } = await createEnquiryFixture();
    const otherOperator = await createTestOperator();

    const response = await otherOperator.api.get(path).query({ spaceId: space.id });

    expect(response.body).toEqual(expectedBody);
  });
});

describe('a guest', () => {
  it.each([
    ...THREAD_ROUTES,
    ['post', '/enquiries'],
    ['get', '/enquiries'],
    ['get', '/enquiries/summary'],
    ['get', '/enquiries/spaces'],
  ])('gets 401 from %s %s', async (method, path) => {
    const response = await guest[method](path.replace(':id', crypto.randomUUID()));

    expect(response.status).toBe(401);
  });
});

describe('after a space is reassigned', () => {
  async function createReassignedFixture() {
    const fixture = await createEnquiryFixture();
    const newOperator = await createTestOperator();
    await updateSpace(fixture.space, { operatorId: newOperator.id });
    return { ...fixture, newOperator };
  }

  it("lists its enquiries in the new operator's inbox", async () => {
    const { enquiry, newOperator } = await createReassignedFixture();

    expect(await listEnquiries(newOperator, { role: 'operator' })).toMatchObject([{ id: enquiry.id }]);
  });

  it.each([
    ['newOperator', 201],
    ['operator', 404],
  ])('answers a reply by %s with %i', async (sender, expectedStatus) => {
    const fixture = await createReassignedFixture();

    const response = await postMessage(fixture[sender], fixture.enquiry.id);

    expect(response.status).toBe(expectedStatus);
  });

  it("keeps a seeker's own enquiry out of the inbox that they now operate", async () => {
    const { seeker, space } = await createEnquiryFixture();

    await updateSpace(space, { operatorId: seeker.id });

    expect(await listEnquiries(seeker, { role: 'operator' })).toEqual([]);
  });
});
