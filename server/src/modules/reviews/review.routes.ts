import { idParamsSchema } from '../../http/common.schemas.js';
import { defineRoute, type Route } from '../../http/route.js';
import { timePageQuerySchema } from '../../http/timeCursor.js';
import { reviewInputSchema, reviewPageSchema, reviewSchema } from './review.schemas.js';
import { createReview, listReviews } from './review.service.js';

export const reviewRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/spaces/:id/reviews',
      operationId: 'listReviews',
      summary: "List a space's visible reviews, newest first",
      access: 'public',
      params: idParamsSchema,
      query: timePageQuerySchema,
      response: reviewPageSchema,
      errors: ['not_found'],
    },
    ({ params, query }, { database }) => listReviews(database, params.id, query),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/spaces/:id/reviews',
      operationId: 'createReview',
      summary: 'Review a space that replied to an enquiry, once',
      access: 'user',
      params: idParamsSchema,
      body: reviewInputSchema,
      response: reviewSchema,
      status: 201,
      errors: ['not_found', 'own_space', 'review_not_allowed', 'duplicate_review'],
    },
    ({ session, params, body }, dependencies) => createReview(dependencies, session.userId, params.id, body),
  ),
];
