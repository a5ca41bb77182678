import type { Page } from '@playwright/test';

import { clickButton, getField } from './support/enquiries';
import { expect, test } from './support/fixtures';
import { createEligibleReviewer, openSpace } from './support/spaces';
import type { TestApi } from './support/TestApi';

async function postReview(page: Page, api: TestApi, text: string) {
  const { session, space } = await createEligibleReviewer(api);
  await openSpace(page, api, space.id, { session });
  await clickButton(page, 'Write a review');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await getField(page, 'Your review (optional)').fill(text);
  await clickButton(page, 'Post review');
  await expect(page.getByRole('heading', { name: 'Reviews' })).toBeVisible();
  return space;
}

test('adds a posted review to the detail', async ({ page, api }) => {
  const { ratingCount } = await postReview(page, api, 'Bright desks, helpful staff.');

  await expect(page.getByTestId('review-card').first()).toContainText('Bright desks, helpful staff.');
  await expect(page.getByRole('img', { name: `from ${ratingCount + 1} review` })).toBeVisible();
});

test('offers no second review of the same space', async ({ page, api }) => {
  await postReview(page, api, '');

  await expect(page.getByRole('button', { name: 'Write a review' })).toBeHidden();
});
