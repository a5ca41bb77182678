import { describe, expect, it } from 'vitest';

import {
  createEnquiryFixture,
  createRepliedFixture,
  getEnquiry,
  listEnquiries,
  postClose,
  postMessage,
  runConcurrently,
} from '../support/enquiries.js';
import { createTestSpace } from '../support/spaces.js';
import { clock } from '../support/testServer.js';
import { createTestOperator, createTestUser } from '../support/users.js';

/** One seeker's enquiries to one operator's spaces, created an hour apart in the order of `spaceNames`. */
async function createListFixture(spaceNames = ['Banyan', 'Neem', 'Teak']) {
  const seeker = await createTestUser();
  const operator = await createTestOperator();
  const enquiries = [];
  for (const name of spaceNames) {
    const { enquiry } = await createEnquiryFixture({ seeker, operator, space: { name } });
    enquiries.push(enquiry);
    clock.advanceTime({ hours: 1 });
  }
  return { seeker, operator, enquiries };
}

async function listSpaceNames(user, query) {
  const enquiries = await listEnquiries(user, query);
  return enquiries.map((enquiry) => enquiry.space.name);
}

async function listAllPages(user, path, query) {
  const items = [];
  let cursor;
  do {
    const { body } = await user.api
      .get(path)
      .query({ ...query, limit: 2, cursor })
      .expect(200);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}

describe('GET /enquiries', () => {
  it.each(['seeker', 'operator'])("orders the %s's list by latest activity", async (role) => {
    const fixture = await createListFixture();

    await postMessage(fixture.operator, fixture.enquiries[0].id).expect(201);

    expect(await listSpaceNames(fixture[role], { role })).toEqual(['Banyan', 'Teak', 'Neem']);
  });

  it.each(['seeker', 'operator'])('gives the %s the same enquiry as GET /enquiries/:id', async (role) => {
    const fixture = await createRepliedFixture();

    const enquiries = await listEnquiries(fixture[role], { role });

    expect(enquiries).toEqual([await getEnquiry(fixture[role], fixture.enquiry.id)]);
  });

  it.each([
    [undefined, ['Neem']],
    ['operator', ['Banyan']],
  ])("separates an operator's own enquiries from the inbox for role %s", async (role, expectedNames) => {
    const { operator } = await createListFixture(['Banyan']);
    await createEnquiryFixture({ seeker: operator, space: { name: 'Neem' } });

    expect(await listSpaceNames(operator, { role })).toEqual(expectedNames);
  });

  it.each([
    ['sent', ['Teak']],
    ['closed', ['Neem']],
    ['sent,replied', ['Banyan', 'Teak']],
    ['', ['Neem', 'Banyan', 'Teak']],
  ])('filters by status %j', async (status, expectedNames) => {
    const { seeker, operator, enquiries } = await createListFixture();
    await postMessage(operator, enquiries[0].id).expect(201);
    clock.advanceTime({ hours: 1 });
    await postClose(operator, enquiries[1].id).expect(200);

    expect(await listSpaceNames(seeker, { status })).toEqual(expectedNames);
  });

  it('filters by space', async () => {
    const { operator, enquiries } = await createListFixture();

    expect(await listSpaceNames(operator, { role: 'operator', spaceId: enquiries[1].spaceId })).toEqual([
      'Neem',
    ]);
  });

  it('lists those that need a reply by longest wait', async () => {
    const { seeker, operator, enquiries } = await createListFixture(['Banyan', 'Neem', 'Teak', 'Peepal']);
    await postMessage(operator, enquiries[0].id).expect(201);
    await postMessage(seeker, enquiries[0].id, 'A new question').expect(201);
    await postMessage(seeker, enquiries[1].id, 'Still waiting').expect(201);
    await postMessage(operator, enquiries[3].id).expect(201);

    const spaceNames = await listSpaceNames(operator, { role: 'operator', needsReply: true });

    expect(spaceNames).toEqual(['Neem', 'Teak', 'Banyan']);
  });

  it.each([
    [false, ['Teak', 'Neem', 'Banyan']],
    [true, ['Banyan', 'Neem', 'Teak']],
  ])('keeps its order across pages for needsReply %s', async (needsReply, expectedNames) => {
    const { operator } = await createListFixture();

    const enquiries = await listAllPages(operator, '/enquiries', { role: 'operator', needsReply });

    expect(enquiries.map((enquiry) => enquiry.space.name)).toEqual(expectedNames);
  });

  it.each([false, true])('pages once through equal timestamps for needsReply %s', async (needsReply) => {
    const operator = await createTestOperator();
    const fixtures = await runConcurrently(5, () => createEnquiryFixture({ operator }));

    const enquiries = await listAllPages(operator, '/enquiries', { role: 'operator', needsReply });

    expect(enquiries.map(({ id }) => id).sort()).toEqual(fixtures.map(({ enquiry }) => enquiry.id).sort());
  });

  it.each([
    ['cursor', 'abc'],
    ['status', 'open'],
    ['role', 'admin'],
    ['limit', 51],
  ])('rejects %s %j', async (parameterName, value) => {
    const seeker = await createTestUser();

    const response = await seeker.api
      .get('/enquiries')
      .query({ [parameterName]: value })
      .expect(400);

    expect(response.body.error.fieldErrors).toHaveProperty(parameterName);
  });
});

describe('GET /enquiries/summary', () => {
  it('counts each role separately', async () => {
    const { seeker, operator, enquiries } = await createListFixture();
    await postMessage(seeker, enquiries[0].id).expect(201);
    await postMessage(operator, enquiries[1].id).expect(201);
    await createRepliedFixture({ seeker: operator });
    await createEnquiryFixture({ seeker: operator });

    const response = await operator.api.get('/enquiries/summary');

    expect(response.body).toEqual({ seekerUnreadCount: 1, operatorUnreadCount: 3, needsReplyCount: 2 });
  });

  it('narrows the counts to one space', async () => {
    const { operator, enquiries } = await createListFixture();

    const response = await operator.api.get('/enquiries/summary').query({ spaceId: enquiries[0].spaceId });

    expect(response.body).toEqual({ seekerUnreadCount: 0, operatorUnreadCount: 1, needsReplyCount: 1 });
  });
});

describe('GET /enquiries/spaces', () => {
  it("lists the operator's spaces by name", async () => {
    const { operator } = await createListFixture(['Teak', 'Neem', 'Banyan', 'Neem']);

    const spaces = await listAllPages(operator, '/enquiries/spaces');

    expect(spaces.map((space) => space.name)).toEqual(['Banyan', 'Neem', 'Neem', 'Teak']);
  });

  it.each([
    ['paused', 1],
    ['draft', 0],
  ])('lists a %s space %i times', async (status, expectedCount) => {
    const operator = await createTestOperator();
    await createTestSpace({ operatorId: operator.id, status });

    expect(await listAllPages(operator, '/enquiries/spaces')).toHaveLength(expectedCount);
  });
});
