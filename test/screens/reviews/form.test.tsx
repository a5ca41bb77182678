import { act, screen } from '@testing-library/react-native';

import { buildUser } from '../../../dev/mock-api/records/auth';
import { buildViewer } from '../../../dev/mock-api/records/spaces';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { waitForRoute } from '../../support/renderApp';
import { renderSpaceDetail } from '../../support/spaces';

const TEXT_LABEL = 'Your review (optional)';

async function openReviewForm() {
  mockApi.records.reviews = [];
  const detail = await renderSpaceDetail({ viewer: buildViewer({ canReview: true }) }, buildUser());
  await pressButton('Write a review');
  return detail;
}

async function postReview(text: string) {
  await pressControl('radio', '4 stars');
  fillField(TEXT_LABEL, text);
  await pressButton('Post review');
}

it.each([
  ['trimmed text', '  Bright desks.\n', 'Bright desks.'],
  ['no text', '', ''],
  ['1,000 characters', 'a'.repeat(1000), 'a'.repeat(1000)],
])('posts a rating with %s', async (_variant, typedText, expectedText) => {
  await openReviewForm();

  await postReview(typedText);

  await screen.findByText('Thanks, your review is posted');
  expect(mockApi.records.reviews).toMatchObject([{ rating: 4, text: expectedText }]);
});

it('returns to the detail, which shows the posted review', async () => {
  await openReviewForm();

  await postReview('Bright desks.');

  await waitForRoute('SpaceDetail');
  expect(await screen.findByTestId('review-card')).toHaveTextContent(/Bright desks\./);
});

it('requires a rating', async () => {
  await openReviewForm();

  await pressButton('Post review');

  expect(await screen.findByText('Choose a rating from 1 to 5 stars')).toBeOnTheScreen();
  expect(mockApi.records.reviews).toEqual([]);
});

it('rejects text over 1,000 characters', async () => {
  await openReviewForm();

  await postReview('a'.repeat(1001));

  expect(await screen.findByText('Keep it to 1,000 characters. You have 1,001.')).toBeOnTheScreen();
  expect(mockApi.records.reviews).toEqual([]);
});

it.each([
  [409, 'duplicate_review', 'You have already reviewed this space.'],
  [403, 'review_not_allowed', 'You can review a space once it has replied to your enquiry.'],
] as const)('keeps the text after a %i %s response', async (status, code, expectedMessage) => {
  mockApi.stubError('POST /spaces/:id/reviews', status, code);
  await openReviewForm();

  await postReview('Bright desks.');

  await screen.findByText(expectedMessage);
  expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('Bright desks.');
});

it('disables posting while offline', async () => {
  const { services } = await openReviewForm();

  act(() => services.network.setOnline(false));

  expect(screen.getByRole('button', { name: 'Post review' })).toBeDisabled();
});

it('asks before discarding typed text', async () => {
  await openReviewForm();
  fillField(TEXT_LABEL, 'Bright desks.');

  await pressButton('Close');

  expect(await screen.findByText('Discard your review?')).toBeOnTheScreen();
});
