import { idParamsSchema } from '../../http/common.schemas.js';
import { createPageSchema } from '../../http/pagination.js';
import { defineRoute, type Route } from '../../http/route.js';
import { deviceRegistrationSchema, pushListQuerySchema, pushSchema } from './push.schemas.js';
import { acknowledgePush, listPushes, registerDevice } from './push.service.js';

export const pushRoutes: Route[] = [
  defineRoute(
    {
      method: 'post',
      path: '/devices',
      operationId: 'registerDevice',
      summary: 'Register a device for pushes until this session ends',
      access: 'user',
      body: deviceRegistrationSchema,
    },
    ({ session, body }, { database }) => registerDevice(database, session, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/pushes',
      operationId: 'listPushes',
      summary: "List the pending pushes of this session's device, oldest first",
      access: 'user',
      query: pushListQuerySchema,
      response: createPageSchema(pushSchema),
    },
    ({ session, query }, dependencies) => listPushes(dependencies, session.id, query),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/pushes/:id',
      operationId: 'acknowledgePush',
      summary: 'Acknowledge a push, so that it is not listed again',
      access: 'user',
      params: idParamsSchema,
      errors: ['not_found'],
    },
    ({ session, params }, { database }) => acknowledgePush(database, session.id, params.id),
  ),
];
