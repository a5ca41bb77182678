import { idParamsSchema } from '../../http/common.schemas.js';
import { defineRoute, type Route } from '../../http/route.js';
import {
  estimateQuerySchema,
  estimateSchema,
  spaceDetailSchema,
  spaceSummaryListSchema,
  summaryContextSchema,
  summaryListQuerySchema,
} from './space.schemas.js';
import { getEstimate, getSpaceDetail } from './space.service.js';
import { listSpaceSummaries } from './summary.service.js';

export const spaceRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/spaces/:id',
      operationId: 'getSpace',
      summary: 'Get a live or paused space with its plan options',
      access: 'optional',
      params: idParamsSchema,
      query: summaryContextSchema,
      response: spaceDetailSchema,
      errors: ['not_found'],
    },
    ({ params, query, session }, dependencies) =>
      getSpaceDetail(dependencies, params.id, query, session?.userId),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/spaces/:id/estimate',
      operationId: 'getEstimate',
      summary: 'Estimate the cost of a plan option for a team size and duration',
      access: 'public',
      params: idParamsSchema,
      query: estimateQuerySchema,
      response: estimateSchema,
      errors: ['not_found', 'plan_option_unavailable'],
    },
    ({ params, query }, { database }) => getEstimate(database, params.id, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/space-summaries',
      operationId: 'listSpaceSummaries',
      summary: 'List the summaries of the given spaces, in the order of ids',
      access: 'public',
      query: summaryListQuerySchema,
      response: spaceSummaryListSchema,
    },
    async ({ query }, { database }) => ({ items: await listSpaceSummaries(database, query.ids, query) }),
  ),
];
