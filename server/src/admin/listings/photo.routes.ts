import { type Request, Router } from 'express';
import { z } from 'zod';

import type { Dependencies } from '../../dependencies.js';
import { parseInput } from '../../http/validation.js';
import { addPhotos, removePhoto, setCoverPhoto } from '../../modules/listings/listingPhoto.service.js';
import { createListingActionHandler } from './listingAction.js';
import { readPhotoUploads } from './photoUpload.js';

// Unlike an index, a URL still identifies the same photo after another admin reorders them.
const photoFormSchema = z.object({ photoUrl: z.string() });

function parsePhotoUrl(request: Request): string {
  return parseInput(photoFormSchema, request.body, 'body').photoUrl;
}

export function createListingPhotoRouter(dependencies: Dependencies): Router {
  const { database } = dependencies;
  const router = Router();

  router.post(
    '/:id/photos',
    createListingActionHandler(database, 'photosAdded', async (listingId, request, response) =>
      addPhotos(dependencies, listingId, await readPhotoUploads(request, response)),
    ),
  );

  router.post(
    '/:id/photos/remove',
    createListingActionHandler(database, 'photoRemoved', (listingId, request) =>
      removePhoto(database, listingId, parsePhotoUrl(request)),
    ),
  );

  router.post(
    '/:id/photos/cover',
    createListingActionHandler(database, 'coverChanged', (listingId, request) =>
      setCoverPhoto(database, listingId, parsePhotoUrl(request)),
    ),
  );

  return router;
}
