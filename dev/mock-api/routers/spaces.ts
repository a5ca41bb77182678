import { Router, type Request, type Response } from 'express';

import type { RequestBody, Schema } from '@/api/types';

import { MockApiError } from '../errors';
import type { MockRecords } from '../records';
import { findMatchedOption } from '../records/discovery';
import { buildReview } from '../records/spaces';
import { requireUser } from '../sessions';

const SAVED_AT = '2027-01-04T06:30:00.000Z';

export function createSpacesRouter(records: MockRecords): Router {
  const router = Router();

  function findSpaces(spaceIds: string[], { plan }: Request['query']): Schema<'SpaceDetail'>[] {
    return spaceIds
      .flatMap((spaceId) => records.spaces.filter(({ id }) => id === spaceId))
      .map((space) => ({ ...space, matchedOption: findMatchedOption(space.planOptions, plan) }));
  }

  router.get('/space-summaries', ({ query }, response: Response<Schema<'SpaceSummaryList'>>) => {
    response.json({ items: findSpaces(String(query.ids).split(','), query) });
  });

  router.get('/spaces/:id', ({ params, query }, response: Response<Schema<'SpaceDetail'>>) => {
    const [space] = findSpaces([params.id], query);
    if (!space) throw new MockApiError(404, 'not_found');
    response.json(space);
  });

  router.get('/spaces/:id/reviews', (_request, response: Response<Schema<'ReviewPage'>>) => {
    response.json({ items: records.reviews, nextCursor: null });
  });

  router.post('/spaces/:id/reviews', (request, response: Response<Schema<'Review'>>) => {
    const input: Schema<'ReviewInput'> = request.body;
    const review = buildReview({
      ...input,
      spaceId: request.params.id,
      authorName: requireUser(records, request).name,
    });
    records.reviews.unshift(review);
    response.status(201).json(review);
  });

  router.use(['/saved', '/recent'], (request, _response, next) => {
    requireUser(records, request);
    next();
  });

  router.get('/saved', ({ query }, response: Response<Schema<'SavedSpacePage'>>) => {
    const spaces = findSpaces(records.savedSpaceIds, query);
    const items = spaces.map((space) => ({ ...space, spaceId: space.id, savedAt: SAVED_AT }));
    response.json({ items, nextCursor: null });
  });

  router.get('/saved/ids', (_request, response: Response<Schema<'SavedSpaceIds'>>) => {
    response.json({ spaceIds: records.savedSpaceIds });
  });

  router.post('/saved', (request, response) => {
    const { spaceId }: RequestBody<'/saved', 'post'> = request.body;
    records.savedSpaceIds = [...new Set([spaceId, ...records.savedSpaceIds])];
    response.sendStatus(204);
  });

  router.delete('/saved/:spaceId', ({ params }, response) => {
    records.savedSpaceIds = records.savedSpaceIds.filter((id) => id !== params.spaceId);
    response.sendStatus(204);
  });

  function sendRecentViews({ query }: Request, response: Response<Schema<'RecentViewList'>>): void {
    const items = records.recentViews.flatMap((view) =>
      findSpaces([view.spaceId], query).map((space) => ({ ...space, filterSnapshot: {}, ...view })),
    );
    response.json({ items });
  }

  router.get('/recent', sendRecentViews);

  router.put('/recent', (request, response) => {
    const { views }: RequestBody<'/recent', 'put'> = request.body;
    const spaceIds = views.map(({ spaceId }) => spaceId);
    records.recentViews = [
      ...views,
      ...records.recentViews.filter(({ spaceId }) => !spaceIds.includes(spaceId)),
    ];
    sendRecentViews(request, response);
  });

  return router;
}
