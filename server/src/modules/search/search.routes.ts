import { defineRoute, type Route } from '../../http/route.js';
import { searchPageSchema, searchQuerySchema } from './search.schemas.js';
import { searchSpaces } from './search.service.js';

export const searchRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/spaces',
      operationId: 'searchSpaces',
      summary: 'Search the live spaces of a city or within map bounds',
      access: 'public',
      query: searchQuerySchema,
      response: searchPageSchema,
    },
    ({ query }, { database }) => searchSpaces(database, query),
  ),
];
