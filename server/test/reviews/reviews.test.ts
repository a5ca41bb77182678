import { describe, expect, it } from 'vitest';

import { setReviewStatus } from '../../src/modules/reviews/review.service.js';
import {
  createClosedFixture,
  createEnquiryFixture,
  createRepliedFixture,
  postClose,
  postEnquiry,
  postMessage,
} from '../support/enquiries.js';
import { fetchAllPages, searchSpaceNames } from '../support/search.js';
import { createTestSpace } from '../support/spaces.js';
import { clock, database, guest } from '../support/testServer.js';
import { createTestOperator, createTestUser } from '../support/users.js';

function postReview(user, space, overrides = {}) {
  return user.api.post(`/spaces/${space.id}/reviews`).send({ rating: 5, text: 'Quiet floor.', ...overrides });
}

async function listReviews(space) {
  const response = await guest.get(`/spaces/${space.id}/reviews`).expect(200);
  return response.body.items;
}

async function getSpace(space) {
  const response = await guest.get(`/spaces/${space.id}`).expect(200);
  return response.body;
}

async function createEligibleSeeker(operator, space) {
  const seeker = await createTestUser();
  const response = await postEnquiry(seeker, space).expect(201);
  await postMessage(operator, response.body.id).expect(201);
  return seeker;
}

/** Posts one review for each of `ratings`, concurrently. */
async function createReviewedFixture(ratings) {
  const operator = await createTestOperator();
  const space = await createTestSpace({ operatorId: operator.id });
  const seekers = await Promise.all(ratings.map(() => createEligibleSeeker(operator, space)));
  const responses = await Promise.all(
    ratings.map((rating, index) => postReview(seekers[index], space, { rating }).expect(201)),
  );
  return { operator, space, seekers, reviews: responses.map((response) => response.body) };
}

describe('POST /spaces/:id/reviews', () => {
  it.each([
    ['sent', 403, createEnquiryFixture],
    ['replied', 201, createRepliedFixture],
    ['closed', 201, createClosedFixture],
  ])('after a %s enquiry gives status %i', async (_status, expectedStatus, createFixture) => {
    const { seeker, space } = await createFixture();

    const response = await postReview(seeker, space);

    expect(response.status).toBe(expectedStatus);
  });

  it('rejects a seeker who closed the enquiry before a reply', async () => {
    const { enquiry, seeker, space } = await createEnquiryFixture();
    await postClose(seeker, enquiry.id).expect(200);

    const response = await postReview(seeker, space);

    expect(response.body.error.code).toBe('review_not_allowed');
  });

  it('rejects a seeker whose reply came from another space', async () => {
    const { seeker } = await createRepliedFixture();

    const response = await postReview(seeker, await createTestSpace());

    expect(response.body.error.code).toBe('review_not_allowed');
  });

  it('rejects a seeker who now operates the space', async () => {
    const { seeker, space } = await createRepliedFixture();
    await database.updateTable('spaces').set({ operatorId: seeker.id }).execute();

    const response = await postReview(seeker, space);

    expect(response.body.error.code).toBe('own_space');
  });

  it('accepts one of two concurrent reviews by a seeker', async () => {
    const { seeker, space } = await createRepliedFixture();

    const responses = await Promise.all([postReview(seeker, space), postReview(seeker, space)]);

    expect(responses.map((response) => response.status).sort()).toEqual([201, 409]);
  });

  it.each([
    ['rating', { rating: 0 }],
    ['rating', { rating: 4.5 }],
    ['text', { text: 'a'.repeat(1001) }],
  ])('names an invalid %s', async (fieldName, overrides) => {
    const { seeker, space } = await createRepliedFixture();

    const response = await postReview(seeker, space, overrides).expect(400);

    expect(Object.keys(response.body.error.fieldErrors)).toEqual([fieldName]);
  });
});

describe('rating of a space', () => {
  it('averages concurrent reviews', async () => {
    const { space } = await createReviewedFixture([5, 5, 4, 4, 3, 1]);

    expect(await getSpace(space)).toMatchObject({ ratingAvg: 3.67, ratingCount: 6 });
  });

  it('is broken down from 5 stars to 1 over the visible reviews', async () => {
    const { space, reviews } = await createReviewedFixture([1, 5, 5, 2]);
    await setReviewStatus(database, reviews[0].id, 'hidden');

    const { ratingBreakdown } = await getSpace(space);

    expect(ratingBreakdown.map(({ rating, reviewCount }) => `${rating}: ${reviewCount}`)).toEqual([
      '5: 2',
      '4: 0',
      '3: 0',
      '2: 1',
      '1: 0',
    ]);
  });

  it('applies to search at once', async () => {
    await createReviewedFixture([5]);

    expect(await searchSpaceNames({ minRating: 4.5 })).toEqual(['Banyan Works']);
  });

  it.each([
    [['hidden'], { ratingAvg: 0, ratingCount: 0 }],
    [['hidden', 'visible'], { ratingAvg: 4, ratingCount: 1 }],
  ])('after moderation to %j is %j', async (statuses, expectedRating) => {
    const { space, reviews } = await createReviewedFixture([4]);

    for (const status of statuses) await setReviewStatus(database, reviews[0].id, status);

    expect(await getSpace(space)).toMatchObject(expectedRating);
  });
});

describe('GET /spaces/:id/reviews', () => {
  it('pages newest first, across equal timestamps', async () => {
    const { operator, space } = await createReviewedFixture([3, 3]);
    clock.advanceTime({ minutes: 1 });
    await postReview(await createEligibleSeeker(operator, space), space).expect(201);

    const pages = await fetchAllPages(guest, `/spaces/${space.id}/reviews`, { limit: 2 });

    expect(pages.map((page) => page.items.map((review) => review.rating))).toEqual([[5, 3], [3]]);
  });

  it('omits a hidden review', async () => {
    const { space, reviews } = await createReviewedFixture([1]);

    await setReviewStatus(database, reviews[0].id, 'hidden');

    expect(await listReviews(space)).toEqual([]);
  });

  it.each([
    ['Ananya Rao', 'Ananya R.'],
    ['Ananya  Devi rao', 'Ananya R.'],
    ['Ananya', 'Ananya'],
    ['अनन्या राव', 'अनन्या रा.'],
    ['', null],
  ])('shows the author "%s" as %s', async (name, authorName) => {
    const { seeker, space } = await createRepliedFixture();
    await database.updateTable('users').set({ name }).execute();
    await postReview(seeker, space).expect(201);

    expect(await listReviews(space)).toMatchObject([{ authorName }]);
  });

  it("keeps a deleted account's review without a name", async () => {
    const { space, seekers } = await createReviewedFixture([5]);

    await seekers[0].api.delete('/me').expect(204);

    expect(await listReviews(space)).toMatchObject([{ authorName: null, text: 'Quiet floor.' }]);
  });

  it('answers 404 for a draft space', async () => {
    const space = await createTestSpace({ status: 'draft' });

    const response = await guest.get(`/spaces/${space.id}/reviews`);

    expect(response.status).toBe(404);
  });
});
