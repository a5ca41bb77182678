import { defineRoute, type Route } from '../../http/route.js';
import { getEnquirySummary, listInboxSpaces } from './inbox.repository.js';
import {
  enquirySummarySchema,
  inboxSpacePageSchema,
  inboxSpaceQuerySchema,
  summaryQuerySchema,
} from './inbox.schemas.js';

export const inboxRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/enquiries/summary',
      operationId: 'getEnquirySummary',
      summary: 'Count what is unread in each role, and the enquiries that need a reply',
      access: 'user',
      query: summaryQuerySchema,
      response: enquirySummarySchema,
    },
    ({ session, query }, { database, clock }) =>
      getEnquirySummary(database, session.userId, clock.getNow(), query.spaceId),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/enquiries/spaces',
      operationId: 'listInboxSpaces',
      summary: "List the operator's spaces by name, for the inbox filter",
      access: 'user',
      query: inboxSpaceQuerySchema,
      response: inboxSpacePageSchema,
    },
    ({ session, query }, { database }) => listInboxSpaces(database, session.userId, query),
  ),
];
