import { z } from 'zod';

/** The Socket.IO events that the server emits, by name. Clients emit none. */
export const realtimeEventsSchema = z.object({
  'enquiry:changed': z.object({ enquiryId: z.guid() }),
  'push:pending': z.object({}),
});

export type RealtimeEvents = z.output<typeof realtimeEventsSchema>;
