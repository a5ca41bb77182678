import { z } from 'zod';

import { messageSchema } from '../modules/enquiries/message.schemas.js';

/** The Socket.IO events that the server emits, by name. Clients emit none. */
export const realtimeEventsSchema = z.object({
  'enquiry:changed': z.object({ enquiryId: z.guid(), message: messageSchema.optional() }),
  'push:pending': z.object({}),
});

export type RealtimeEvents = z.output<typeof realtimeEventsSchema>;
