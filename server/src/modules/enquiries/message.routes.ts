import { idParamsSchema } from '../../http/common.schemas.js';
import { defineRoute, type Route } from '../../http/route.js';
import {
  idempotencyHeadersSchema,
  messageListQuerySchema,
  messagePageSchema,
  messageSchema,
  newMessageSchema,
  readCursorSchema,
} from './message.schemas.js';
import { listMessages, markThreadRead, sendMessage } from './message.service.js';

export const messageRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/enquiries/:id/messages',
      operationId: 'listMessages',
      summary: "List a thread's messages and status events, newest first",
      access: 'user',
      params: idParamsSchema,
      query: messageListQuerySchema,
      response: messagePageSchema,
      errors: ['not_found'],
    },
    ({ session: { userId }, params, query }, { database }) =>
      listMessages(database, { userId, enquiryId: params.id }, query),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/enquiries/:id/messages',
      operationId: 'sendMessage',
      summary: "Send a message. A seeker's message reopens a closed enquiry",
      access: 'user',
      params: idParamsSchema,
      headers: idempotencyHeadersSchema,
      body: newMessageSchema,
      response: messageSchema,
      status: 201,
      errors: [
        'not_found',
        'enquiry_closed',
        'enquiry_expired',
        'duplicate_enquiry',
        'space_unavailable',
        'message_limit_reached',
      ],
    },
    ({ session: { userId }, params, headers, body }, dependencies) =>
      sendMessage(dependencies, { userId, enquiryId: params.id }, body.body, headers['idempotency-key']),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/enquiries/:id/read',
      operationId: 'markThreadRead',
      summary: "Move the user's read cursor forward, at most to the thread's last sequence",
      access: 'user',
      params: idParamsSchema,
      body: readCursorSchema,
      errors: ['not_found'],
    },
    ({ session: { userId }, params, body }, dependencies) =>
      markThreadRead(dependencies, { userId, enquiryId: params.id }, body.sequence),
  ),
];
