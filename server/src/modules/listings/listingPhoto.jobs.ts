import { z } from 'zod';

import type { QueuedJob } from '../../jobs/job.js';
import { deletePhotoFiles } from '../photos/photo.service.js';
import { getPhotoUrl } from '../photos/photo.urls.js';
import { isPhotoInUse } from './listing.repository.js';
import { lockListingImport, lockPhotoFiles } from './listingLocks.js';

export const deleteUnusedPhotoJob: QueuedJob<{ photoId: string }> = {
  name: 'delete_unused_photo',
  // Several deletions that wait for an import would otherwise occupy every worker.
  queueName: 'photo_deletion',
  payloadSchema: z.object({ photoId: z.string() }),
  run: ({ database, config }, { photoId }) =>
    database.transaction().execute(async (transaction) => {
      // A running import can write back a `photos` array that it read before the removal.
      await lockListingImport(transaction);
      await lockPhotoFiles(transaction);
      if (await isPhotoInUse(transaction, getPhotoUrl(photoId, 'gallery'))) return;
      await deletePhotoFiles(config.photoDirectory, photoId);
    }),
};
