import { z } from 'zod';

import { acquireTransactionLock } from '../../db/locks.js';
import type { QueuedJob } from '../../jobs/job.js';
import { updateMedianReplyHours } from './replyTime.repository.js';

/**
 * Runs apart from the reply's transaction, which holds the enquiry's lock: a reassignment locks the space
 * and then its enquiries, so the opposite order could deadlock.
 */
export const updateReplyTimeJob: QueuedJob<{ spaceId: string }> = {
  name: 'update_reply_time',
  payloadSchema: z.object({ spaceId: z.guid() }),
  run: ({ database }, { spaceId }) =>
    database.transaction().execute(async (transaction) => {
      await acquireTransactionLock(transaction, `reply-time:${spaceId}`);
      await updateMedianReplyHours(transaction, spaceId);
    }),
};
