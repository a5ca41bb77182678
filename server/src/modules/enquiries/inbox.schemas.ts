import { z } from 'zod';

import { idSchema } from '../../http/common.schemas.js';
import { createCursorSchema, createPageSchema, limitSchema } from '../../http/pagination.js';

export const summaryQuerySchema = z.object({ spaceId: idSchema.optional() });

export const enquirySummarySchema = z
  .object({
    seekerUnreadCount: z.int().describe("The sum of `unreadCount` over the user's own enquiries"),
    operatorUnreadCount: z.int().describe("The sum of `unreadCount` over the user's inbox"),
    needsReplyCount: z.int().describe("The enquiries in the user's inbox that need a reply"),
  })
  .meta({ id: 'EnquirySummary' });

export const inboxSpaceQuerySchema = z.object({ cursor: createCursorSchema(idSchema), limit: limitSchema });

const inboxSpaceSchema = z
  .object({ id: z.guid(), name: z.string(), locality: z.string() })
  .meta({ id: 'InboxSpace' });

export const inboxSpacePageSchema = createPageSchema(inboxSpaceSchema).meta({ id: 'InboxSpacePage' });

export type EnquirySummary = z.output<typeof enquirySummarySchema>;
export type InboxSpaceQuery = z.output<typeof inboxSpaceQuerySchema>;
export type InboxSpace = z.output<typeof inboxSpaceSchema>;
