import { captureScreen } from '../support/captureScreen';
import { clickButton, getField } from '../support/enquiries';
import { expect, test } from '../support/fixtures';
import { createEligibleReviewer, getTopSpace, openSpace } from '../support/spaces';

test('all reviews', async ({ page, api }) => {
  const space = await getTopSpace(api);
  await openSpace(page, api, space.id);
  await clickButton(page, `See all ${space.ratingCount}`);
  await expect(page.getByTestId('review-list').getByTestId('review-card').nth(3)).toBeVisible();
  await captureScreen(page, 'reviews');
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

  await page.route(/\/reviews$/, (route) => route.abort());
  await clickButton(page, 'Post review');
  await expect(page.getByText(/can’t reach Deskari/)).toBeVisible();
  await captureScreen(page, 'review-form-failed');
});
