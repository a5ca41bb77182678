import { defineRoute, type Route } from '../../http/route.js';
import { deleteSavedSpace, listSavedSpaceIds } from './saved.repository.js';
import {
  savedIdsSchema,
  savedListQuerySchema,
  savedPageSchema,
  spaceReferenceSchema,
} from './saved.schemas.js';
import { listSavedSpaces, saveSpace } from './saved.service.js';

export const savedRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/saved',
      operationId: 'listSavedSpaces',
      summary: 'List saved spaces, most recently saved first',
      access: 'user',
      query: savedListQuerySchema,
      response: savedPageSchema,
    },
    ({ session, query }, { database }) => listSavedSpaces(database, session.userId, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/saved/ids',
      operationId: 'listSavedSpaceIds',
      summary: 'List the ids of all saved spaces',
      access: 'user',
      response: savedIdsSchema,
    },
    async ({ session }, { database }) => ({ spaceIds: await listSavedSpaceIds(database, session.userId) }),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/saved',
      operationId: 'saveSpace',
      summary: 'Save a space, unless it is already saved',
      access: 'user',
      body: spaceReferenceSchema,
      errors: ['not_found'],
    },
    ({ session, body }, dependencies) => saveSpace(dependencies, session.userId, body.spaceId),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/saved/:spaceId',
      operationId: 'removeSavedSpace',
      summary: 'Remove a space from the saved spaces, if it is there',
      access: 'user',
      params: spaceReferenceSchema,
    },
    ({ session, params }, { database }) => deleteSavedSpace(database, session.userId, params.spaceId),
  ),
];
