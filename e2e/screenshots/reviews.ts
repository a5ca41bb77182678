import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { clickButton, getField, openThread } from '../support/enquiries';
import { expect, test } from '../support/fixtures';
import { createEligibleReviewer, getTopSpace, openSpace } from '../support/spaces';
import type { TestApi } from '../support/TestApi';

const REVIEWS_URL_PATTERN = /\/reviews$/;
const SPACE_URL_PATTERN = /\/spaces\/[^/]+\?/;

async function openReviews(page: Page, api: TestApi) {
  const space = await getTopSpace(api);
  await openSpace(page, api, space.id);
  await clickButton(page, `See all ${space.ratingCount}`);
}

/** From a thread, the form opens before its space is cached. */
async function openReviewFormFromThread(page: Page, api: TestApi) {
  const { session, enquiry } = await createEligibleReviewer(api);
  await openThread(page, api, session, enquiry.id);
  await clickButton(page, 'Enquiry options');
  await clickButton(page, 'Write a review');
}

test('all reviews', async ({ page, api }) => {
  await openReviews(page, api);
  await expect(page.getByTestId('review-list').getByTestId('review-card').nth(3)).toBeVisible();
  await captureScreen(page, 'reviews');
});

test('reviews while loading', async ({ page, api }) => {
  await page.route(REVIEWS_URL_PATTERN, () => undefined);
  await openReviews(page, api);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'reviews-loading');
});

test('reviews that fail to load', async ({ page, api }) => {
  await page.route(REVIEWS_URL_PATTERN, (route) => route.abort());
  await openReviews(page, api);
  await expect(page.getByText(/can’t reach Deskari/)).toBeVisible();
  await captureScreen(page, 'reviews-error');

  await clickButton(page, 'Back');
  await page.getByRole('button', { name: 'Try again' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'detail-reviews-error');
});

test('review form', async ({ page, api }) => {
  const { session, space } = await createEligibleReviewer(api);
  await openSpace(page, api, space.id, { session });
  await clickButton(page, 'Write a review');
  await clickButton(page, 'Post review');
  await expect(page.getByText('Choose a rating from 1 to 5 stars')).toBeVisible();
  await captureScreen(page, 'review-form-invalid');

  await page.getByRole('radio', { name: '4 stars' }).click();
  await getField(page, 'Your review (optional)').fill(
    'Bright desks and a helpful team. Parking fills up by ten.',
  );
  await captureScreen(page, 'review-form');

  await page.route(REVIEWS_URL_PATTERN, (route) => route.abort());
  await clickButton(page, 'Post review');
  await expect(page.getByText(/can’t reach Deskari/)).toBeVisible();
  await captureScreen(page, 'review-form-failed');
});

test('review form while loading', async ({ page, api }) => {
  await page.route(SPACE_URL_PATTERN, () => undefined);
  await openReviewFormFromThread(page, api);
  await expect(page.getByRole('heading', { name: 'Write a review' })).toBeVisible();
  await captureScreen(page, 'review-form-loading');
});

test('review form that fails to load', async ({ page, api }) => {
  await page.route(SPACE_URL_PATTERN, (route) => route.abort());
  await openReviewFormFromThread(page, api);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'review-form-error');
});
