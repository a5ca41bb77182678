import { defineRoute, type Route } from '../../http/route.js';
import { userSchema } from './user.schemas.js';
import { getUser } from './user.service.js';

export const userRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/me',
      operationId: 'getCurrentUser',
      summary: 'Read the signed-in user',
      access: 'user',
      response: userSchema,
    },
    ({ session }, { database }) => getUser(database, session.userId),
  ),
];
