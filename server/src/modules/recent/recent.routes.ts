import { defineRoute, type Route } from '../../http/route.js';
import { summaryContextSchema } from '../spaces/space.schemas.js';
import { recentMergeSchema, recentViewListSchema } from './recent.schemas.js';
import { listRecentViews, mergeRecentViews } from './recent.service.js';

export const recentRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/recent',
      operationId: 'listRecentViews',
      summary: 'List the last 20 viewed spaces, latest first',
      access: 'user',
      query: summaryContextSchema,
      response: recentViewListSchema,
    },
    async ({ session, query }, { database }) => ({
      items: await listRecentViews(database, session.userId, query),
    }),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/recent',
      operationId: 'mergeRecentViews',
      summary: "Merge views into the account's, keeping the latest view of each space",
      access: 'user',
      query: summaryContextSchema,
      body: recentMergeSchema,
      response: recentViewListSchema,
    },
    async ({ session, query, body }, dependencies) => {
      await mergeRecentViews(dependencies, session.userId, body.views);
      return { items: await listRecentViews(dependencies.database, session.userId, query) };
    },
  ),
];
