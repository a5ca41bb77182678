import { idParamsSchema } from '../../http/common.schemas.js';
import { defineRoute, type Route } from '../../http/route.js';
import {
  closeRequestSchema,
  enquiryListQuerySchema,
  enquiryPageSchema,
  enquirySchema,
  newEnquirySchema,
} from './enquiry.schemas.js';
import { closeEnquiry, dismissReply, getEnquiry, listEnquiries } from './enquiry.service.js';
import { createEnquiry } from './enquiryCreation.service.js';
import { inboxRoutes } from './inbox.routes.js';
import { messageRoutes } from './message.routes.js';
import { idempotencyHeadersSchema } from './message.schemas.js';

export const enquiryRoutes: Route[] = [
  // These fixed paths must precede /enquiries/:id.
  ...inboxRoutes,
  defineRoute(
    {
      method: 'post',
      path: '/enquiries',
      operationId: 'createEnquiry',
      summary: 'Send an enquiry about a plan option',
      access: 'user',
      headers: idempotencyHeadersSchema,
      body: newEnquirySchema,
      response: enquirySchema,
      status: 201,
      errors: [
        'own_space',
        'not_found',
        'duplicate_enquiry',
        'space_unavailable',
        'plan_option_unavailable',
        'enquiry_limit_reached',
      ],
    },
    ({ session, headers, body }, dependencies) =>
      createEnquiry(dependencies, session.userId, body, headers['idempotency-key']),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/enquiries',
      operationId: 'listEnquiries',
      summary: "List the user's enquiries or operator inbox, latest activity first",
      access: 'user',
      query: enquiryListQuerySchema,
      response: enquiryPageSchema,
    },
    ({ session, query }, dependencies) => listEnquiries(dependencies, session.userId, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/enquiries/:id',
      operationId: 'getEnquiry',
      summary: 'Read an enquiry as its seeker or operator',
      access: 'user',
      params: idParamsSchema,
      response: enquirySchema,
      errors: ['not_found'],
    },
    ({ session: { userId }, params }, dependencies) =>
      getEnquiry(dependencies, { userId, enquiryId: params.id }),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/enquiries/:id/close',
      operationId: 'closeEnquiry',
      summary: 'Close an enquiry, as either side',
      access: 'user',
      params: idParamsSchema,
      body: closeRequestSchema,
      response: enquirySchema,
      errors: ['not_found', 'enquiry_expired'],
    },
    ({ session: { userId }, params, body }, dependencies) =>
      closeEnquiry(dependencies, { userId, enquiryId: params.id }, body.reason),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/enquiries/:id/dismiss-reply',
      operationId: 'dismissReply',
      summary: "Mark the seeker's unanswered messages as needing no reply, as the operator",
      access: 'user',
      params: idParamsSchema,
      response: enquirySchema,
      errors: ['not_found', 'first_reply_required'],
    },
    ({ session: { userId }, params }, dependencies) =>
      dismissReply(dependencies, { userId, enquiryId: params.id }),
  ),
  ...messageRoutes,
];
