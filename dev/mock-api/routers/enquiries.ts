import { Router, type Request, type Response } from 'express';

import type { RequestBody, ResponseBody, Schema } from '@/api/types';

import { MockApiError } from '../errors';
import { buildPage } from '../pagination';
import type { MockRecords } from '../records';
import { addEnquiry, addMessage, buildActions, NO_REPLY_DUE } from '../records/enquiries';
import { requireUser } from '../sessions';

function requireEnquiry(records: MockRecords, enquiryId: string): Schema<'Enquiry'> {
  const enquiry = records.enquiries.find(({ id }) => id === enquiryId);
  if (!enquiry) throw new MockApiError(404, 'not_found');
  return enquiry;
}

function filterEnquiries(records: MockRecords, query: Request['query']): Schema<'Enquiry'>[] {
  return records.enquiries
    .filter(({ viewerRole }) => viewerRole === query.role)
    .filter(({ status }) => !query.status || status === query.status)
    .filter(({ spaceId }) => !query.spaceId || spaceId === query.spaceId)
    .filter(({ needsReply }) => !query.needsReply || needsReply);
}

/** Newest first. The cursor is a sequence, because a new message would shift an index. */
function buildMessagePage(
  messages: Schema<'EnquiryMessage'>[],
  { cursor, limit }: Request['query'],
): Schema<'EnquiryMessagePage'> {
  const olderMessages = messages.filter(({ sequence }) => sequence < Number(cursor ?? Infinity));
  const { items, nextCursor } = buildPage(olderMessages.reverse(), { limit });
  return { items, nextCursor: nextCursor && String(items.at(-1)?.sequence) };
}

function sumUnreadCounts(enquiries: Schema<'Enquiry'>[]): number {
  return enquiries.reduce((sum, { unreadCount }) => sum + unreadCount, 0);
}

export function createEnquiriesRouter(records: MockRecords): Router {
  const router = Router();

  router.get('/spaces/:id/estimate', (_request, response) => {
    response.json(records.estimate);
  });

  router.use('/enquiries', (request, _response, next) => {
    requireUser(records, request);
    next();
  });

  router.post('/enquiries', (request, response) => {
    const newEnquiry: RequestBody<'/enquiries', 'post'> = request.body;
    const space = records.spaces.find(({ id }) => id === newEnquiry.spaceId);
    const planOption = space?.planOptions.find(({ id }) => id === newEnquiry.planOptionId);
    if (!space || !planOption) throw new MockApiError(404, 'not_found');
    response
      .status(201)
      .json(addEnquiry(records, { ...newEnquiry, space, planOption, plan: planOption.plan }));
  });

  router.get('/enquiries', ({ query }, response: Response<Schema<'EnquiryPage'>>) => {
    response.json(buildPage(filterEnquiries(records, query), query));
  });

  router.get('/enquiries/summary', ({ query }, response: Response<Schema<'EnquirySummary'>>) => {
    const inbox = filterEnquiries(records, { ...query, role: 'operator' });
    response.json({
      seekerUnreadCount: sumUnreadCounts(filterEnquiries(records, { ...query, role: 'seeker' })),
      operatorUnreadCount: sumUnreadCounts(inbox),
      needsReplyCount: inbox.filter(({ needsReply }) => needsReply).length,
    });
  });

  router.get('/enquiries/spaces', ({ query }, response: Response<ResponseBody<'/enquiries/spaces'>>) => {
    response.json(buildPage(records.spaces, query));
  });

  router.get('/enquiries/:id', ({ params }, response) => {
    response.json(requireEnquiry(records, params.id));
  });

  router.get(
    '/enquiries/:id/messages',
    ({ params, query }, response: Response<Schema<'EnquiryMessagePage'>>) => {
      const messages = records.messages.filter(({ enquiryId }) => enquiryId === params.id);
      response.json(buildMessagePage(messages, query));
    },
  );

  router.post('/enquiries/:id/messages', (request, response) => {
    const enquiry = requireEnquiry(records, request.params.id);
    const message = addMessage(records, enquiry, {
      senderRole: enquiry.viewerRole,
      body: request.body.body,
      idempotencyKey: request.get('Idempotency-Key') ?? null,
    });
    response.status(201).json(message);
  });

  router.post('/enquiries/:id/read', ({ params, body }, response) => {
    Object.assign(requireEnquiry(records, params.id), { readSequence: body.sequence, unreadCount: 0 });
    response.sendStatus(204);
  });

  router.post('/enquiries/:id/close', ({ params, body }, response) => {
    const enquiry = requireEnquiry(records, params.id);
    addMessage(records, enquiry, { kind: 'closed', senderRole: enquiry.viewerRole, body: body.reason });
    const allowedActions = buildActions({ canSend: enquiry.viewerRole === 'seeker' });
    response.json(Object.assign(enquiry, NO_REPLY_DUE, { status: 'closed', allowedActions }));
  });

  router.post('/enquiries/:id/dismiss-reply', ({ params }, response) => {
    response.json(Object.assign(requireEnquiry(records, params.id), NO_REPLY_DUE));
  });

  return router;
}
