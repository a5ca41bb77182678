import { z } from 'zod';

import { createTextSchema, roleSchema, timestampSchema } from '../../http/common.schemas.js';
import { createCursorSchema, createPageSchema, limitSchema } from '../../http/pagination.js';

const MAX_BODY_LENGTH = 2000;
const MAX_IDEMPOTENCY_KEY_LENGTH = 255;

export const idempotencyHeadersSchema = z.object({
  'idempotency-key': createTextSchema(MAX_IDEMPOTENCY_KEY_LENGTH)
    .min(1)
    .optional()
    .describe('A retry with the same key returns the first result'),
});

export const newMessageSchema = z.object({ body: createTextSchema(MAX_BODY_LENGTH).min(1) });

export const readCursorSchema = z.object({ sequence: z.int().min(0) });

export const messageListQuerySchema = z.object({
  // No page follows sequence 1.
  cursor: createCursorSchema(z.int32().min(2)),
  limit: limitSchema,
});

export const messageSchema = z
  .object({
    id: z.guid(),
    enquiryId: z.guid(),
    sequence: z.int().describe('Starts at 1 in each thread and has no gaps'),
    kind: z
      .enum(['message', 'created', 'closed', 'reopened', 'expired'])
      .describe('`message`, or a status event. `created` starts a thread whose enquiry has no message'),
    senderRole: roleSchema.nullable().describe('Null for `expired`'),
    body: z.string().describe('The text, or the reason for a close. Empty once its seeker is deleted'),
    idempotencyKey: z.string().nullable().describe('Returned only to the sender'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'EnquiryMessage' });

export const messagePageSchema = createPageSchema(messageSchema).meta({ id: 'EnquiryMessagePage' });

export type EnquiryMessage = z.output<typeof messageSchema>;
export type MessageListQuery = z.output<typeof messageListQuerySchema>;
