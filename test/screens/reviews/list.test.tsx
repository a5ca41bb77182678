import { fireEvent, screen } from '@testing-library/react-native';

import { buildUser } from '../../../dev/mock-api/records/auth';
import { buildReview, buildViewer } from '../../../dev/mock-api/records/spaces';
import { pressButton } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderApp';
import { createSpace, renderSpaceDetail } from '../../support/spaces';

function createReviews(reviewCount: number) {
  mockApi.records.reviews = Array.from({ length: reviewCount }, (_, index) =>
    buildReview({ text: `Review ${index + 1}` }),
  );
}

it('shows the rating breakdown on the detail', async () => {
  await renderSpaceDetail();

  expect(screen.getByLabelText('5-star: 106 reviews')).toBeOnTheScreen();
});

it('shows only the latest three reviews on the detail', async () => {
  createReviews(5);

  await renderSpaceDetail();

  expect(await screen.findAllByTestId('review-card')).toHaveLength(3);
});

it('lists the other reviews on "See all"', async () => {
  createReviews(5);
  await renderSpaceDetail({ ratingCount: 5 });

  await pressButton('See all 5');

  expect(await screen.findByText('Review 5')).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  const firstPage = { items: [buildReview()], nextCursor: 'page-2' };
  const secondPage = { items: [buildReview({ text: 'An older review' })], nextCursor: null };
  mockApi.overrideRoute('GET /spaces/:id/reviews', ({ query }, response) =>
    response.json(query.cursor === 'page-2' ? secondPage : firstPage),
  );
  await renderScreen('Reviews', { params: { spaceId: createSpace().id } });

  fireEvent(await screen.findByTestId('review-list'), 'endReached');

  expect(await screen.findByText('An older review')).toBeOnTheScreen();
});

it('labels the review of a deleted account', async () => {
  mockApi.records.reviews = [buildReview({ authorName: null })];

  await renderSpaceDetail();

  expect(await screen.findByText('Deskari user')).toBeOnTheScreen();
});

it('says that an unrated space has no reviews', async () => {
  await renderSpaceDetail({ ratingCount: 0 });

  expect(screen.getByText(/^No reviews yet/)).toBeOnTheScreen();
});

it('loads the reviews on retry after a failure', async () => {
  const restoreRoute = mockApi.stubError('GET /spaces/:id/reviews', 500, 'internal_error');
  await renderSpaceDetail();
  await screen.findByText('Couldn’t load reviews');
  restoreRoute();

  await pressButton('Try again');

  expect(await screen.findByText('Ananya R.')).toBeOnTheScreen();
});

it('does not invite a seeker who is not eligible', async () => {
  await renderSpaceDetail({ viewer: buildViewer({ canReview: false }) }, buildUser());

  expect(screen.queryByRole('button', { name: 'Write a review' })).not.toBeOnTheScreen();
});
