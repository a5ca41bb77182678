import { union, without } from 'es-toolkit';

import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { type ApiError, createNotFoundError, createValidationError } from '../../http/apiError.js';
import { enqueueJobs } from '../../jobs/job.js';
import {
  type EncodedPhoto,
  encodePhoto,
  isSupportedPhoto,
  writePhotoFiles,
} from '../photos/photo.service.js';
import { findPhotoId, getPhotoUrl } from '../photos/photo.urls.js';
import { updateListingRow } from './listing.repository.js';
import { MAX_PHOTO_COUNT } from './listing.schemas.js';
import { changeListing } from './listing.service.js';
import { lockPhotoFiles } from './listingLocks.js';
import { deleteUnusedPhotoJob } from './listingPhoto.jobs.js';
import { ListingRuleError } from './listingRules.js';

export interface PhotoUpload {
  fileName: string;
  image: Buffer;
}

const HEIC_FILE_NAME_PATTERN = /\.hei[cf]$/i;

export function createPhotoCountError(): ApiError {
  return createValidationError({ photos: `are limited to ${MAX_PHOTO_COUNT} for one listing` });
}

async function assertUploadIsSupported({ fileName, image }: PhotoUpload): Promise<void> {
  if (await isSupportedPhoto(image)) return;
  const cause = HEIC_FILE_NAME_PATTERN.test(fileName)
    ? 'is HEIC: export it as JPEG first'
    : 'is another kind of file, or is damaged';
  throw createValidationError({ photos: `must be JPEG, PNG or WebP. “${fileName}” ${cause}` });
}

/** Adds every upload or none. A photo that the listing already has is not repeated. */
export async function addPhotos(
  { database, config }: Dependencies,
  listingId: string,
  uploads: PhotoUpload[],
): Promise<void> {
  for (const upload of uploads) await assertUploadIsSupported(upload);
  const encodedPhotos: EncodedPhoto[] = [];
  for (const { image } of uploads) encodedPhotos.push(await encodePhoto(image));
  const photoUrls = encodedPhotos.map(({ id }) => getPhotoUrl(id, 'gallery'));

  await changeListing(database, listingId, async (transaction, listing) => {
    const photos = union(listing.photos, photoUrls);
    if (photos.length > MAX_PHOTO_COUNT) throw createPhotoCountError();
    await lockPhotoFiles(transaction);
    for (const photo of encodedPhotos) await writePhotoFiles(config.photoDirectory, photo);
    await updateListingRow(transaction, listingId, { photos });
  });
}

export function removePhoto(database: Database, listingId: string, photoUrl: string): Promise<void> {
  return changeListing(database, listingId, async (transaction, listing) => {
    const photos = without(listing.photos, photoUrl);
    if (listing.status === 'live' && photos.length === 0) throw new ListingRuleError('last_photo');
    await updateListingRow(transaction, listingId, { photos });
    const photoId = findPhotoId(photoUrl);
    if (photoId) await enqueueJobs(transaction, deleteUnusedPhotoJob, [{ photoId }]);
  });
}

export function setCoverPhoto(database: Database, listingId: string, photoUrl: string): Promise<void> {
  return changeListing(database, listingId, async (transaction, listing) => {
    if (!listing.photos.includes(photoUrl)) throw createNotFoundError('photo', photoUrl);
    await updateListingRow(transaction, listingId, { photos: union([photoUrl], listing.photos) });
  });
}
