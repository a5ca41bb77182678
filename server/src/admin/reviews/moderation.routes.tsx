import { Router } from 'express';
import { z } from 'zod';

import type { Dependencies } from '../../dependencies.js';
import { parseInput } from '../../http/validation.js';
import { getListing } from '../../modules/listings/listing.service.js';
import { searchReviews } from '../../modules/reviews/moderation.repository.js';
import { setReviewStatus } from '../../modules/reviews/review.service.js';
import { reviewFilterSchema, reviewStatusSchema } from '../filter.schemas.js';
import { buildUrl, REVIEWS_PATH } from '../paths.js';
import { getPathId } from '../requests.js';
import { redirectWithNotice, sendPage } from '../responses.js';
import { ReviewListPage } from './ReviewListPage.js';

const statusFormSchema = z.object({ status: reviewStatusSchema });

export function createModerationRouter({ database }: Dependencies): Router {
  const router = Router();

  router.get('/', async (request, response) => {
    const filter = reviewFilterSchema.parse(request.query);
    const listing = filter.spaceId ? await getListing(database, filter.spaceId) : undefined;
    const page = await searchReviews(database, filter);
    sendPage(response, <ReviewListPage filter={filter} page={page} listing={listing} />);
  });

  // The query string holds the filter of the list to return to.
  router.post('/:id/status', async (request, response) => {
    const { status } = parseInput(statusFormSchema, request.body, 'body');
    await setReviewStatus(database, getPathId(request), status);
    const listUrl = buildUrl(REVIEWS_PATH, reviewFilterSchema.parse(request.query));
    redirectWithNotice(response, listUrl, status === 'hidden' ? 'reviewHidden' : 'reviewRestored');
  });

  return router;
}
