import { beforeEach, describe, expect, it } from 'vitest';

import { getPublicSpace, listRowTitles, postForm, signInAsAdmin } from '../support/admin.js';
import { createTestSpace } from '../support/spaces.js';
import { clock, database } from '../support/testServer.js';

let admin;
let space;

beforeEach(async () => {
  admin = await signInAsAdmin();
  space = await createTestSpace();
});

function insertReview(overrides = {}) {
  return database
    .insertInto('reviews')
    .values({ spaceId: space.id, rating: 5, text: 'Quiet floor.', createdAt: clock.getNow(), ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
}

describe('moderation', () => {
  it.each([
    ['visible', 'hidden', { ratingAvg: 5, ratingCount: 1 }],
    ['hidden', 'visible', { ratingAvg: 3, ratingCount: 2 }],
  ])('recomputes the rating when a %s review becomes %s', async (initialStatus, status, expectedRating) => {
    await insertReview({ rating: 5 });
    const review = await insertReview({ rating: 1, status: initialStatus });

    await postForm(admin, `/reviews/${review.id}/status`, { status }).expect(303);

    expect(await getPublicSpace(space.id)).toMatchObject(expectedRating);
  });

  it('returns to the filtered list', async () => {
    const review = await insertReview();

    const response = await postForm(admin, `/reviews/${review.id}/status?page=2&rating=5`, {
      status: 'hidden',
    });

    expect(response.headers.location).toBe('/admin/reviews?page=2&rating=5');
  });
});

describe('review list', () => {
  it('shows HTML in a review as text', async () => {
    await insertReview({ text: '<script>alert(1)</script>' });

    const response = await admin.get('/admin/reviews').expect(200);

    expect(response.text).toContain('&lt;script>alert(1)&lt;/script>');
    expect(response.text).not.toContain('<script');
  });

  it.each([{ status: 'hidden' }, { rating: 1 }, { query: 'NOISY' }])('filters by %j', async (query) => {
    const otherSpace = await createTestSpace({ name: 'Monsoon Desk' });
    await insertReview({ spaceId: otherSpace.id, rating: 1, text: 'Too noisy.', status: 'hidden' });
    await insertReview();

    expect(listRowTitles(await admin.get('/admin/reviews').query(query))).toEqual(['Monsoon Desk']);
  });

  it('filters by spaceId', async () => {
    const otherSpace = await createTestSpace({ name: 'Monsoon Desk' });
    await insertReview({ spaceId: otherSpace.id });
    await insertReview();

    expect(listRowTitles(await admin.get('/admin/reviews').query({ spaceId: space.id }))).toEqual([
      'Banyan Works',
    ]);
  });
});
